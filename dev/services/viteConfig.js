import path from 'node:path';
import { transformWithOxc } from 'vite';
import { PROJECT_DIRECTORY, STATE_DIRECTORY } from '../paths.js';

// Libraries ship their browser code in .web.js files; src/ has none.
const EXTENSIONS = ['.web.js', '.js', '.mjs', '.json'];
const MODULE_TYPES = { '.js': 'jsx' };

const createJsxPlugin = () => ({
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: /node_modules/ } },
    handler: (code, id) =>
      transformWithOxc(code, id, {
        lang: 'jsx',
        jsx: { runtime: 'automatic' },
      }),
  },
});

export const createViteConfig = ({ mode, inboxUrl, outputDirectory }) => ({
  configFile: false,
  root: path.join(PROJECT_DIRECTORY, 'dev/preview'),
  cacheDir: path.join(STATE_DIRECTORY, 'vite'),
  mode,
  clearScreen: false,
  logLevel: 'warn',
  plugins: [createJsxPlugin()],
  define: {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
    'process.env.NODE_ENV': JSON.stringify(mode),
    'import.meta.env.INBOX_URL': JSON.stringify(inboxUrl),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
    // With the default 'jsnext:main', the locales of moment register on a second copy of it.
    mainFields: ['browser', 'module', 'main'],
  },
  optimizeDeps: {
    // The dependency scan does not see the import that the JSX plugin adds.
    include: ['react/jsx-runtime'],
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      resolve: { extensions: EXTENSIONS },
    },
  },
  build: {
    outDir: outputDirectory,
    minify: mode === 'production',
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes: MODULE_TYPES },
  },
});
