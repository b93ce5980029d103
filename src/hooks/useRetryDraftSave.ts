import {useTranslation} from 'react-i18next';
import {troubleOf} from '../stores/draft.store';
import {showToast} from '../utils/showToast';
import {useAccount} from './useRuntime';

/** Writes the unsaved sections again, and explains a repeated failure. */
export function useRetryDraftSave(draftId: string): () => Promise<void> {
  const {t} = useTranslation();
  const {drafts} = useAccount();
  return async () => {
    await drafts.saveAgain();
    if (troubleOf(drafts.store.getState(), draftId) === 'unsaved') {
      showToast('error', t('wizard.saveFailed'));
    }
  };
}
