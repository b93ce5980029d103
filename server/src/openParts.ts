import {existsSync} from 'node:fs';
import {packedPath} from './assets';
import type {Parts} from './context';
import {createLogger} from './logger';
import {createSmtpMailer, type SmtpMailer} from './mail/smtpMailer';
import {createDiskStorage} from './media/diskStorage';
import type {Storage} from './media/storage';
import {readSettings, type Settings} from './settings';

/** The environment wins over the server's `.env` file. */
export function loadSettings(): Settings {
  if (existsSync(packedPath('.env'))) {
    process.loadEnvFile(packedPath('.env'));
  }
  return readSettings(process.env);
}

async function openStorage({media}: Settings): Promise<Storage> {
  if (media.kind === 'disk') {
    return createDiskStorage(media.directory);
  }
  // A server with a disk need not carry the S3 client in memory.
  const {createS3Storage} = await import('./media/s3Storage');
  return createS3Storage(media);
}

export async function openParts(settings: Settings): Promise<Parts & {mailer: SmtpMailer}> {
  return {
    settings,
    logger: createLogger(settings.logLevel),
    mailer: createSmtpMailer(settings),
    storage: await openStorage(settings),
  };
}
