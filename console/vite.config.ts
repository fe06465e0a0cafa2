import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  build: {
    // The Content-Security-Policy refuses fonts in data URLs.
    assetsInlineLimit: 0,
    // configure-zod.ts must run before any shared chunk defines a schema.
    rolldownOptions: { output: { strictExecutionOrder: true } },
  },
});
