import {randomUUID} from 'node:crypto';
import {text} from 'node:stream/consumers';
import {addMonths, addSessionLifetime, eraseDateAfterRequest, RETENTION} from '@heemfolio/contract';
import type {Context} from '../context';
import type {Transaction} from '../database/connect';
import {exclusively} from '../database/exclusively';
import {defineJob} from '../jobs/jobs';

// The ledger lists erasures, pending deletion requests and revoked access in the media storage,
// where a database restore cannot roll them back. An entry's key is
// `erased/<kind>.<epoch ms>.<uuid>`, and its content is one id per line.

const KEY_PREFIX = 'erased';
/** Skips a line truncated by a crash; nothing is erased before its entry is complete. */
const ID_PATTERN = /^[0-9a-f-]{36}$/gm;

function addRetentionPeriod(occurredAt: Date): Date {
  return addMonths(occurredAt, Math.max(RETENTION.fileMonths, RETENTION.idleAccountMonths));
}

function addGracePeriod(occurredAt: Date): Date {
  return eraseDateAfterRequest(occurredAt, null);
}

/** Computes when an entry of each kind is no longer needed. */
const EXPIRY_BY_KIND = {
  files: addRetentionPeriod,
  accounts: addRetentionPeriod,
  'file-request': addGracePeriod,
  'account-request': addGracePeriod,
  experts: addRetentionPeriod,
  passkeys: addRetentionPeriod,
  sessions: addSessionLifetime,
};
type Kind = keyof typeof EXPIRY_BY_KIND;

const KEY_PATTERN = new RegExp(`/(${Object.keys(EXPIRY_BY_KIND).join('|')})\\.(\\d+)\\.`);

export interface LedgerEntry {
  kind: Kind;
  occurredAt: Date;
  ids: string[];
}

const writeEntryJob = defineJob<{kind: Kind; ids: string[]; epochMs: number}>('write-ledger-entry');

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

/** A job writes the entry, so a rollback of `tx` leaves none and a storage outage fails no request. */
export function queueLedgerEntry(
  tx: Transaction,
  {jobs, clock}: Context,
  kind: Kind,
  ids: string[],
): Promise<void> {
  return jobs.enqueue(tx, writeEntryJob, {kind, ids, epochMs: clock.now().getTime()});
}

export function startLedgerJob(context: Context): Promise<void> {
  return context.jobs.work(writeEntryJob, ({kind, ids, epochMs}) =>
    writeLedger(context, kind, ids, new Date(epochMs)),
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
    if (EXPIRY_BY_KIND[kind](occurredAt) <= now) {
      await context.storage.remove(key);
    }
  }
}
