import {z} from 'zod';
import type {KeyValueStorage} from '../device/keyValueStorage';
import {takeTurns} from '../utils/takeTurns';

/** Raise it when a stored shape changes, and convert the older values in `read`. */
const VERSION = 1;

const envelopeSchema = z.object({version: z.literal(VERSION), value: z.unknown()});

/** Versioned JSON values on the phone's key-value storage. Writes land in order. */
export interface Records {
  /** Undefined when the record is missing, damaged or of another version. */
  read<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined>;
  write(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
  keys(): Promise<string[]>;
  clear(): Promise<void>;
  /** Resolves once every write so far has ended. */
  settled(): Promise<void>;
  within(folder: string): Records;
}

export function createRecords(storage: KeyValueStorage): Records {
  const inTurn = takeTurns();
  const settled = () => inTurn(() => Promise.resolve());
  const waiting = new Map<string, {value: unknown; written: Promise<void>}>();

  /** Values that arrive faster than the disk takes them replace each other. */
  function put(key: string, value: unknown): Promise<void> {
    const written =
      waiting.get(key)?.written ??
      inTurn(() => {
        const latest = waiting.get(key)?.value;
        waiting.delete(key);
        return latest === undefined
          ? storage.remove(key)
          : storage.set(key, JSON.stringify({version: VERSION, value: latest}));
      });
    waiting.set(key, {value, written});
    return written;
  }

  function recordsAt(prefix: string): Records {
    const records: Records = {
      async read(key, schema) {
        await settled();
        try {
          const text = await storage.get(prefix + key);
          return text === null
            ? undefined
            : schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
        } catch {
          return undefined;
        }
      },
      write: (key, value) => put(prefix + key, value),
      remove: key => put(prefix + key, undefined),
      async keys() {
        await settled();
        const keys = await storage.keys();
        return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
      },
      async clear() {
        await Promise.all((await records.keys()).map(records.remove));
      },
      settled,
      within: folder => recordsAt(`${prefix}${folder}/`),
    };
    return records;
  }

  return recordsAt('');
}
