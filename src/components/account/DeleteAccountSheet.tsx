import {useTranslation} from 'react-i18next';
import {useAccountActions} from '../../hooks/useAccountActions';
import {ConfirmSheet} from '../ui/ConfirmSheet';

export function DeleteAccountSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const {deleteAccount} = useAccountActions();
  return (
    <ConfirmSheet
      destructive
      title={t('account.delete.question')}
      message={t('account.delete.message')}
      confirmLabel={t('account.delete.confirm')}
      busy={deleteAccount.isPending}
      onConfirm={deleteAccount.mutate}
      onClose={onClose}
    />
  );
}
