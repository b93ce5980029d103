import {randomUUID} from 'node:crypto';
import {text} from 'node:stream/consumers';
import type {Context} from '../context';

// What was erased is listed beside the media, where restoring the database cannot undo it.
// An entry is named `<kind>.<time in ms>.<random>` and holds one id a line.

const FOLDER = 'erased';
const ENTRY_NAME = /\/(files|accounts)\.(\d+)\./;
/** Skips a line that a crash cut short; nothing was erased under it. */
const WHOLE_ID = /^[0-9a-f-]{36}$/gm;

type Kind = 'files' | 'accounts';

interface LedgerEntry {
  kind: Kind;
  erasedAt: Date;
  ids: string[];
}

export function writeLedger({storage, clock}: Context, kind: Kind, ids: string[]): Promise<void> {
  const name = `${kind}.${clock.now().getTime()}.${randomUUID()}`;
  return storage.write(`${FOLDER}/${name}`, [Buffer.from(ids.join('\n'))]);
}

export async function* readLedger({storage}: Context): AsyncIterable<LedgerEntry> {
  for await (const key of storage.list(FOLDER)) {
    const [, kind, time] = ENTRY_NAME.exec(key) ?? [];
    if (kind) {
      const ids = (await text(await storage.read(key))).match(WHOLE_ID) ?? [];
      yield {kind: kind as Kind, erasedAt: new Date(Number(time)), ids};
    }
  }
}
