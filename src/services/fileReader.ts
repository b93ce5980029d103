import {Refusal, type ValuationFile} from '@heemfolio/contract';
import {queryOptions, type QueryClient} from '@tanstack/react-query';
import type {Backend} from '../api/backend';
import type {MediaCache} from './mediaCache';
import type {OfflineCopies} from './offlineCopies';
import {queryKeys, reloadQueries} from './queryClient';

interface FileReaderParts {
  api: Backend;
  queries: QueryClient;
  copies: OfflineCopies;
  media: MediaCache;
  /** Told of each state of a file that the server gives; null once it is erased. */
  onChange(fileId: string, file: ValuationFile | null): Promise<unknown>;
  onError(error: unknown): void;
}

/** Reads single files, and keeps their offline copies true to the server. */
export function createFileReader({
  api,
  queries,
  copies,
  media,
  onChange,
  onError,
}: FileReaderParts) {
  const shown = (fileId: string) => queries.getQueryData<ValuationFile>(queryKeys.file(fileId));

  async function dropCopies(fileId: string): Promise<void> {
    await media.halt(fileId);
    await copies.drop(fileId, 'erased');
  }

  async function forget(fileId: string): Promise<void> {
    await Promise.all([dropCopies(fileId), onChange(fileId, null)]).catch(onError);
  }

  function clearQueryData(fileId: string): void {
    const cached = queries.getQueryCache().find({queryKey: queryKeys.file(fileId)});
    cached?.setState({data: undefined, status: 'pending'});
  }

  /** A report may have been replaced because it was someone else's. */
  async function removeReplacedReport(file: ValuationFile): Promise<void> {
    const previous = file.report && (await copies.read(file.id))?.report;
    if (previous && previous.mediaRef !== file.report?.mediaRef) {
      await media.remove({kind: 'report', fileId: file.id, mediaRef: previous.mediaRef});
    }
  }

  async function saveCopy(file: ValuationFile): Promise<void> {
    await removeReplacedReport(file);
    await copies.save(file);
  }

  async function keep(file: ValuationFile): Promise<void> {
    const isWithheld = file.audience === 'expert' && file.status === 'deletion_requested';
    const mayStore = !isWithheld && file.status !== 'draft';
    await Promise.all([
      mayStore ? saveCopy(file) : dropCopies(file.id),
      onChange(file.id, file),
    ]).catch(onError);
  }

  async function load(fileId: string, signal: AbortSignal): Promise<ValuationFile> {
    const queryKey = queryKeys.file(fileId);
    if (!shown(fileId)) {
      const copy = await copies.read(fileId);
      queries.setQueryData(queryKey, shown(fileId) ?? copy, {updatedAt: 0});
    }
    const before = shown(fileId);

    /** The response to a write may overtake `response`, on the network or while it is stored. */
    function selectLatest(response: ValuationFile): ValuationFile {
      const current = shown(fileId);
      return current && current !== before && current.version > response.version
        ? current
        : response;
    }

    try {
      const response = await api.call('getFile', {params: {id: fileId}}, {signal});
      await keep(selectLatest(response));
      return selectLatest(response);
    } catch (error) {
      if (error instanceof Refusal && error.code === 'not_found') {
        await forget(fileId);
        clearQueryData(fileId);
      }
      throw error;
    }
  }

  const query = (fileId: string) =>
    queryOptions({queryKey: queryKeys.file(fileId), queryFn: ({signal}) => load(fileId, signal)});

  return {
    query,
    shown,
    forget,
    dropCopies,
    clearQueryData,

    /** Takes the file that a write answered. */
    async accept(file: ValuationFile): Promise<void> {
      if (file.version >= (shown(file.id)?.version ?? 0)) {
        queries.setQueryData(queryKeys.file(file.id), file);
        await keep(file);
      }
    },

    /** Reads a file again if it is on screen or stored. Never rejects. */
    async refresh(fileId: string): Promise<void> {
      await reloadQueries(queries, queryKeys.file(fileId));
      if (copies.fileIds().includes(fileId)) {
        await queries.prefetchQuery(query(fileId));
      }
    },
  };
}

export type FileReader = ReturnType<typeof createFileReader>;
