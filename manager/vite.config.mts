import { fileURLToPath } from 'node:url';

import react from '@vitejs/plugin-react';
import autoprefixer from 'autoprefixer';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

export default defineConfig({
  plugins: [react()],
  resolve: {
    alias: {
      '@': resolvePath('../src'),
      '@manager': resolvePath('./src'),
      '@theme': resolvePath('../theme'),
    },
  },
  css: { postcss: { plugins: [tailwindcss(resolvePath('./tailwind.config.js')), autoprefixer()] } },
  build: {
    outDir: resolvePath('../server/src/sectormark/static'),
    emptyOutDir: true,
    // The content security policy allows no font or script from a data: URL.
    assetsInlineLimit: 0,
    // The map's chunk and the main one, with the icon catalog, are each a little over 1 MB.
    chunkSizeWarningLimit: 1500,
  },
});
