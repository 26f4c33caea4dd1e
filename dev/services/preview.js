import { build, createServer, preview } from 'vite';
import { LOOPBACK_HOST } from './ports.js';
import { createViteConfig } from './viteConfig.js';

const createProxyRule = (prefix, target) => ({
  [`^${prefix}/`]: {
    target,
    ws: true,
    rewrite: requestPath => requestPath.slice(prefix.length),
  },
});

// The proxy puts the API on the origin of the preview, so the server needs no CORS.
const createHttpOptions = ({ port, apiUrl, inboxUrl }) => ({
  host: LOOPBACK_HOST,
  port,
  strictPort: true,
  proxy: {
    ...createProxyRule('/api', apiUrl),
    ...createProxyRule('/inbox', inboxUrl),
  },
});

/** Serves the preview from its sources, and reloads it when one changes. */
export const startPreview = async ({ port, apiUrl, inboxUrl }) => {
  const server = await createServer({
    ...createViteConfig({ mode: 'development', inboxUrl }),
    server: createHttpOptions({ port, apiUrl, inboxUrl }),
  });
  await server.listen();
  return { url: `http://${LOOPBACK_HOST}:${port}`, stop: () => server.close() };
};

/** Bundles the preview into outputDirectory and serves it. React warns only in mode 'development'. */
export const startBundledPreview = async ({
  port,
  apiUrl,
  inboxUrl,
  outputDirectory,
  mode,
}) => {
  const config = createViteConfig({ mode, inboxUrl, outputDirectory });
  await build({ ...config, logLevel: 'error' });
  const server = await preview({
    ...config,
    // The proxy logs an error for each socket that a closing page resets.
    logLevel: 'silent',
    preview: createHttpOptions({ port, apiUrl, inboxUrl }),
  });
  return { url: `http://${LOOPBACK_HOST}:${port}`, stop: () => server.close() };
};
