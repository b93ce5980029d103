import {useTranslation} from 'react-i18next';
import {useAccountActions} from '../../hooks/useAccountActions';
import {Banner} from '../ui/Banner';
import {Button} from '../ui/Button';
import {Sheet} from '../ui/Sheet';
import {Text} from '../ui/Text';

export function DownloadSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const {saveArchive, mailArchive} = useAccountActions();
  const saveOnDevice = () =>
    saveArchive.mutate(undefined, {onSuccess: outcome => outcome !== 'too_large' && onClose()});
  return (
    <Sheet title={t('account.download.title')} onClose={onClose}>
      <Text>{t('account.download.explanation')}</Text>
      {saveArchive.data === 'too_large' ? (
        <Banner message={t('account.download.tooLarge')} />
      ) : (
        <Button
          icon="tray-arrow-down"
          label={t('account.download.save')}
          busy={saveArchive.isPending}
          onPress={saveOnDevice}
        />
      )}
      <Button
        variant="secondary"
        icon="email-outline"
        label={t('account.download.mail')}
        busy={mailArchive.isPending}
        onPress={() => mailArchive.mutate(undefined, {onSuccess: onClose})}
      />
      <Text variant="caption" className="-mt-1.5 text-center">
        {t('account.download.mailHint')}
      </Text>
    </Sheet>
  );
}
