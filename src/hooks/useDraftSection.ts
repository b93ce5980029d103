import {useCallback} from 'react';
import {useStore} from 'zustand';
import type {DraftSection, DraftSections} from '../types/draft.types';
import {blankSections} from '../utils/blankSections';
import {useAccount} from './useRuntime';

type Update<Value> = Value | ((previous: Value) => Value);

/** What a step shows while it slides away after its draft was removed. */
const REMOVED = blankSections({name: null, phone: null});

/** Like `useState`, on one section of a draft. The setter resolves once stored. */
export function useDraftSection<Section extends DraftSection>(
  draftId: string,
  section: Section,
): [DraftSections[Section], (update: Update<DraftSections[Section]>) => Promise<void>] {
  const {drafts} = useAccount();
  const value = useStore(drafts.store, state => (state.drafts[draftId] ?? REMOVED)[section]);
  const setValue = useCallback(
    (update: Update<DraftSections[Section]>) =>
      drafts.change(draftId, section, typeof update === 'function' ? update : () => update),
    [drafts, draftId, section],
  );
  return [value, setValue];
}
