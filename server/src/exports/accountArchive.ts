import {Readable} from 'node:stream';
import {luxembourgDay} from '@heemfolio/contract';
import {eq} from 'drizzle-orm';
import {readAccount, userView} from '../accounts/profile';
import {passkeyView, passkeysOf} from '../auth/passkeyList';
import type {Context} from '../context';
import {readFile} from '../files/readFile';
import {files} from '../files/tables';
import {PRODUCT_NAME} from '../texts/brand';
import {mediaEntries} from './mediaEntries';
import type {Archive, ArchiveEntry} from './zip';

function jsonEntry(path: string, value: unknown): ArchiveEntry {
  return {path, open: () => Readable.from(Buffer.from(JSON.stringify(value, null, 2)))};
}

/** All that an owner may see: the account, and a folder for each file with its JSON and media. */
export async function accountArchive(context: Context, ownerId: string): Promise<Archive> {
  const {db, clock} = context;
  const account = userView(await readAccount(db, ownerId));
  const passkeys = (await passkeysOf(db, ownerId)).map(passkeyView);
  const owned = await db
    .select({id: files.id, wrappedKey: files.wrappedKey})
    .from(files)
    .where(eq(files.ownerId, ownerId))
    .orderBy(files.createdAt);

  const entries = [jsonEntry('account.json', {...account, passkeys})];
  for (const {id, wrappedKey} of owned) {
    const file = await readFile(db, {id: ownerId, role: 'owner'}, id);
    const media = mediaEntries(context, {...file, wrappedKey}, account.language);
    for (const {path, open} of [jsonEntry('file.json', file), ...media]) {
      entries.push({path: `${file.fileNumber ?? id}/${path}`, open});
    }
  }
  return {name: `${PRODUCT_NAME}-${luxembourgDay(clock.now())}`, entries};
}
