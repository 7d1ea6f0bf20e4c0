import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  // Every page needs react-admin and MUI, which make up most of the single chunk.
  build: { chunkSizeWarningLimit: 1600 },
});
