import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/demo/',
  cacheDir: '../../node_modules/.vite/dev-page',
  plugins: [react()],
});
