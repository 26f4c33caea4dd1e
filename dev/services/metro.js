import { waitUntil } from '../waitUntil.js';
import { startProcess } from './childProcess.js';
import { isUrlReachable } from './ports.js';

/** Starts the bundler that serves development builds on a phone. */
export const startMetro = async port => {
  const child = startProcess('react-native', [
    'start',
    '--no-interactive',
    `--port=${port}`,
  ]);
  const url = `http://localhost:${port}`;
  await waitUntil(() => !child.isRunning() || isUrlReachable(`${url}/status`), {
    description: `${url}/status`,
    timeoutMs: 120_000,
  });
  if (!child.isRunning()) {
    throw new Error('Metro exited during start-up');
  }
  return { ...child, url };
};
