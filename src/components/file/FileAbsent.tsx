import {Refusal} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../ui/EmptyState';
import {ErrorState} from '../ui/ErrorState';
import {Header} from '../ui/Header';
import {Screen, ScreenScroll} from '../ui/Screen';
import {Skeleton} from '../ui/Skeleton';

interface FileAbsentProps {
  query: {error: unknown; refetch(): unknown};
  onBack(): void;
}

function Cause({query: {error, refetch}, onBack}: FileAbsentProps) {
  const {t} = useTranslation();
  if (error instanceof Refusal && error.code === 'not_found') {
    return (
      <EmptyState
        icon="folder-remove-outline"
        tone="neutral"
        title={t('file.goneTitle')}
        message={t('file.goneMessage')}
        action={{label: t('common.close'), onPress: onBack}}
      />
    );
  }
  return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />;
}

/** The whole screen while a file is loading, out of reach or erased. */
export function FileAbsent(props: FileAbsentProps) {
  const {t} = useTranslation();
  return (
    <Screen>
      <Header title={t('file.title')} onBack={props.onBack} />
      <ScreenScroll>
        <Cause {...props} />
      </ScreenScroll>
    </Screen>
  );
}
