import {randomUUID} from 'node:crypto';
import {text} from 'node:stream/consumers';
import {eq} from 'drizzle-orm';
import {users} from '../accounts/tables';
import {loadAddressList} from '../addresses/listFile';
import {countAddresses} from '../addresses/streets';
import {formatError} from '../formatError';
import type {Storage} from '../media/storage';
import {loadSettings, openParts} from '../openParts';
import type {Settings} from '../settings';
import {withContext} from './withContext';

async function checkDatabase(): Promise<string> {
  const experts = await withContext(async ({db}) => db.$count(users, eq(users.role, 'expert')));
  return `migrated, MEDIA_KEY fits, experts: ${experts}`;
}

async function checkStorage(storage: Storage): Promise<string> {
  const key = `check/${randomUUID()}`;
  await storage.write(key, [Buffer.from(key)]);
  const readBack = await text(await storage.read(key));
  await storage.removeFolder('check');
  if (readBack !== key) {
    throw new Error('an object came back changed');
  }
  return 'wrote, read and removed an object';
}

async function checkAddresses({addressList}: Settings): Promise<string> {
  const streets = await loadAddressList(addressList);
  if (!streets) {
    throw new Error('there is none; run `npm run admin -- addresses import`');
  }
  return `${countAddresses(streets).toLocaleString('en')} addresses`;
}

/** Tries every part, also after one has failed. */
export async function check(): Promise<void> {
  const {settings, storage, mailer} = await openParts(loadSettings());
  const checks = {
    Database: checkDatabase,
    Storage: () => checkStorage(storage),
    SMTP: () => mailer.verify().then(() => 'connected'),
    'Address list': () => checkAddresses(settings),
  };
  for (const [name, run] of Object.entries(checks)) {
    try {
      console.log(`ok      ${name}: ${await run()}`);
    } catch (error) {
      console.log(`FAILED  ${name}: ${formatError(error)}`);
      process.exitCode = 1;
    }
  }
}
