import {randomUUID} from 'node:crypto';
import {text} from 'node:stream/consumers';
import {addMonths, eraseDateAfterRequest, RETENTION} from '@heemfolio/contract';
import type {Context} from '../context';
import type {Transaction} from '../database/connect';
import {exclusively} from '../database/exclusively';
import {defineJob} from '../jobs/jobs';

// The ledger lists erased ids and pending deletion requests in the media storage, where a database
// restore cannot roll them back. An entry's key is `erased/<kind>.<epoch ms>.<uuid>`, and its content
// is one id per line.

const KEY_PREFIX = 'erased';
const KEY_PATTERN = /\/(files|accounts|file-request|account-request)\.(\d+)\./;
/** Skips a line truncated by a crash; nothing is erased before its entry is complete. */
const ID_PATTERN = /^[0-9a-f-]{36}$/gm;
/** After this period the retention rules erase a restored row without the ledger. */
const ENTRY_LIFETIME_MONTHS = Math.max(RETENTION.fileMonths, RETENTION.idleAccountMonths);

type RequestKind = 'file-request' | 'account-request';
type Kind = 'files' | 'accounts' | RequestKind;

export interface LedgerEntry {
  kind: Kind;
  occurredAt: Date;
  ids: string[];
}

const recordRequestJob = defineJob<{kind: RequestKind; id: string; epochMs: number}>(
  'record-deletion-request',
);

async function* listEntries({storage}: Context) {
  for await (const key of storage.list(KEY_PREFIX)) {
    const [, kind, epochMs] = KEY_PATTERN.exec(key) ?? [];
    if (kind) {
      yield {key, kind: kind as Kind, occurredAt: new Date(Number(epochMs))};
    }
  }
}

export function writeLedger(
  {storage, clock}: Context,
  kind: Kind,
  ids: string[],
  occurredAt = clock.now(),
): Promise<void> {
  const name = `${kind}.${occurredAt.getTime()}.${randomUUID()}`;
  return storage.write(`${KEY_PREFIX}/${name}`, [Buffer.from(ids.join('\n'))]);
}

/** A job writes the entry, so a rolled-back request leaves none and a storage outage fails no request. */
export function recordDeletionRequest(
  tx: Transaction,
  {jobs, clock}: Context,
  kind: RequestKind,
  id: string,
): Promise<void> {
  return jobs.enqueue(tx, recordRequestJob, {kind, id, epochMs: clock.now().getTime()});
}

export function startLedgerJob(context: Context): Promise<void> {
  return context.jobs.work(recordRequestJob, ({kind, id, epochMs}) =>
    writeLedger(context, kind, [id], new Date(epochMs)),
  );
}

/** Keeps one server from pruning an entry that another has listed and is about to read. */
export function withLedgerLock<Result>(
  {settings}: Context,
  operation: () => Promise<Result>,
): Promise<Result> {
  return exclusively(settings.databaseUrl, 'ledger', operation);
}

export async function* readLedger(context: Context): AsyncIterable<LedgerEntry> {
  for await (const {key, kind, occurredAt} of listEntries(context)) {
    const content = await text(await context.storage.read(key));
    yield {kind, occurredAt, ids: content.match(ID_PATTERN) ?? []};
  }
}

/** Call this after erasing what is due at `now`, when those requests have their erasure entries. */
export async function pruneLedger(context: Context, now: Date): Promise<void> {
  for await (const {key, kind, occurredAt} of listEntries(context)) {
    const expiresAt =
      kind === 'files' || kind === 'accounts'
        ? addMonths(occurredAt, ENTRY_LIFETIME_MONTHS)
        : eraseDateAfterRequest(occurredAt, null);
    if (expiresAt <= now) {
      await context.storage.remove(key);
    }
  }
}
