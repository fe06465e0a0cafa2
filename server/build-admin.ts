import { buildBundle } from './bundle';

// `npm run admin` runs this first: bundling takes less time than loading each source file through tsx.
await buildBundle('src/admin/main.ts', 'dist/admin');
