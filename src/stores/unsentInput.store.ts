import {createStore} from 'zustand/vanilla';
import type {LocalFiles} from '../device/localFiles';
import {removePhotos} from '../services/photos.service';
import type {Records} from '../services/records';
import {EMPTY_INPUT, unsentInputSchema, type UnsentInput} from '../types/unsentInput.types';
import {without} from '../utils/without';

interface UnsentInputStoreParts {
  records: Records;
  files: LocalFiles;
  onSaveFailed(): void;
}

/** An unreadable record still gets an entry, so that it is erased with its file. */
async function loadInputs(records: Records): Promise<Record<string, UnsentInput>> {
  const inputs: Record<string, UnsentInput> = {};
  for (const fileId of await records.keys()) {
    inputs[fileId] = (await records.read(fileId, unsentInputSchema)) ?? EMPTY_INPUT;
  }
  return inputs;
}

/** The `UnsentInput` of each file that has any, by file id. */
export async function openUnsentInputStore({records, files, onSaveFailed}: UnsentInputStoreParts) {
  const loaded = await loadInputs(records);
  const store = createStore(() => ({inputs: loaded}));
  const read = (fileId: string): UnsentInput | undefined => store.getState().inputs[fileId];
  const unsavedIds = new Set<string>();

  async function save(fileId: string): Promise<void> {
    const input = read(fileId);
    try {
      await (input ? records.write(fileId, input) : records.remove(fileId));
      unsavedIds.delete(fileId);
    } catch {
      if (!unsavedIds.has(fileId)) {
        unsavedIds.add(fileId);
        onSaveFailed();
      }
    }
  }

  /** Synchronous in memory. Resolves after the write; never rejects. */
  function change(fileId: string, changes: Partial<UnsentInput>): Promise<void> {
    const input = {...EMPTY_INPUT, ...read(fileId), ...changes};
    const isEmpty = !Object.values(input).some(Boolean);
    store.setState(({inputs}) => ({
      inputs: isEmpty ? without(inputs, fileId) : {...inputs, [fileId]: input},
    }));
    return save(fileId);
  }

  return {
    store,
    read,
    change,
    listFileIds: () => Object.keys(store.getState().inputs),
    saveAgain: () => Promise.all([...unsavedIds].map(save)),

    async remove(fileId: string): Promise<void> {
      const input = read(fileId);
      if (input) {
        await change(fileId, EMPTY_INPUT);
        await removePhotos(files, input.scan?.pages ?? []);
      }
    },
  };
}
