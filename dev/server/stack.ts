import {createHash} from 'node:crypto';
import type {AddressInfo} from 'node:net';
import {createServer} from '../../server/src/createServer';
import {openParts} from '../../server/src/openParts';
import {readSettings} from '../../server/src/settings';
import {startMailbox} from './mailbox';
import {mailboxPage, servePreview} from './previewServer';

/** Public and constant, so that every clone can read the same dev data. */
const devKey = (use: string) =>
  createHash('sha256').update(`heemfolio dev ${use}`).digest('base64');

export interface StackOptions {
  port: number;
  databaseUrl: string;
  mediaDirectory: string;
  buildDirectory?: string;
}

/** The real server, a mailbox and the preview, behind one loopback address. */
export async function startStack({
  port,
  databaseUrl,
  mediaDirectory,
  buildDirectory,
}: StackOptions) {
  const origin = `http://localhost:${port}`;
  const {smtpUrl, readMail} = await startMailbox();
  const settings = readSettings({
    DATABASE_URL: databaseUrl,
    PORT: '0',
    PUBLIC_URL: origin,
    TRUST_PROXY: 'loopback',
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Sample Valuations <valuations@example.com>',
    TOKEN_SECRET: devKey('tokens'),
    MEDIA_KEY: devKey('media'),
    MEDIA_DIR: mediaDirectory,
    ADDRESS_LIST: process.env.ADDRESS_LIST || 'dev/sampleAddresses.csv',
    FIRM_NAME: 'Sample Valuations',
    FIRM_CONTACT: 'privacy@example.com',
    LOG_LEVEL: process.env.LOG_LEVEL || 'error',
  });
  const server = await createServer(await openParts(settings));
  const listener = await server.listen();
  const apiUrl = `http://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  await servePreview({port, buildDirectory, apiUrl, plugins: [mailboxPage(readMail)]});
  return {origin, server};
}
