import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { MailDev } from 'maildev';
import { LOOPBACK_HOST } from './ports.js';

/** Starts an SMTP server that keeps every mail, with a web interface and an HTTP API. */
export const startInbox = async ({ smtpPort, webPort }) => {
  const mailDirectory = await mkdtemp(path.join(os.tmpdir(), 'corbel-mail-'));
  const mailDev = new MailDev({
    ip: LOOPBACK_HOST,
    smtp: smtpPort,
    webIp: LOOPBACK_HOST,
    web: webPort,
    mailDirectory,
    silent: true,
  });
  await mailDev.start();

  return {
    url: `http://${LOOPBACK_HOST}:${webPort}`,
    serverVariables: {
      MAIL_FROM: 'no-reply@corbel.example',
      SMTP_HOST: LOOPBACK_HOST,
      SMTP_PORT: String(smtpPort),
      SMTP_TLS: 'none',
      SMTP_USERNAME: '',
      SMTP_PASSWORD: '',
    },
    stop: async () => {
      await mailDev.stop();
      await rm(mailDirectory, { recursive: true, force: true });
    },
  };
};
