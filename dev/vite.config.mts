import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';

const resolvePath = (path: string) =>
  fileURLToPath(new URL(path, import.meta.url));

/** Libraries ship their browser implementations as `.web.*` files. */
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** Some React Native libraries publish JSX in `.js` files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** Runs the worklets Babel plugin, as Metro does, on the modules that can declare worklets. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: [
        /^(?!.*\/node_modules\/).*\.tsx?$/,
        /\/node_modules\/(@gorhom\/[^/]+|react-native-(reanimated|gesture-handler|worklets|sortables))\/.*\.js$/,
      ],
      code: /worklet|reanimated|gesture-handler|useAnimated|useDerivedValue/i,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

export default defineConfig(({ command }) => {
  const define = { __DEV__: String(command === 'serve'), global: 'globalThis' };
  return {
    root: resolvePath('preview'),
    cacheDir: resolvePath('../node_modules/.vite'),
    envDir: resolvePath('..'),
    envPrefix: [
      'FORECAST_',
      'BASEMAP_',
      'RADAR_',
      'VALHALLA_',
      'OSRM_',
      'GEOCODER_',
    ],
    define,
    plugins: [workletsPlugin],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    oxc: { jsx: { runtime: 'automatic' } },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [workletsPlugin],
        moduleTypes: MODULE_TYPES,
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    build: {
      outDir: resolvePath('../build/preview'),
      emptyOutDir: true,
      reportCompressedSize: false,
      chunkSizeWarningLimit: 8000,
      rolldownOptions: { moduleTypes: MODULE_TYPES },
    },
  };
});
