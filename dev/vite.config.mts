import { defineConfig } from 'vite';

// Libraries ship their web builds as `.web.js` files, some with uncompiled JSX.
const extensions = ['.web.js', '.js', '.mjs', '.ts', '.tsx', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  clearScreen: false,
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  oxc: { jsx: { runtime: 'automatic' } },
  optimizeDeps: {
    entries: ['index.html', 'browser/databaseWorker.ts'],
    rolldownOptions: { moduleTypes, resolve: { extensions } },
  },
  server: { port: 5173, strictPort: true },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4096,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes, checks: { moduleLevelDirective: false } },
  },
}));
