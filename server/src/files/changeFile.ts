import {
  checkVersion,
  isOpen,
  otherSideOf,
  statusAfter,
  type FileAction,
  type NewsKind,
  type Role,
  type Status,
} from '@heemfolio/contract';
import {eq} from 'drizzle-orm';
import type {Context} from '../context';
import type {Transaction} from '../database/connect';
import type {JsonText} from '../http/handlers';
import {announce, type FileEvent} from '../notifications/announce';
import {lockFile, type FileHead} from './findFile';
import {flagNews} from './news';
import {readFileJson, type Reader} from './readFile';
import {files, seenActions, statusEvents, type FileRow} from './tables';

interface Change {
  viewer: Reader;
  fileId: string;
  /** A function decides under the lock; null means that there is nothing left to do. */
  action:
    | FileAction
    | ((tx: Transaction, file: FileHead) => FileAction | null | Promise<FileAction | null>);
  /** An id already seen in this file changes nothing. */
  id?: string;
  expectedVersion?: number;
}

export interface Effects {
  /** Further columns of the file's row. */
  set?: Partial<FileRow>;
  /** Goes on the status event, if the status moves. */
  note?: string | null;
  /** Flagged to the other side. */
  news?: NewsKind;
  announcement?: FileEvent;
}

/** Writes a locked file's next version together with its history, news and announcement. */
export async function recordChange(
  tx: Transaction,
  context: Context,
  file: FileHead,
  {by, status, set, note, news, announcement}: Effects & {by: Role; status: Status},
): Promise<void> {
  const {id: fileId} = file;
  const at = set?.updatedAt ?? context.clock.now();
  const version = file.version + 1;
  await tx
    .update(files)
    .set({...set, ...(!isOpen(status) && {addressKey: null}), status, version, updatedAt: at})
    .where(eq(files.id, fileId));
  if (status !== file.status) {
    await tx.insert(statusEvents).values({fileId, status, at, note});
  }
  if (news) {
    await flagNews(tx, {fileId, audience: otherSideOf(by), kind: news, version});
  }
  if (announcement) {
    await announce(tx, context, announcement);
  }
}

async function isRepeat(tx: Transaction, fileId: string, id: string): Promise<boolean> {
  const {rowCount} = await tx.insert(seenActions).values({fileId, id}).onConflictDoNothing();
  return rowCount === 0;
}

/** Runs one action in one transaction, under the file's lock, and answers the file afterwards. */
export async function changeFile(
  context: Context,
  change: Change,
  apply: (tx: Transaction, file: FileHead, now: Date) => Effects | Promise<Effects>,
): Promise<JsonText> {
  const {viewer, fileId, id} = change;
  await context.db.transaction(async tx => {
    const file = await lockFile(tx, viewer, fileId);
    if (id !== undefined && (await isRepeat(tx, fileId, id))) {
      return;
    }
    const action =
      typeof change.action === 'string' ? change.action : await change.action(tx, file);
    if (action === null) {
      return;
    }
    checkVersion(file, change.expectedVersion);
    const status = statusAfter(action, viewer.role, file.status);
    const effects = await apply(tx, file, context.clock.now());
    await recordChange(tx, context, file, {...effects, by: viewer.role, status});
  });
  return readFileJson(context.db, viewer, fileId);
}
