import { execFile } from 'node:child_process';
import { closeSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { STATE_DIRECTORY } from '../paths.js';
import { waitUntil } from '../waitUntil.js';
import { runCommand, startProcess } from './childProcess.js';
import { isUrlReachable, LOOPBACK_HOST } from './ports.js';

const BINARY_DIRECTORY = path.join(STATE_DIRECTORY, 'bin');

export class ServerStartError extends Error {}

/** Builds directories of server/cmd. */
export const buildServer = (commands = ['devserver', 'droptestdb']) =>
  runCommand('go', [
    ...['-C', 'server', 'build', '-buildvcs=false'],
    ...['-o', BINARY_DIRECTORY + path.sep],
    ...commands.map(command => `./cmd/${command}`),
  ]);

export const dropTestDatabase = databaseUrl =>
  promisify(execFile)(path.join(BINARY_DIRECTORY, 'droptestdb'), {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });

/**
 * Starts one instance of a binary of buildServer, and resolves once it is healthy.
 * Its output is appended to logPath, or goes to the terminal if there is none.
 * `stop('SIGKILL')` simulates a crash.
 */
export const startServer = async ({
  command = 'devserver',
  host = LOOPBACK_HOST,
  port,
  variables,
  logPath,
}) => {
  const output = logPath ? openSync(logPath, 'a') : 'inherit';
  const child = startProcess(path.join(BINARY_DIRECTORY, command), [], {
    env: { ...process.env, ...variables, HTTP_ADDR: `${host}:${port}` },
    stdio: ['ignore', output, output],
  });
  if (logPath) {
    closeSync(output);
  }

  const url = `http://${LOOPBACK_HOST}:${port}`;
  await waitUntil(
    () => !child.isRunning() || isUrlReachable(`${url}/healthz`),
    {
      description: `${url}/healthz`,
      timeoutMs: 120_000,
    },
  );
  if (!child.isRunning()) {
    const log = logPath ? readFileSync(logPath, 'utf8') : '';
    throw new ServerStartError(`${command} exited during start-up\n${log}`);
  }
  return { ...child, port, url };
};
