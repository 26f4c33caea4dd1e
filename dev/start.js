// `npm run dev`: starts the server, the inbox, the preview and Metro, and stops them on Ctrl-C.
import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInboxClient } from './api/inboxClient.js';
import { createSession } from './api/signIn.js';
import { DEMO_EMAIL } from './demo/demoAccount.js';
import { seedDemoCompany } from './demo/seedDemoCompany.js';
import { loadEnvironment } from './environment.js';
import { STATE_DIRECTORY } from './paths.js';
import { startInbox } from './services/inbox.js';
import { startMetro } from './services/metro.js';
import { isPortFree } from './services/ports.js';
import { startPreview } from './services/preview.js';
import {
  buildServer,
  ServerStartError,
  startServer,
} from './services/server.js';

const services = [];

const readPort = async (variableName, defaultPort) => {
  const port = Number(process.env[variableName] || defaultPort);
  if (!(await isPortFree(port))) {
    throw new Error(
      `Port ${port} is not available: set ${variableName} to a free port.`,
    );
  }
  return port;
};

const readOrCreateJwtSecret = () => {
  const secretPath = path.join(STATE_DIRECTORY, 'jwt-secret');
  if (!existsSync(secretPath)) {
    mkdirSync(STATE_DIRECTORY, { recursive: true });
    writeFileSync(secretPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(secretPath, 'utf8');
};

const buildServerVariables = inbox => ({
  JWT_SECRET: readOrCreateJwtSecret(),
  LOG_LEVEL: 'warn',
  MEDIA_DIR: path.join(STATE_DIRECTORY, 'media'),
  // Each start and each "Open demo company" requests a code.
  SIGN_IN_CODES_PER_ADDRESS: '100',
  ...process.env,
  // Not overridable: development mail never leaves this machine.
  ...inbox.serverVariables,
});

const seedDemoCompanyOnce = async ({ apiUrl, inboxUrl }) => {
  const { api, isNew } = await createSession({
    apiUrl,
    inbox: createInboxClient(inboxUrl),
    email: DEMO_EMAIL,
  });
  if (isNew) {
    console.log('Seeding the demo company…');
    await seedDemoCompany(api);
  }
  await api.post('/auth/sign-out');
};

/** Starts all services, and rejects when one of them fails or exits. */
const runServices = async () => {
  loadEnvironment();
  const serverPort = await readPort('SERVER_PORT', 8080);
  const metroPort = await readPort('METRO_PORT', 8081);
  const previewPort = await readPort('PREVIEW_PORT', 5173);
  const webPort = await readPort('INBOX_PORT', 1080);
  const smtpPort = await readPort('INBOX_SMTP_PORT', 1025);

  console.log('Compiling the server. The first build takes a few minutes…');
  await buildServer();

  const inbox = await startInbox({ smtpPort, webPort });
  services.push(inbox);
  const server = await startServer({
    // Every interface, so that a phone on the same network can connect.
    host: '',
    port: serverPort,
    variables: buildServerVariables(inbox),
  });
  services.push(server);

  const urls = { apiUrl: server.url, inboxUrl: inbox.url };
  await seedDemoCompanyOnce(urls);
  const preview = await startPreview({ ...urls, port: previewPort });
  services.push(preview);
  const metro = await startMetro(metroPort);
  services.push(metro);

  console.log(`
  Preview  ${preview.url}
  Inbox    ${inbox.url}
  Server   ${server.url}
  Metro    ${metro.url}

  The demo company signs in as ${DEMO_EMAIL}. Ctrl-C stops everything.
`);

  const exitedName = await Promise.race([
    server.waitForExit().then(() => 'The server'),
    metro.waitForExit().then(() => 'Metro'),
  ]);
  throw new Error(`${exitedName} exited.`);
};

// The listeners stay, because npm forwards a second signal after the one from the terminal.
const waitForStopSignal = () =>
  new Promise(resolve => {
    ['SIGHUP', 'SIGINT', 'SIGTERM'].forEach(name => process.on(name, resolve));
  });

try {
  await Promise.race([waitForStopSignal(), runServices()]);
} catch (error) {
  // A server that fails to start has already printed the cause.
  if (!(error instanceof ServerStartError)) {
    console.error(error.message);
  }
  process.exitCode = 1;
}
await Promise.allSettled(services.map(service => service.stop()));
process.exit();
