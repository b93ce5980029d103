import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {troubleOf} from '../stores/draft.store';
import type {Draft, DraftTrouble} from '../types/draft.types';
import {useAccount} from './useRuntime';

/** Undefined once the draft is deleted or received. */
export function useDraft(id: string): Draft | undefined {
  return useStore(useAccount().drafts.store, state => state.drafts[id]);
}

export function useDraftTrouble(id: string): DraftTrouble | undefined {
  return useStore(useAccount().drafts.store, state => troubleOf(state, id));
}

/** The latest first. Ids alone, so that typing in one draft redraws no list. */
export function useDraftIds(): string[] {
  return useStore(
    useAccount().drafts.store,
    useShallow(({drafts, untouchedId}) =>
      Object.values(drafts)
        .filter(({id}) => id !== untouchedId)
        .sort((one, other) => (one.updatedAt < other.updatedAt ? 1 : -1))
        .map(({id}) => id),
    ),
  );
}
