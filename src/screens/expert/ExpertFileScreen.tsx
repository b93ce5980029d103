import {isAllowed, type ExpertFile, type Property, type Report} from '@heemfolio/contract';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {PdfIntakeSheets} from '../../components/documents/PdfIntakeSheets';
import {ExpertFileContact} from '../../components/expert-file/ExpertFileContact';
import {ExpertFileDocuments} from '../../components/expert-file/ExpertFileDocuments';
import {ExpertFileHero, MIN_HERO_HEIGHT} from '../../components/expert-file/ExpertFileHero';
import {ExpertFileHistory} from '../../components/expert-file/ExpertFileHistory';
import {ExpertFileNextMove} from '../../components/expert-file/ExpertFileNextMove';
import {ExpertFileNotes} from '../../components/expert-file/ExpertFileNotes';
import {ExpertFileReport} from '../../components/expert-file/ExpertFileReport';
import {ExpertFileSummary} from '../../components/expert-file/ExpertFileSummary';
import {ExpertFileTopBar} from '../../components/expert-file/ExpertFileTopBar';
import {ExpertFileVisit} from '../../components/expert-file/ExpertFileVisit';
import {ExpertFileWarnings} from '../../components/expert-file/ExpertFileWarnings';
import {ExpertFileWithheld} from '../../components/expert-file/ExpertFileWithheld';
import {FileAbsent} from '../../components/file/FileAbsent';
import {FileFacts} from '../../components/file/FileFacts';
import {FileRooms} from '../../components/file/FileRooms';
import {OrientationSummary} from '../../components/orientation/OrientationSummary';
import {SendingCard} from '../../components/sending/SendingCard';
import {QueuedTextNotice} from '../../components/thread/QueuedTextNotice';
import {UnansweredMessage} from '../../components/thread/UnansweredMessage';
import {Card} from '../../components/ui/Card';
import {MenuSheet} from '../../components/ui/MenuSheet';
import {PullToRefresh} from '../../components/ui/PullToRefresh';
import {COLUMN, Screen} from '../../components/ui/Screen';
import {StaleNotice} from '../../components/ui/StaleNotice';
import {useDeskExport} from '../../hooks/useDeskExport';
import {useExpertActions} from '../../hooks/useExpertActions';
import {useExpertFile} from '../../hooks/useFile';
import {useMarkSeen} from '../../hooks/useMarkSeen';
import {usePdfIntake} from '../../hooks/usePdfIntake';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useQueue} from '../../hooks/useQueue';
import {useReachOut} from '../../hooks/useReachOut';
import {useSending} from '../../hooks/useSending';
import {useSession} from '../../hooks/useSession';
import type {RootNavigation, ScreenProps} from '../../navigation/types';

interface OpenFileProps {
  file: ExpertFile;
  property: Property;
  query: ReturnType<typeof useExpertFile>;
}

function OpenFile({file, property, query}: OpenFileProps) {
  const fileId = file.id;
  const {t} = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const {user} = useSession();
  const actions = useExpertActions(file);
  const refresh = usePullToRefresh(query.refetch);
  const reachOut = useReachOut();
  const exportToDesk = useDeskExport(fileId);
  const intake = usePdfIntake();
  const queue = useQueue();
  const isReportQueued = useSending(fileId) !== undefined;
  const [isPastHero, setPastHero] = useState(false);
  const [isMenuOpen, setMenuOpen] = useState(false);

  const lastMessage = file.messages.at(-1);

  const openThread = () => navigation.navigate('Thread', {fileId});
  const openNotes = () => navigation.navigate('PrivateNotes', {fileId});
  const openBooking = () => navigation.navigate('BookVisit', {fileId});
  const openReport = ({mediaRef}: Report) =>
    navigation.navigate('Pdf', {
      title: t('expert.report.title'),
      source: {kind: 'report', fileId, mediaRef},
    });
  const pickReport = () =>
    intake.start('pdf', {
      title: t('expert.report.title'),
      folder: queue.folderOf(fileId),
      onPdf: pdf => navigation.navigate('ReportPreview', {fileId, pdf}),
    });

  return (
    <Screen underStatusBar>
      <ExpertFileTopBar
        title={isPastHero ? property.addressLine : undefined}
        onBack={navigation.goBack}
        onMore={() => setMenuOpen(true)}
      />
      <ScrollView
        refreshControl={<PullToRefresh {...refresh} />}
        scrollEventThrottle={50}
        onScroll={event => setPastHero(event.nativeEvent.contentOffset.y > MIN_HERO_HEIGHT / 2)}>
        <ExpertFileHero file={file} />
        <View className={`${COLUMN} -mt-11 gap-3.5 pb-14`}>
          <ExpertFileSummary file={file} property={property} />
          <StaleNotice query={query} />
          <ExpertFileWarnings
            file={file}
            readerId={user?.id}
            onTakeOver={actions.takeOver}
            onOpenFile={id => navigation.navigate('ExpertFile', {fileId: id}, {pop: true})}
          />
          {lastMessage?.authorRole === 'owner' &&
            isAllowed('writeMessage', 'expert', file.status) && (
              <UnansweredMessage message={lastMessage} onOpen={openThread} />
            )}
          <QueuedTextNotice fileId={fileId} thread="messages" onOpen={openThread} />
          <QueuedTextNotice fileId={fileId} thread="notes" onOpen={openNotes} />
          <SendingCard fileId={fileId} />
          {file.report ? (
            <ExpertFileReport
              report={file.report}
              status={file.status}
              onOpen={openReport}
              onReplace={pickReport}
            />
          ) : (
            <ExpertFileVisit file={file} actions={actions} onBook={openBooking} />
          )}
          {file.contact && (
            <ExpertFileContact
              file={file}
              contact={file.contact}
              onReach={reachOut}
              onOpenThread={openThread}
            />
          )}
          <ExpertFileDocuments
            file={file}
            actions={actions}
            onOpen={documentId => navigation.navigate('DocumentReview', {fileId, documentId})}
          />
          <ExpertFileNotes noteCount={file.privateNotes.length} onOpen={openNotes} />
          <FileFacts file={file} />
          <Card title={t('file.orientation')}>
            <OrientationSummary orientations={file.orientations} position={property} />
          </Card>
          <FileRooms file={file} />
          <ExpertFileHistory file={file} />
        </View>
      </ScrollView>
      {!isReportQueued && (
        <ExpertFileNextMove
          file={file}
          actions={actions}
          onBook={openBooking}
          onPickReport={pickReport}
        />
      )}
      <PdfIntakeSheets intake={intake} />
      {isMenuOpen && (
        <MenuSheet
          title={t('expert.menu.title')}
          onClose={() => setMenuOpen(false)}
          entries={[
            {
              icon: 'folder-zip-outline',
              title: t('expert.menu.export'),
              subtitle: t('expert.menu.exportHint'),
              onPress: exportToDesk,
            },
            {
              icon: 'file-upload-outline',
              title: t(file.report ? 'expert.action.replaceReport' : 'expert.action.report'),
              disabled: !isAllowed('uploadReport', 'expert', file.status),
              onPress: pickReport,
            },
          ]}
        />
      )}
    </Screen>
  );
}

export function ExpertFileScreen({navigation, route}: ScreenProps<'ExpertFile'>) {
  const query = useExpertFile(route.params.fileId);
  const file = query.data;
  useMarkSeen(file);
  if (!file) {
    return <FileAbsent query={query} onBack={navigation.goBack} />;
  }
  return file.property ? (
    <OpenFile file={file} property={file.property} query={query} />
  ) : (
    <ExpertFileWithheld file={file} onBack={navigation.goBack} />
  );
}
