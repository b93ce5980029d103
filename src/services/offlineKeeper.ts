import {
  DAY_MS,
  Refusal,
  type FileSummary,
  type ValuationFile,
  type Visit,
} from '@heemfolio/contract';
import type {QueryClient} from '@tanstack/react-query';
import type {RemoteMedia} from '../types/media.types';
import type {Clock} from '../utils/clock';
import {takeTurns} from '../utils/takeTurns';
import type {FileReader} from './fileReader';
import type {MediaCache} from './mediaCache';
import {MOST_CACHED_BYTES, type OfflineCopies} from './offlineCopies';

/** Documents and thumbnails are fetched ahead for visits this near. */
const MEDIA_AHEAD_MS = 3 * DAY_MS;
/** Half the cache, so that fetching ahead never evicts what it fetched before. */
const MOST_BYTES_AHEAD = MOST_CACHED_BYTES / 2;

interface OfflineKeeperParts {
  queries: QueryClient;
  reader: FileReader;
  copies: OfflineCopies;
  media: MediaCache;
  clock: Clock;
}

function visitMediaOf({
  id: fileId,
  rooms,
  documents,
}: ValuationFile): (RemoteMedia & {sizeBytes: number})[] {
  const wanted = [
    ...rooms
      .flatMap(room => room.photos)
      .map(({mediaRef}) => ({kind: 'thumbnail' as const, mediaRef, sizeBytes: 0})),
    ...documents.map(({mediaRef, sizeBytes}) => ({kind: 'document' as const, mediaRef, sizeBytes})),
  ];
  return wanted.flatMap(({mediaRef, ...medium}) =>
    mediaRef ? [{...medium, fileId, mediaRef}] : [],
  );
}

/** A refusal concerns one medium, while a network or disk error would recur for all the others. */
function ignoreRefusal(error: unknown): void {
  if (!(error instanceof Refusal)) {
    throw error;
  }
}

/** Follows the lists: fetches ahead what must be readable offline, and drops what the server no longer shows. */
export function createOfflineKeeper({queries, reader, copies, media, clock}: OfflineKeeperParts) {
  const inTurn = takeTurns();
  /** Whatever is cut short is taken up again with the next list. */
  const inBackground = (work: () => Promise<unknown>) => void inTurn(work).catch(() => undefined);

  async function keepOwnerFiles(files: FileSummary[], erasedIds: string[]): Promise<void> {
    await Promise.all(erasedIds.map(reader.forget));
    for (const {id, status, updatedAt} of files) {
      if (status !== 'draft' && (copies.updatedAtOf(id) ?? '') < updatedAt) {
        await queries.prefetchQuery({...reader.query(id), staleTime: 0});
      }
    }
  }

  async function keepVisitFiles(visits: Visit[]): Promise<void> {
    const unneededIds = copies.longUnused().filter(id => !visits.some(({fileId}) => fileId === id));
    await Promise.all(unneededIds.map(id => copies.drop(id, 'evicted')));

    const nearVisits = visits.filter(
      ({startsAt}) => Date.parse(startsAt) - clock.now() < MEDIA_AHEAD_MS,
    );
    for (const visit of visits) {
      if (nearVisits.includes(visit) || copies.updatedAtOf(visit.fileId) === null) {
        await queries.prefetchQuery({...reader.query(visit.fileId), staleTime: DAY_MS});
      }
    }

    let spareBytes = MOST_BYTES_AHEAD;
    for (const medium of nearVisits
      .flatMap(({fileId}) => reader.shown(fileId) ?? [])
      .flatMap(visitMediaOf)) {
      if (medium.sizeBytes <= spareBytes) {
        spareBytes -= medium.sizeBytes;
        await media.pathOf(medium).catch(ignoreRefusal);
      }
    }
  }

  return {
    onOwnerFiles(files: FileSummary[]): void {
      const erasedIds = copies.fileIds().filter(fileId => !files.some(({id}) => id === fileId));
      inBackground(() => keepOwnerFiles(files, erasedIds));
    },

    onInboxPage(files: FileSummary[]): void {
      const withheld = files.filter(({status}) => status === 'deletion_requested');
      inBackground(() => Promise.all(withheld.map(({id}) => reader.dropCopies(id))));
    },

    onVisits: (visits: Visit[]) => inBackground(() => keepVisitFiles(visits)),

    settled: () => inTurn(() => Promise.resolve()),
  };
}
