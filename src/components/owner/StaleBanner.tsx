import {useTranslation} from 'react-i18next';
import {isUnreachable, useErrorText} from '../../hooks/useErrorText';
import {useIsOnline} from '../../hooks/useIsOnline';
import {Banner} from '../ui/Banner';

/** Says so when the screen shows the phone's own copy, because the server gave no newer one. */
export function StaleBanner({error, onRetry}: {error: unknown; onRetry(): void}) {
  const {t} = useTranslation();
  const errorText = useErrorText();
  const isOnline = useIsOnline();
  const retry = {label: t('common.retry'), onPress: onRetry};

  if (!isOnline || isUnreachable(error)) {
    return (
      <Banner
        tone="info"
        icon="cloud-off-outline"
        message={t('owner.offline')}
        action={isOnline ? retry : undefined}
      />
    );
  }
  return error ? <Banner message={errorText(error)} action={retry} /> : null;
}
