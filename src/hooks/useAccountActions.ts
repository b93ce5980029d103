import type {CallInput} from '@heemfolio/contract';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {showToast} from '../utils/showToast';
import {useDevice} from './useDevice';
import {useErrorToast} from './useErrorToast';
import {useAccount} from './useRuntime';
import {useSession} from './useSession';

const ARCHIVE = {name: 'heemfolio.zip', mimeType: 'application/zip'};

/** Each action says in a toast how it ended. */
export function useAccountActions() {
  const {t} = useTranslation();
  const {api, cache} = useAccount();
  const {files, filePicker} = useDevice();
  const session = useSession();
  const onError = useErrorToast();

  const saveDetails = useMutation({
    onError,
    async mutationFn(body: CallInput<'changeAccount'>['body']) {
      await session.setUser(await api.call('changeAccount', {body}));
      showToast('success', t('account.details.saved'));
    },
  });

  const saveArchive = useMutation({
    onError,
    async mutationFn() {
      const path = `${cache.folder}/${ARCHIVE.name}`;
      await files.write(path, await api.download('exportAccount', {}));
      const outcome = await filePicker
        .saveCopy({path, ...ARCHIVE})
        .finally(() => files.remove(path));
      if (outcome === 'saved') {
        showToast('success', t('account.download.saved'));
      }
    },
  });

  const mailArchive = useMutation({
    onError,
    async mutationFn() {
      await api.call('mailAccountExport', {});
      showToast('success', t('account.download.mailed'));
    },
  });

  const signOutEverywhere = useMutation({
    onError,
    mutationFn: () => session.signOut({everywhere: true}),
  });

  const deleteAccount = useMutation({
    onError,
    async mutationFn() {
      const farewell = t('account.delete.done');
      await api.call('deleteAccount', {});
      await session.forgetAccount();
      showToast('success', farewell);
    },
  });

  return {saveDetails, saveArchive, mailArchive, signOutEverywhere, deleteAccount};
}
