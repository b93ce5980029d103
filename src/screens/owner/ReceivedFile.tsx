import {isAllowed, type Report} from '@heemfolio/contract';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {FileAbsent} from '../../components/file/FileAbsent';
import {FileOverview} from '../../components/owner/FileOverview';
import {Header} from '../../components/ui/Header';
import {IconButton} from '../../components/ui/IconButton';
import {Screen, ScreenScroll} from '../../components/ui/Screen';
import {StaleNotice} from '../../components/ui/StaleNotice';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useOwnerFile} from '../../hooks/useFile';
import {useMarkSeen} from '../../hooks/useMarkSeen';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useAccount} from '../../hooks/useRuntime';
import type {ScreenProps} from '../../navigation/types';

export function ReceivedFile({route, navigation}: ScreenProps<'FileDetail'>) {
  const {t} = useTranslation();
  const {fileId} = route.params;
  const {data: file, error, refetch} = useOwnerFile(fileId);
  const {askForNotifications} = useAccount();
  const refresh = usePullToRefresh(refetch);
  useMarkSeen(file);
  useAnnouncement(file && t(`terms.status.${file.status}`));
  // The file may have been submitted from another phone, where the permission was requested.
  useEffect(askForNotifications, [askForNotifications]);

  if (!file) {
    return <FileAbsent query={{error, refetch}} onBack={navigation.goBack} />;
  }

  const hasThread = file.messages.length > 0 || isAllowed('writeMessage', 'owner', file.status);
  const openThread = () => navigation.navigate('Thread', {fileId});
  const openReport = ({mediaRef}: Report) =>
    navigation.navigate('Pdf', {
      title: t('sending.report'),
      source: {kind: 'report', fileId, mediaRef},
      saveAs: `${file.fileNumber}.pdf`,
    });

  return (
    <Screen>
      <Header
        overline={file.fileNumber ?? undefined}
        title={file.property?.addressLine ?? t('owner.yourFile')}
        onBack={navigation.goBack}
        actions={
          hasThread && (
            <IconButton
              icon="message-text-outline"
              label={t('file.messages.title')}
              onPress={openThread}
            />
          )
        }
      />
      <ScreenScroll refresh={refresh}>
        <StaleNotice query={{error, refetch}} />
        <FileOverview
          file={file}
          onOpenReport={openReport}
          onOpenSent={() => navigation.navigate('SentFile', {fileId})}
          onOpenThread={openThread}
        />
      </ScreenScroll>
    </Screen>
  );
}
