import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {isUnreachable, useErrorText} from '../../hooks/useErrorText';
import {EmptyState} from './EmptyState';

export function ErrorState({error, onRetry}: {error: unknown; onRetry(): void}) {
  const {t} = useTranslation();
  const message = useErrorText()(error);
  const isOffline = isUnreachable(error);
  useAnnouncement(message);
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'neutral' : 'warning'}
      title={t(isOffline ? 'common.noConnection' : 'common.somethingWrong')}
      message={message}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
}
