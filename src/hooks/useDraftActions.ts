import type {DraftStore} from '../stores/draft.store';
import {useAccount} from './useRuntime';

export function useDraftActions(): Pick<
  DraftStore,
  'create' | 'read' | 'remove' | 'folderOf' | 'saveAgain'
> {
  return useAccount().drafts;
}
