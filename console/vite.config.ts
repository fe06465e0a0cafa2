import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  // The Content-Security-Policy refuses fonts in data URLs.
  build: { assetsInlineLimit: 0 },
});
