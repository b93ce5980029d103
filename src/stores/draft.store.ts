import type {User} from '@heemfolio/contract';
import {z} from 'zod';
import {createStore} from 'zustand/vanilla';
import type {Shelf} from '../services/shelf';
import {
  draftSectionsSchema,
  type Draft,
  type DraftSection,
  type DraftSections,
  type DraftTrouble,
} from '../types/draft.types';
import {blankSections} from '../utils/blankSections';
import type {Clock} from '../utils/clock';
import {newId} from '../utils/newId';
import {without} from '../utils/without';

const storedSectionSchema = draftSectionsSchema.partial().extend({updatedAt: z.string()});

/** A section's key is `<draft id>/<section>`. */
interface DraftState {
  drafts: Record<string, Draft>;
  /** A new draft is neither stored nor listed until its first change. */
  untouchedId: string | null;
  unsavedKeys: string[];
  damagedKeys: string[];
}

interface DraftStoreParts {
  shelf: Shelf;
  clock: Clock;
  owner(): User;
  onSaveFailed(): void;
}

const partsOf = (key: string) => key.split('/') as [id: string, section: DraftSection];

export function troubleOf(state: DraftState, id: string): DraftTrouble | undefined {
  if (state.unsavedKeys.some(key => key.startsWith(id))) {
    return 'unsaved';
  }
  return state.damagedKeys.some(key => key.startsWith(id)) ? 'damaged' : undefined;
}

async function loadDrafts({shelf, clock, owner}: DraftStoreParts): Promise<DraftState> {
  const keys = await shelf.records.keys();
  const sections = await Promise.all(keys.map(key => shelf.records.read(key, storedSectionSchema)));
  const drafts: Record<string, Draft> = {};
  keys.forEach((key, index) => {
    const [id] = partsOf(key);
    const draft = drafts[id] ?? {...blankSections(owner()), id, updatedAt: ''};
    const {updatedAt, ...section} = sections[index] ?? {
      updatedAt: new Date(clock.now()).toISOString(),
    };
    drafts[id] = {
      ...draft,
      ...section,
      updatedAt: updatedAt > draft.updatedAt ? updatedAt : draft.updatedAt,
    };
  });
  return {
    drafts,
    untouchedId: null,
    unsavedKeys: [],
    damagedKeys: keys.filter((_key, index) => !sections[index]),
  };
}

export async function openDraftStore(parts: DraftStoreParts) {
  const {shelf, clock, owner, onSaveFailed} = parts;
  const loaded = await loadDrafts(parts);
  const store = createStore<DraftState>(() => loaded);
  const read = (id: string): Draft | undefined => store.getState().drafts[id];
  const timestamp = () => new Date(clock.now()).toISOString();

  async function save(key: string): Promise<void> {
    const [id, section] = partsOf(key);
    const draft = read(id);
    const isSaved = await shelf.records
      .write(key, draft && {[section]: draft[section], updatedAt: draft.updatedAt})
      .then(
        () => true,
        () => false,
      );
    const {unsavedKeys, damagedKeys} = store.getState();
    if (!isSaved && !unsavedKeys.includes(key)) {
      store.setState({unsavedKeys: [...unsavedKeys, key]});
      onSaveFailed();
    } else if (isSaved && (unsavedKeys.includes(key) || damagedKeys.includes(key))) {
      store.setState({
        unsavedKeys: unsavedKeys.filter(other => other !== key),
        damagedKeys: damagedKeys.filter(other => other !== key),
      });
    }
  }

  /** Every save also tries again the sections that the phone refused earlier. */
  async function saveWithUnsaved(...keys: string[]): Promise<void> {
    await Promise.all([...new Set([...keys, ...store.getState().unsavedKeys])].map(save));
  }

  /** A failed read may have been transient, with the section still intact on disk. */
  async function reloadDamagedSection(key: string): Promise<void> {
    const stored = await shelf.records.read(key, storedSectionSchema);
    const [id, section] = partsOf(key);
    const {drafts, damagedKeys} = store.getState();
    if (stored && drafts[id] && damagedKeys.includes(key)) {
      store.setState({
        drafts: {...drafts, [id]: {...drafts[id], [section]: stored[section]}},
        damagedKeys: damagedKeys.filter(other => other !== key),
      });
    }
  }

  return {
    store,
    read,
    folderOf: (id: string) => shelf.within(id).folder,
    saveAgain: () => saveWithUnsaved(),
    reloadDamaged: () => Promise.all(store.getState().damagedKeys.map(reloadDamagedSection)),
    /** A queued submission keeps its media even if a full disk kept its draft from being stored. */
    sweep: (isQueued: (id: string) => boolean) =>
      shelf.sweep(id => read(id) !== undefined || isQueued(id)),

    create(): string {
      const {drafts, untouchedId} = store.getState();
      const id = untouchedId ?? newId();
      store.setState({
        drafts: {...drafts, [id]: {...blankSections(owner()), id, updatedAt: timestamp()}},
        untouchedId: id,
      });
      return id;
    },

    /** Synchronous in memory unless `section` is damaged. Resolves after the write; never rejects. */
    async change<Section extends DraftSection>(
      id: string,
      section: Section,
      update: (value: DraftSections[Section]) => DraftSections[Section],
    ): Promise<void> {
      const key = `${id}/${section}`;
      if (store.getState().damagedKeys.includes(key)) {
        await reloadDamagedSection(key);
      }
      const draft = read(id);
      const value = draft && update(draft[section]);
      if (draft && value !== draft[section]) {
        store.setState(({drafts, untouchedId}) => ({
          drafts: {...drafts, [id]: {...draft, [section]: value, updatedAt: timestamp()}},
          untouchedId: untouchedId === id ? null : untouchedId,
        }));
        await saveWithUnsaved(key);
      }
    },

    async remove(id: string): Promise<void> {
      store.setState(({drafts, untouchedId}) => ({
        drafts: without(drafts, id),
        untouchedId: untouchedId === id ? null : untouchedId,
      }));
      await shelf.within(id).clear();
    },
  };
}

export type DraftStore = Awaited<ReturnType<typeof openDraftStore>>;
