import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {useDevice} from '../../hooks/useDevice';
import {useMediaFile} from '../../hooks/useMediaFile';
import {colors} from '../../theme/tokens';
import type {MediaSource} from '../../types/media.types';
import {Badge} from '../ui/Badge';
import {EmptyState} from '../ui/EmptyState';
import {ErrorState} from '../ui/ErrorState';
import {ScreenScroll} from '../ui/Screen';

function Spinner() {
  const {t} = useTranslation();
  return (
    <View className="pointer-events-none absolute inset-0 justify-center">
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.navy} />
    </View>
  );
}

function LocalPdfPages({uri}: {uri: string}) {
  const {t} = useTranslation();
  const {PdfView} = useDevice();
  const [place, setPlace] = useState<{page: number; total: number}>();
  const [isUnreadable, setUnreadable] = useState(false);
  if (isUnreadable) {
    return (
      <EmptyState
        icon="file-alert-outline"
        tone="warning"
        title={t('common.somethingWrong')}
        message={t('file.pdfUnreadable')}
      />
    );
  }
  return (
    <>
      <PdfView
        uri={uri}
        onPage={(page, total) => setPlace({page, total})}
        onError={() => setUnreadable(true)}
      />
      {place ? (
        <View className="pointer-events-none absolute right-gutter top-gutter">
          <Badge tone="info" label={t('file.pageOf', place)} />
        </View>
      ) : (
        <Spinner />
      )}
    </>
  );
}

/** Fills the rest of the screen with a PDF, fetching it first if need be. */
export function PdfPages({source}: {source: MediaSource}) {
  const {data, error, refetch} = useMediaFile(source);
  if (error) {
    return (
      <ScreenScroll>
        <ErrorState error={error} onRetry={refetch} />
      </ScreenScroll>
    );
  }
  return (
    <View className="flex-1 bg-field">
      {data ? <LocalPdfPages key={data.uri} uri={data.uri} /> : <Spinner />}
    </View>
  );
}
