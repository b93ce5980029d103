import type {CallInput} from '@heemfolio/contract';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {saveAccountArchive} from '../services/accountArchive';
import {showToast} from '../utils/showToast';
import {useDevice} from './useDevice';
import {useErrorToast} from './useErrorToast';
import {useAccount} from './useRuntime';
import {useSession} from './useSession';

/** Each action says in a toast how it ended. */
export function useAccountActions() {
  const {t} = useTranslation();
  const {api, cache, lists, queries} = useAccount();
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
      const ownFiles =
        session.user?.role === 'owner' ? await queries.fetchQuery(lists.ownerFiles) : [];
      const outcome = await saveAccountArchive(
        {api, files, filePicker, directory: cache.folder},
        ownFiles.map(({id}) => id),
      );
      if (outcome === 'saved') {
        showToast('success', t('account.download.saved'));
      }
      return outcome;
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
      await session.deleteAccount();
      showToast('success', farewell);
    },
  });

  return {saveDetails, saveArchive, mailArchive, signOutEverywhere, deleteAccount};
}
