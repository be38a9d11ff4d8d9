import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { createLogger, transformWithOxc } from 'vite';

const resolvePath = relative =>
  fileURLToPath(new URL(relative, import.meta.url));

// Libraries ship their browser implementations as .web.js.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];

/** Transforms JSX in .js files. */
const jsxInJsPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: {
      id: {
        include: /\.js$/,
        exclude: /node_modules\/(?!react-native-toast-message)/,
      },
    },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
  },
};

/** Proxies the API through the preview's origin, which avoids CORS. */
export const createApiProxy = serverUrl => ({
  '/api': { target: serverUrl, ws: true },
});

const DISCONNECT_CODES = ['ECONNRESET', 'EPIPE'];

/** Omits the proxy errors caused by a page reload resetting the push socket. */
export function createPreviewLogger() {
  const logger = createLogger('warn');
  const logError = logger.error;
  logger.error = (message, options) => {
    const isSocketDisconnect =
      message.includes('ws proxy') &&
      DISCONNECT_CODES.includes(options?.error?.code);
    if (!isSocketDisconnect) {
      logError(message, options);
    }
  };
  return logger;
}

/** The preview's Vite config. react-native-web is its only alias. */
export const createViteConfig = mode => ({
  configFile: false,
  mode,
  root: resolvePath('preview'),
  cacheDir: resolvePath('../node_modules/.vite'),
  logLevel: 'warn',
  plugins: [jsxInJsPlugin, react()],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      resolve: { extensions: EXTENSIONS },
    },
  },
  build: {
    outDir: resolvePath('../build/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    // The stack navigator probes for an optional export.
    rolldownOptions: { checks: { importIsUndefined: false } },
  },
});
