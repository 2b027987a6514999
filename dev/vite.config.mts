import {transformAsync} from '@babel/core';
import path from 'node:path';
import sirv from 'sirv';
import {defineConfig, type Connect, type Plugin} from 'vite';

const projectDirectory = path.resolve(import.meta.dirname, '..');
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

function createBabelPlugin(
  name: string,
  id: RegExp,
  plugins: string[],
): Plugin {
  return {
    name,
    enforce: 'pre',
    transform: {
      filter: {id},
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          plugins,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: /\.tsx?$/.test(filename) ? ['jsx', 'typescript'] : ['jsx'],
          },
        });
        return {code: result?.code ?? source, map: result?.map};
      },
    },
  };
}

/** Serves what a phone reads from its bundle. PACK_DIRECTORY selects another pack. */
function serveBundleAssets({middlewares}: {middlewares: Connect.Server}): void {
  const directories = {
    '/pack': process.env.PACK_DIRECTORY ?? 'assets/pack',
    '/audio': 'assets/audio',
  };
  for (const [route, directory] of Object.entries(directories)) {
    const serveFile = sirv(path.resolve(projectDirectory, directory), {
      dev: true,
    });
    // Without a `next` callback a missing file is a 404, not the index page.
    middlewares.use(route, (request, response) => serveFile(request, response));
  }
}

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  plugins: [
    createBabelPlugin(
      'strip-flow',
      /react-native-confetti-cannon\/.*\.js(\?|$)/,
      [
        '@babel/plugin-transform-flow-strip-types',
        '@babel/plugin-transform-react-jsx',
      ],
    ),
    createBabelPlugin(
      'compile-worklets',
      /^(?!.*node_modules).*\/src\/.*\.tsx?$/,
      ['react-native-worklets/plugin'],
    ),
    {
      name: 'serve-bundle-assets',
      configureServer: serveBundleAssets,
      configurePreviewServer: serveBundleAssets,
    },
  ],
  define: {global: 'globalThis', __DEV__: String(mode !== 'production')},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  optimizeDeps: {
    exclude: ['react-native-confetti-cannon'],
    rolldownOptions: {resolve: {extensions}},
  },
  build: {
    outDir: path.join(projectDirectory, 'build/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 3000,
    rolldownOptions: {checks: {moduleLevelDirective: false}},
  },
  server: {host: '127.0.0.1'},
  preview: {host: '127.0.0.1'},
}));
