import type {Report} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {FileFallback} from '../../components/owner/FileFallback';
import {FileOverview} from '../../components/owner/FileOverview';
import {StaleBanner} from '../../components/owner/StaleBanner';
import {Header} from '../../components/ui/Header';
import {IconButton} from '../../components/ui/IconButton';
import {Screen, ScreenScroll} from '../../components/ui/Screen';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useOwnerFile} from '../../hooks/useFile';
import {useMarkSeen} from '../../hooks/useMarkSeen';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import type {ScreenProps} from '../../navigation/types';

export function ReceivedFile({route, navigation}: ScreenProps<'FileDetail'>) {
  const {t} = useTranslation();
  const {fileId} = route.params;
  const {data: file, error, refetch} = useOwnerFile(fileId);
  const refresh = usePullToRefresh(refetch);
  useMarkSeen(file);
  useAnnouncement(file && t(`terms.status.${file.status}`));

  const openThread = () => navigation.navigate('Thread', {fileId});
  const openReport = ({mediaRef}: Report) =>
    navigation.navigate('Pdf', {
      title: t('sending.report'),
      source: {kind: 'report', fileId, mediaRef},
      saveAs: `${file?.fileNumber}.pdf`,
    });

  return (
    <Screen>
      <Header
        overline={file?.fileNumber ?? undefined}
        title={file?.property?.addressLine ?? t('owner.yourFile')}
        onBack={navigation.goBack}
        actions={
          file && (
            <IconButton
              icon="message-text-outline"
              label={t('owner.thread.title')}
              onPress={openThread}
            />
          )
        }
      />
      <ScreenScroll refresh={refresh}>
        {file ? (
          <>
            <StaleBanner error={error} onRetry={refetch} />
            <FileOverview
              file={file}
              onOpenReport={openReport}
              onOpenSent={() => navigation.navigate('SentFile', {fileId})}
              onOpenThread={openThread}
            />
          </>
        ) : (
          <FileFallback error={error} onRetry={refetch} onLeave={navigation.popToTop} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
