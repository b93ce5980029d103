import {Refusal} from '@heemfolio/contract';
import {queryOptions, skipToken} from '@tanstack/react-query';
import {Unreachable, type Backend} from '../api/backend';
import type {LocalFiles} from '../device/localFiles';
import type {MediaSource, RemoteMedia} from '../types/media.types';
import type {OfflineCopies} from './offlineCopies';
import {queryKeys} from './queryClient';

const MAX_CONCURRENT_DOWNLOADS = 4;
/** Short, because only a new query marks its file as recently used. */
const QUERY_GC_TIME_MS = 30_000;

const FILE_SUFFIXES: Record<RemoteMedia['kind'], string> = {
  photo: '.jpg',
  thumbnail: '-thumbnail.jpg',
  document: '.pdf',
  report: '.pdf',
};

interface MediaCacheParts {
  api: Backend;
  files: LocalFiles;
  copies: OfflineCopies;
}

/** Photos and PDFs come through the API client into local files, since image and PDF views skip pinning. */
export function createMediaCache({api, files, copies}: MediaCacheParts) {
  const downloads = new Map<
    string,
    {fileId: string; request: AbortController; stored: Promise<void>}
  >();
  const waiting: (() => void)[] = [];
  let freeSlots = MAX_CONCURRENT_DOWNLOADS;

  async function takeSlot({kind}: RemoteMedia): Promise<void> {
    if (freeSlots > 0) {
      freeSlots -= 1;
    } else {
      // What the reader opened goes before a list's thumbnails.
      await new Promise<void>(resolve =>
        waiting[kind === 'thumbnail' ? 'push' : 'unshift'](resolve),
      );
    }
  }

  function passSlotOn(): void {
    const next = waiting.shift();
    if (next) {
      next();
    } else {
      freeSlots += 1;
    }
  }

  async function download(
    {kind, fileId, mediaRef}: RemoteMedia,
    path: string,
    signal: AbortSignal,
  ): Promise<void> {
    const query = kind === 'thumbnail' ? ({size: 'thumb'} as const) : {};
    const bytes = await (kind === 'report'
      ? api.download('downloadReport', {params: {id: fileId}}, {signal})
      : api.download('downloadMedia', {params: {id: fileId, mediaRef}, query}, {signal}));
    await copies.reserve(fileId, bytes.length);
    await files.write(path, bytes);
  }

  function downloadOnce(source: RemoteMedia, path: string): Promise<void> {
    const running = downloads.get(path);
    if (running) {
      return running.stored;
    }
    const request = new AbortController();
    const stored = download(source, path, request.signal).finally(() => downloads.delete(path));
    downloads.set(path, {fileId: source.fileId, request, stored});
    return stored;
  }

  function getCachePath({kind, fileId, mediaRef}: RemoteMedia): string {
    return `${copies.folderOf(fileId)}/${encodeURIComponent(mediaRef)}${FILE_SUFFIXES[kind]}`;
  }

  /** The local path of `source`. `signal` cancels only a download that has not started. */
  async function pathOf(source: RemoteMedia, signal?: AbortSignal): Promise<string> {
    const path = getCachePath(source);
    const isStored = async () => (await files.sizeOf(path)) !== null;
    if (await isStored()) {
      copies.touch(source.fileId);
      return path;
    }
    await takeSlot(source);
    try {
      if (signal?.aborted) {
        throw new Unreachable();
      }
      if (copies.isErased(source.fileId)) {
        throw new Refusal('not_found');
      }
      if (!(await isStored())) {
        await downloadOnce(source, path);
      }
      return path;
    } finally {
      passSlotOn();
    }
  }

  async function locateMedia(source: MediaSource, signal: AbortSignal) {
    const path = source.kind === 'local' ? source.path : await pathOf(source, signal);
    return {path, uri: await files.uriOf(path)};
  }

  return {
    pathOf,
    remove: (source: RemoteMedia) => files.remove(getCachePath(source)),

    query: (source: MediaSource | null) =>
      queryOptions({
        queryKey: [...queryKeys.media, source],
        queryFn: source ? ({signal}) => locateMedia(source, signal) : skipToken,
        staleTime: Infinity,
        gcTime: QUERY_GC_TIME_MS,
      }),

    /** Ends the downloads of one file, or all, so that none is written after its folder is gone. */
    async halt(fileId?: string): Promise<void> {
      const halted = [...downloads.values()].filter(
        running => (fileId ?? running.fileId) === running.fileId,
      );
      halted.forEach(({request}) => request.abort());
      await Promise.allSettled(halted.map(({stored}) => stored));
    },
  };
}

export type MediaCache = ReturnType<typeof createMediaCache>;
