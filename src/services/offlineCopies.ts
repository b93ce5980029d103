import {
  DAY_MS,
  LIMITS,
  MB,
  RETENTION,
  valuationFileSchema,
  type ValuationFile,
} from '@heemfolio/contract';
import {z} from 'zod';
import type {Clock} from '../utils/clock';
import type {Shelf} from './shelf';

/** The largest file fits, with its thumbnails and its report. */
export const MOST_CACHED_BYTES = LIMITS.fileBytes + 100 * MB;

/** After this long, a deletion may have been requested and carried out unnoticed. */
export const MAX_COPY_AGE_MS = RETENTION.deletionGraceDays * DAY_MS;

const INDEX_KEY = 'index';
const FILE_KEY = 'file';

const entrySchema = z.object({
  mediaBytes: z.number(),
  usedAt: z.number(),
  updatedAt: z.string().nullable(),
  eraseAt: z.string().nullable(),
});
type Entry = z.infer<typeof entrySchema>;

/** Only the media of an `evicted` file can be downloaded again. */
type DropCause = 'erased' | 'evicted';

interface OfflineCopiesParts {
  shelf: Shelf;
  clock: Clock;
  maxBytes?: number;
  /** Called once the media of `fileId` has been deleted. */
  onDrop(fileId: string): void;
}

/** Keeps account of what the phone holds of each submitted file, so that none of it overstays. */
export async function openOfflineCopies({
  shelf,
  clock,
  maxBytes = MOST_CACHED_BYTES,
  onDrop,
}: OfflineCopiesParts) {
  const entries = new Map(
    await shelf.records.read(INDEX_KEY, z.array(z.tuple([z.string(), entrySchema]))),
  );
  const erasedIds = new Set<string>();
  const saveIndex = () => shelf.records.write(INDEX_KEY, [...entries]);

  function touch(fileId: string): Entry {
    const entry = entries.get(fileId) ?? {mediaBytes: 0, usedAt: 0, updatedAt: null, eraseAt: null};
    entry.usedAt = clock.now();
    entries.set(fileId, entry);
    return entry;
  }

  async function drop(fileId: string, cause: DropCause): Promise<void> {
    if (entries.delete(fileId)) {
      if (cause === 'erased') {
        erasedIds.add(fileId);
      }
      await shelf.within(fileId).clear();
      onDrop(fileId);
      await saveIndex();
    }
  }

  const idsWhere = (matches: (entry: Entry) => boolean) =>
    [...entries].filter(([, entry]) => matches(entry)).map(([fileId]) => fileId);

  return {
    drop,
    touch,
    isErased: (fileId: string) => erasedIds.has(fileId),
    folderOf: (fileId: string) => shelf.within(fileId).folder,
    read: (fileId: string) => shelf.within(fileId).records.read(FILE_KEY, valuationFileSchema),
    /** The last update of the stored file; null when none is stored. */
    updatedAtOf: (fileId: string) => entries.get(fileId)?.updatedAt ?? null,
    fileIds: () => [...entries.keys()],
    dueForErasure: () =>
      idsWhere(({eraseAt}) => eraseAt !== null && Date.parse(eraseAt) <= clock.now()),
    longUnused: () => idsWhere(({usedAt}) => clock.now() - usedAt > MAX_COPY_AGE_MS),

    async save(file: ValuationFile): Promise<void> {
      erasedIds.delete(file.id);
      const entry = touch(file.id);
      entry.eraseAt = file.eraseAt;
      await Promise.all([saveIndex(), shelf.within(file.id).records.write(FILE_KEY, file)]);
      entry.updatedAt = file.updatedAt;
      await saveIndex();
    },

    /** Counts media about to be stored, and makes room by dropping the files used longest ago. */
    async reserve(fileId: string, bytes: number): Promise<void> {
      touch(fileId).mediaBytes += bytes;
      const others = [...entries]
        .filter(([id, entry]) => id !== fileId && entry.mediaBytes > 0)
        .sort(([, one], [, other]) => one.usedAt - other.usedAt);
      let excess = [...entries.values()].reduce((sum, entry) => sum + entry.mediaBytes, -maxBytes);
      for (const [id, entry] of others) {
        if (excess > 0) {
          excess -= entry.mediaBytes;
          await drop(id, 'evicted');
        }
      }
      await saveIndex();
    },
  };
}

export type OfflineCopies = Awaited<ReturnType<typeof openOfflineCopies>>;
