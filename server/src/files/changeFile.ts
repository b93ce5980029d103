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
import type {Context} from '../context';
import type {Transaction} from '../database/connect';
import type {JsonText} from '../http/handlers';
import {announce, type FileEvent} from '../notifications/announce';
import {lockFile, type FileHead} from './findFile';
import {readFileJson, type Reader} from './readFile';
import {seenActions, type FileRow} from './tables';
import {updateFile} from './updateFile';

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
  await updateFile(tx, file.id, {
    columns: {
      updatedAt: context.clock.now(),
      ...set,
      ...(!isOpen(status) && {addressKey: null}),
      status,
      version: file.version + 1,
    },
    isStatusChange: status !== file.status,
    statusNote: note ?? null,
    newsKind: news ?? null,
    newsAudience: otherSideOf(by),
  });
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
