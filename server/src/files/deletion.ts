import {eraseDateAfterRequest, searchTermsOf} from '@heemfolio/contract';
import {eq} from 'drizzle-orm';
import {cancelAllVisits} from '../appointments/cancellations';
import type {Context} from '../context';
import type {Transaction} from '../database/connect';
import type {JsonText} from '../http/handlers';
import {formatSearchVector} from '../inbox/textSearch';
import {queueLedgerEntry} from '../retention/ledger';
import {changeFile, recordChange} from './changeFile';
import type {FileHead} from './findFile';
import type {Reader} from './readFile';
import {files, type FileRow} from './tables';

/** From now on a search finds the file by its number alone. */
async function withdraw(
  tx: Transaction,
  context: Context,
  file: FileHead,
  requestedAt: Date,
): Promise<Partial<FileRow>> {
  const {id, fileNumber} = file;
  await cancelAllVisits(tx, context, file);
  const [dates] = await tx.select({purgeAt: files.purgeAt}).from(files).where(eq(files.id, id));
  return {
    eraseAt: eraseDateAfterRequest(requestedAt, dates?.purgeAt ?? null),
    searchTerms: fileNumber === null ? null : formatSearchVector(searchTermsOf({fileNumber})),
  };
}

/** Applies a deletion request to the locked `file`, without its announcement or ledger entry. */
export async function markForDeletion(
  tx: Transaction,
  context: Context,
  file: FileHead,
  requestedAt: Date,
): Promise<void> {
  const set = await withdraw(tx, context, file, requestedAt);
  await recordChange(tx, context, file, {by: 'owner', status: 'deletion_requested', set});
}

export function requestDeletion(
  context: Context,
  viewer: Reader,
  fileId: string,
): Promise<JsonText> {
  const action = (_tx: Transaction, file: FileHead) =>
    file.status === 'deletion_requested' ? null : 'requestDeletion';
  return changeFile(context, {viewer, fileId, action}, async (tx, file, now) => {
    const set = await withdraw(tx, context, file, now);
    await queueLedgerEntry(tx, context, 'file-request', [fileId]);
    return {set, announcement: {fileId, kind: 'deletion_requested'}};
  });
}
