import {randomUUID} from 'node:crypto';
import {text} from 'node:stream/consumers';
import {addMonths, RETENTION} from '@heemfolio/contract';
import type {Context} from '../context';

// The ledger lists erased ids in the media storage, where a database restore cannot roll it back.
// An entry's key is `erased/<kind>.<epoch ms>.<uuid>`, and its content is one id per line.

const KEY_PREFIX = 'erased';
const KEY_PATTERN = /\/(files|accounts)\.(\d+)\./;
/** Skips a line truncated by a crash; nothing is erased before its entry is complete. */
const ID_PATTERN = /^[0-9a-f-]{36}$/gm;
/** After this period the retention rules erase a restored row without the ledger. */
const ENTRY_LIFETIME_MONTHS = Math.max(RETENTION.fileMonths, RETENTION.idleAccountMonths);

type Kind = 'files' | 'accounts';

interface LedgerEntry {
  kind: Kind;
  erasedAt: Date;
  ids: string[];
}

async function* listEntries({storage}: Context) {
  for await (const key of storage.list(KEY_PREFIX)) {
    const [, kind, epochMs] = KEY_PATTERN.exec(key) ?? [];
    if (kind) {
      yield {key, kind: kind as Kind, erasedAt: new Date(Number(epochMs))};
    }
  }
}

export function writeLedger({storage, clock}: Context, kind: Kind, ids: string[]): Promise<void> {
  const name = `${kind}.${clock.now().getTime()}.${randomUUID()}`;
  return storage.write(`${KEY_PREFIX}/${name}`, [Buffer.from(ids.join('\n'))]);
}

export async function* readLedger(context: Context): AsyncIterable<LedgerEntry> {
  for await (const {key, kind, erasedAt} of listEntries(context)) {
    const content = await text(await context.storage.read(key));
    yield {kind, erasedAt, ids: content.match(ID_PATTERN) ?? []};
  }
}

export async function pruneLedger(context: Context, now: Date): Promise<void> {
  for await (const {key, erasedAt} of listEntries(context)) {
    if (addMonths(erasedAt, ENTRY_LIFETIME_MONTHS) < now) {
      await context.storage.remove(key);
    }
  }
}
