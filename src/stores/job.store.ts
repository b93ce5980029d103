import {createStore} from 'zustand/vanilla';
import type {Shelf} from '../services/shelf';
import {jobSchema, type Job, type QueueItem, type RetryState} from '../types/queue.types';
import {without} from '../utils/without';

export interface JobState {
  /** By file id. Only these outlive the app: an interrupted upload simply waits again. */
  jobs: Record<string, Job>;
  /** By media id, for the items that are uploading now. */
  bytesSent: Record<string, number>;
  isLinkUp: boolean;
  /** Files whose stored job could not be read. */
  unreadableIds: string[];
}

export async function openJobStore(shelf: Shelf) {
  const {records} = shelf;
  const fileIds = await records.keys();
  const stored = await Promise.all(fileIds.map(fileId => records.read(fileId, jobSchema)));
  const store = createStore<JobState>(() => ({
    jobs: Object.fromEntries(stored.flatMap(job => (job ? [[job.fileId, job]] : []))),
    bytesSent: {},
    isLinkUp: true,
    unreadableIds: fileIds.filter((_fileId, index) => !stored[index]),
  }));
  const read = (fileId: string): Job | undefined => store.getState().jobs[fileId];

  /** Takes effect at once, and tells whether the phone stored it too. */
  function put(fileId: string, job: Job | undefined): Promise<boolean> {
    store.setState(({jobs}) => ({jobs: job ? {...jobs, [fileId]: job} : without(jobs, fileId)}));
    return (job ? records.write(fileId, job) : records.remove(fileId)).then(
      () => true,
      () => false,
    );
  }

  /** Progress that a full disk keeps from being stored is only sent again after a restart. */
  async function change(fileId: string, changesTo: (job: Job) => Partial<Job>): Promise<void> {
    const job = read(fileId);
    if (job) {
      await put(fileId, {...job, ...changesTo(job)});
    }
  }

  /** A failed read may have been transient, with the job still intact on disk. */
  async function reloadUnreadable(): Promise<void> {
    for (const fileId of store.getState().unreadableIds) {
      const job = await records.read(fileId, jobSchema);
      if (job) {
        store.setState(({jobs, unreadableIds}) => ({
          jobs: {[fileId]: job, ...jobs},
          unreadableIds: unreadableIds.filter(id => id !== fileId),
        }));
      }
    }
  }

  /** Deletes media that no job lists. A file's unsaved scan shares its directory, and is kept. */
  async function sweep(hasUnsentInput: (fileId: string) => boolean): Promise<void> {
    await shelf.sweep(fileId => fileIds.includes(fileId) || hasUnsentInput(fileId));
    for (const {fileId, items} of Object.values(store.getState().jobs)) {
      const isListed = (name: string) => items.some(({media}) => media.path.endsWith(`/${name}`));
      await shelf.within(fileId).sweep(name => isListed(name) || hasUnsentInput(fileId));
    }
  }

  return {
    store,
    reloadUnreadable,
    read,
    put,
    change,
    /** Deletes the stored record and keeps the job in memory. */
    removeRecord: records.remove,
    /** Where a late document or a report waits. */
    folderOf: (fileId: string) => shelf.within(fileId).folder,
    sweep,

    changeItem: (
      fileId: string,
      mediaId: string,
      changesTo: (item: QueueItem) => Partial<QueueItem>,
    ) =>
      change(fileId, ({items}) => ({
        items: items.map(item =>
          item.media.id === mediaId ? {...item, ...changesTo(item)} : item,
        ),
      })),

    setTextRetry: (fileId: string, textId: string, retry: RetryState) =>
      change(fileId, ({texts}) => ({
        texts: texts.map(text => (text.id === textId ? {...text, retry} : text)),
      })),

    setBytesSent(mediaId: string, bytes: number | undefined): void {
      store.setState(({bytesSent}) => ({
        bytesSent:
          bytes === undefined ? without(bytesSent, mediaId) : {...bytesSent, [mediaId]: bytes},
      }));
    },

    async dismissUnreadable(): Promise<void> {
      await reloadUnreadable();
      const {unreadableIds} = store.getState();
      store.setState({unreadableIds: []});
      await Promise.all(unreadableIds.map(fileId => put(fileId, read(fileId))));
    },
  };
}

export type JobStore = Awaited<ReturnType<typeof openJobStore>>;
