import {useTranslation} from 'react-i18next';
import {showToast} from '../utils/showToast';
import {useApi} from './useApi';
import {useErrorText} from './useErrorText';

/** The ZIP can be hundreds of megabytes and is wanted at a desk, so it travels as a mailed link. */
export function useDeskExport(fileId: string) {
  const {t} = useTranslation();
  const api = useApi();
  const errorText = useErrorText();
  return () =>
    api.call('mailFileExport', {params: {id: fileId}}).then(
      () => showToast('success', t('expert.menu.exportSent')),
      (error: unknown) => showToast('error', errorText(error)),
    );
}
