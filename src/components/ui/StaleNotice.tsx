import {useTranslation} from 'react-i18next';
import {isUnreachable} from '../../hooks/useErrorText';
import {useIsOnline} from '../../hooks/useIsOnline';
import {Banner} from './Banner';

/** Whether `StaleNotice` renders anything. A list asks first, because even an empty header adds a gap. */
export function useIsStale({error}: {error: unknown}): boolean {
  return !useIsOnline() || Boolean(error);
}

/** Above content that may be out of date, because the phone is offline or a refresh failed. */
export function StaleNotice({
  query: {error, refetch},
}: {
  query: {error: unknown; refetch(): unknown};
}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <Banner tone="info" icon="cloud-off-outline" message={t('common.offlineCopy')} />;
  }
  return error ? (
    <Banner
      icon={isUnreachable(error) ? 'cloud-off-outline' : undefined}
      message={t('common.refreshFailed')}
      action={{label: t('common.retry'), onPress: refetch}}
    />
  ) : null;
}
