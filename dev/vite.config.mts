import path from 'node:path';

import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, normalizePath, type Plugin } from 'vite';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];
/** React Native libraries ship their browser implementations as `.web.*` files. */
const EXTENSIONS = [
  ...SOURCE_EXTENSIONS.map((extension) => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];
/** Some React Native libraries publish JSX in `.js` files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

function resolveProjectPath(relativePath: string): string {
  return normalizePath(path.resolve(import.meta.dirname, '..', relativePath));
}

/** Runs the worklets Babel plugin, as Metro does, on the app sources that can define worklets. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: resolveProjectPath('src/**'),
        code: /react-native-(reanimated|gesture-handler|worklets)|'worklet'/,
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          configFile: false,
          parserOpts: { plugins: ['typescript', 'jsx'] },
          plugins: ['react-native-worklets/plugin'],
          sourceMaps: true,
        });
        return { code: result?.code ?? source, map: result?.map };
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: resolveProjectPath('dev/preview'),
  appType: 'mpa',
  plugins: [createWorkletsPlugin(), react()],
  define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
  resolve: {
    alias: [
      { find: /^@\//, replacement: `${resolveProjectPath('src')}/` },
      { find: /^react-native$/, replacement: 'react-native-web' },
    ],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    // The scan misses a worker's imports, and finding them at the first capture reloads the page.
    include: ['mediabunny', '@mediabunny/aac-encoder'],
    rolldownOptions: { resolve: { extensions: EXTENSIONS }, moduleTypes: MODULE_TYPES },
  },
  server: { host: '127.0.0.1' },
  build: {
    outDir: resolveProjectPath('output/preview'),
    emptyOutDir: true,
    // A service worker controls only the URLs under its own directory.
    assetsDir: '',
    // The minifier rewrites light-dark() so that it ignores a color-scheme set outside the CSS.
    cssMinify: false,
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    rolldownOptions: {
      input: ['dev/preview/index.html', 'dev/preview/app.html'].map(resolveProjectPath),
      moduleTypes: MODULE_TYPES,
    },
  },
}));
