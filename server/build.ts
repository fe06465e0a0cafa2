import './build-admin';
import { buildBundle } from './bundle';
import { ensureMapData } from './src/maps/ensure-map-data';

await ensureMapData();
await buildBundle('src/main.ts', 'dist');
