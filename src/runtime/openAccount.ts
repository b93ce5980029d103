import {isOpen, type User, type ValuationFile} from '@heemfolio/contract';
import type {Backend} from '../api/backend';
import type {Device} from '../device';
import {i18n} from '../i18n';
import {createFileLists} from '../services/fileLists';
import {createFileReader} from '../services/fileReader';
import {createMediaCache} from '../services/mediaCache';
import {openOfflineCopies} from '../services/offlineCopies';
import {createOfflineKeeper} from '../services/offlineKeeper';
import {openPush} from '../services/push';
import {createQueryClient, refreshQueries, resetMediaQueries} from '../services/queryClient';
import {createQueue} from '../services/queue/queue';
import {isTransient} from '../services/queue/retry';
import type {Shelf} from '../services/shelf';
import {createVisitCalendar} from '../services/visitCalendar';
import {openDraftStore} from '../stores/draft.store';
import {openJobStore} from '../stores/job.store';
import {openUnsentInputStore} from '../stores/unsentInput.store';
import type {SendFailure} from '../types/queue.types';
import type {Clock} from '../utils/clock';

interface AccountParts {
  /** With this account's token, and without any. */
  api: Backend;
  backend: Backend;
  device: Device;
  clock: Clock;
  deviceToken: string;
  /** What only this phone has. It outlives a sign-out. */
  own: Shelf;
  /** Copies of what the server has. */
  cache: Shelf;
  user(): User;
  onSaveFailed(): void;
}

/** Builds the stores and services of one signed-in account. Nothing is sent before `resume`. */
export async function openAccount({
  api,
  backend,
  device,
  clock,
  deviceToken,
  own,
  cache,
  user,
  onSaveFailed,
}: AccountParts) {
  const {files, notifier} = device;
  const onError = (error: unknown) => device.crashReports.record(error);
  const {t} = i18n;
  const queries = createQueryClient();

  const [drafts, jobs, unsentInputs, copies, push] = await Promise.all([
    openDraftStore({shelf: own.within('drafts'), clock, owner: user, onSaveFailed}),
    openJobStore(own.within('outbox')),
    openUnsentInputStore({records: own.records.within('unsentInputs'), files, onSaveFailed}),
    openOfflineCopies({
      shelf: cache.within('files'),
      clock,
      onDrop: fileId => resetMediaQueries(queries, fileId),
    }),
    openPush({
      api,
      notifier,
      records: own.records.within('push'),
      clock,
      t,
      deviceToken,
      onNews,
      onError,
    }),
  ]);
  const calendar = createVisitCalendar(device.calendar, own.records.within('calendar'), t);
  const media = createMediaCache({api, files, copies});
  const reader = createFileReader({api, queries, copies, media, onChange, onError});
  const keeper = createOfflineKeeper({queries, reader, copies, media, clock});
  const lists = createFileLists({...keeper, api, queries, records: cache.records, clock, onError});
  const queue = createQueue({
    api,
    backend,
    files,
    jobs,
    drafts,
    clock,
    onFile: acceptFile,
    getFileVersion: fileId => reader.shown(fileId)?.version,
    onFinalFailure,
  });
  let newsRead: Promise<unknown> = Promise.resolve();

  function onChange(fileId: string, file: ValuationFile | null): Promise<unknown> {
    const acceptsInput = file !== null && isOpen(file.status);
    return Promise.all([
      calendar.follow(fileId, file),
      queue.reconcileFile(fileId, file),
      acceptsInput ? undefined : unsentInputs.remove(fileId),
    ]);
  }

  function onFinalFailure(fileId: string, failure: SendFailure, error: unknown): void {
    if (failure.cause === 'unexpected') {
      onError(error);
    }
    if (!isTransient(failure)) {
      void push.notifySendFailure(fileId);
      // The file may have been changed, closed or erased, whether or not it is cached here.
      void queries.prefetchQuery({...reader.query(fileId), staleTime: 0});
      void lists.refresh();
    }
  }

  function onNews(fileIds: string[]): void {
    newsRead = Promise.all([lists.refresh(), ...fileIds.map(reader.refresh)]);
  }

  async function acceptFile(file: ValuationFile): Promise<void> {
    if (file.audience === 'owner') {
      await lists.addReceived(file);
    }
    await reader.accept(file);
    void lists.refresh();
  }

  async function refreshFile(fileId: string): Promise<void> {
    await Promise.all([reader.refresh(fileId), lists.refresh()]);
  }

  /** Unsent input outlives the cached file, so no list reveals that its file was closed or erased. */
  function checkFilesWithUnsentInput(): void {
    for (const fileId of unsentInputs.listFileIds()) {
      void queries.prefetchQuery(reader.query(fileId));
    }
  }

  /** Works offline. Unsent uploads are left to the server's verdict: the device clock may be wrong. */
  async function removeExpiredCopies(): Promise<void> {
    for (const fileId of copies.dueForErasure()) {
      reader.clearQueryData(fileId);
      await Promise.all([lists.removeOwnerFile(fileId), calendar.follow(fileId, null)]);
      await reader.dropCopies(fileId);
    }
  }

  await Promise.all([
    drafts.sweep(fileId => Boolean(jobs.read(fileId)?.content)),
    jobs.sweep(fileId => unsentInputs.read(fileId) !== undefined),
    removeExpiredCopies(),
  ]).catch(onError);

  return {
    api,
    own,
    cache,
    queries,
    drafts,
    jobs,
    unsentInputs,
    queue,
    reader,
    lists,
    media,
    calendar,
    acceptFile,
    refreshFile,
    askForNotifications: () => void push.askPermissionOnce().catch(onError),

    /** At launch, in the foreground and whenever the network changes. */
    resume(isOnline: boolean): void {
      queue.resume(isOnline);
      void drafts.reloadDamaged();
      void drafts.saveAgain();
      void unsentInputs.saveAgain();
      removeExpiredCopies().catch(onError);
      if (isOnline) {
        push.listen();
        void refreshQueries(queries);
        checkFilesWithUnsentInput();
      } else {
        push.stop();
      }
    },

    /** One round of everything, for when the system wakes the app. */
    async catchUp(signal: AbortSignal): Promise<void> {
      await Promise.allSettled([
        queue.waitUntilIdle(),
        push.collect(signal),
        user().role === 'owner'
          ? queries.prefetchQuery(lists.ownerFiles)
          : queries.prefetchQuery(lists.visits),
      ]);
      await Promise.all([newsRead, keeper.settled()]);
    },

    /** Resolves once nothing of this account writes to the phone any more. */
    async close(): Promise<void> {
      push.stop();
      await Promise.all([queue.stop(), media.halt(), queries.cancelQueries()]);
      await keeper.settled();
      queries.clear();
    },
  };
}

export type Account = Awaited<ReturnType<typeof openAccount>>;
