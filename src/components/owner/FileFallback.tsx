import {Refusal} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../ui/EmptyState';
import {ErrorState} from '../ui/ErrorState';
import {Skeleton} from '../ui/Skeleton';

interface FileFallbackProps {
  error: unknown;
  onRetry(): void;
  onLeave(): void;
}

/** Stands in for a file that is loading, out of reach or erased. */
export function FileFallback({error, onRetry, onLeave}: FileFallbackProps) {
  const {t} = useTranslation();
  if (error instanceof Refusal && error.code === 'not_found') {
    return (
      <EmptyState
        icon="folder-remove-outline"
        tone="neutral"
        title={t('owner.gone.title')}
        message={t('owner.gone.message')}
        action={{label: t('common.tab.myFiles'), onPress: onLeave}}
      />
    );
  }
  return error ? <ErrorState error={error} onRetry={onRetry} /> : <Skeleton />;
}
