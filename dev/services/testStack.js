import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { loadEnvironment } from '../environment.js';
import { startInbox } from './inbox.js';
import { findFreePort } from './ports.js';
import { startBundledPreview } from './preview.js';
import { buildServer, dropTestDatabase, startServer } from './server.js';

const createTestDatabaseUrl = () => {
  const url = new URL(process.env.DATABASE_URL);
  url.pathname = `/corbel_e2e_${randomBytes(6).toString('hex')}`;
  return url.href;
};

/**
 * Builds the server and starts an inbox. Servers and previews started on the
 * stack listen on free loopback ports, and share one new database and one media
 * directory. `stop` stops them all and deletes their data.
 */
export const createTestStack = async () => {
  loadEnvironment();
  await buildServer();

  const directory = await mkdtemp(path.join(os.tmpdir(), 'corbel-'));
  const inbox = await startInbox({
    smtpPort: await findFreePort(),
    webPort: await findFreePort(),
  });
  const services = [inbox];
  const serverVariables = {
    ...inbox.serverVariables,
    DATABASE_URL: createTestDatabaseUrl(),
    JWT_SECRET: randomBytes(32).toString('hex'),
    MEDIA_DIR: path.join(directory, 'media'),
    // Every client has the loopback address.
    SIGN_IN_CODES_PER_IP: '1000000',
  };

  return {
    inboxUrl: inbox.url,
    serverVariables,

    startServer: async ({ command, port, variables, logPath } = {}) => {
      const server = await startServer({
        command,
        port: port ?? (await findFreePort()),
        variables: { ...serverVariables, ...variables },
        logPath: logPath ?? path.join(directory, 'server.log'),
      });
      services.push(server);
      return server;
    },

    startPreview: async ({ apiUrl, mode }) => {
      const preview = await startBundledPreview({
        port: await findFreePort(),
        apiUrl,
        inboxUrl: inbox.url,
        outputDirectory: path.join(directory, 'preview'),
        mode,
      });
      services.push(preview);
      return preview;
    },

    stop: async () => {
      for (const service of services.toReversed()) {
        await service.stop();
      }
      await rm(directory, { recursive: true, force: true });
      await dropTestDatabase(serverVariables.DATABASE_URL);
    },
  };
};
