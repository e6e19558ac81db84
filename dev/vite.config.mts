import { transformAsync } from '@babel/core';
import path from 'node:path';
import { defineConfig, type Rolldown } from 'vite';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, 'preview');

// Libraries ship their browser implementations as `.web.*` files.
const EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.json'];
const WEB_FIRST_EXTENSIONS = [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS];

const WORKLET_CALL =
  /['"]worklet['"]|\buse(Animated\w+|DerivedValue|\w+Gesture)\(|\bwith(Timing|Spring)\(/;

/** Runs the worklets Babel plugin. Without the filter it adds up to 16 s to a cold start. */
const workletsPlugin: Rolldown.Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: {
        include: /\.(m?js|tsx?)$/,
        exclude: /node_modules\/(\.vite|react-native-(reanimated|worklets))\//,
      },
      code: WORKLET_CALL,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? code, map: JSON.stringify(result?.map) };
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: PREVIEW_DIRECTORY,
  cacheDir: path.join(import.meta.dirname, '../node_modules/.vite'),
  appType: 'mpa',
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
  plugins: [workletsPlugin],
  define: {
    global: 'globalThis',
    __DEV__: mode !== 'production',
    'process.env.JEST_WORKER_ID': 'undefined',
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: WEB_FIRST_EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: { plugins: [workletsPlugin], resolve: { extensions: WEB_FIRST_EXTENSIONS } },
  },
  build: {
    reportCompressedSize: false,
    rolldownOptions: {
      input: ['index.html', 'phone.html'].map(page => path.join(PREVIEW_DIRECTORY, page)),
      // Keeps component names readable in React's warnings.
      output: { keepNames: mode !== 'production' },
    },
  },
}));
