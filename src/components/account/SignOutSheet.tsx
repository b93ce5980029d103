import {useTranslation} from 'react-i18next';
import {useAccountActions} from '../../hooks/useAccountActions';
import {useSession} from '../../hooks/useSession';
import {useUnsentCount} from '../../hooks/useUnsentCount';
import {Banner} from '../ui/Banner';
import {Button} from '../ui/Button';
import {Sheet} from '../ui/Sheet';
import {Text} from '../ui/Text';

export function SignOutSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const {signOut} = useSession();
  const {signOutEverywhere} = useAccountActions();
  const unsent = useUnsentCount();
  return (
    <Sheet title={t('account.signOut.title')} onClose={onClose}>
      {unsent > 0 ? (
        <Banner
          icon="cloud-upload-outline"
          message={t('account.signOut.unsent', {count: unsent})}
        />
      ) : (
        <Text>{t('account.signOut.message')}</Text>
      )}
      <Button label={t('account.signOut.title')} onPress={signOut} />
      <Button
        variant="secondary"
        label={t('account.signOut.everywhere')}
        busy={signOutEverywhere.isPending}
        onPress={signOutEverywhere.mutate}
      />
      <Text variant="caption" className="-mt-1.5 text-center">
        {t('account.signOut.everywhereHint')}
      </Text>
    </Sheet>
  );
}
