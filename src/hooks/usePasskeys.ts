import {useMutation, useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {registerPasskey} from '../services/passkey.service';
import {showToast} from '../utils/showToast';
import {useDevice} from './useDevice';
import {useErrorToast} from './useErrorToast';
import {useAccount} from './useRuntime';

const OFFER_ANSWERED = 'passkeyOfferAnswered';

export function usePasskeys() {
  const {t} = useTranslation();
  const {api, own, queries} = useAccount();
  const {passkeys} = useDevice();
  const onError = useErrorToast();
  const isSupported = passkeys.isSupported();

  const list = useQuery(
    {queryKey: ['passkeys'], queryFn: async () => (await api.call('listPasskeys', {})).items},
    queries,
  );
  const offerAnswered = useQuery(
    {
      queryKey: [OFFER_ANSWERED],
      queryFn: async () => (await own.records.read(OFFER_ANSWERED, z.boolean())) ?? false,
    },
    queries,
  );
  const {mutate: closeOffer} = useMutation({
    onMutate: () => queries.setQueryData([OFFER_ANSWERED], true),
    mutationFn: () => own.records.write(OFFER_ANSWERED, true),
  });

  const add = useMutation({
    mutationFn: () => registerPasskey(api, passkeys),
    onError,
    async onSuccess(outcome) {
      if (outcome === 'done') {
        closeOffer();
        showToast('success', t('account.passkeys.added'));
        await list.refetch();
      } else if (outcome !== 'cancelled') {
        showToast('error', t('account.passkeys.failed'));
      }
    },
  });
  const remove = useMutation({
    mutationFn: (id: string) => api.call('removePasskey', {params: {id}}),
    onError,
    onSuccess: () => list.refetch(),
  });

  const isOfferDue = isSupported && offerAnswered.data === false && list.data?.length === 0;
  return {isSupported, list, add, remove, isOfferDue, closeOffer};
}
