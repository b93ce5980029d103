import {useTranslation} from 'react-i18next';
import {FileAbsent} from '../../components/file/FileAbsent';
import {FileFacts} from '../../components/file/FileFacts';
import {FileRooms} from '../../components/file/FileRooms';
import {OrientationSummary} from '../../components/orientation/OrientationSummary';
import {SentContact} from '../../components/owner/SentContact';
import {SentDocuments} from '../../components/owner/SentDocuments';
import {Card} from '../../components/ui/Card';
import {Header} from '../../components/ui/Header';
import {Screen, ScreenScroll} from '../../components/ui/Screen';
import {useOwnerFile} from '../../hooks/useFile';
import type {ScreenProps} from '../../navigation/types';

export function SentFileScreen({route, navigation}: ScreenProps<'SentFile'>) {
  const {t} = useTranslation();
  const {fileId} = route.params;
  const {data: file, error, refetch} = useOwnerFile(fileId);
  if (!file) {
    return <FileAbsent query={{error, refetch}} onBack={navigation.popToTop} />;
  }

  return (
    <Screen>
      <Header
        overline={file.fileNumber ?? undefined}
        title={t('owner.sent.title')}
        onBack={navigation.goBack}
      />
      <ScreenScroll>
        <SentDocuments
          documents={file.documents}
          onOpen={(mediaRef, title) =>
            navigation.navigate('Pdf', {title, source: {kind: 'document', fileId, mediaRef}})
          }
        />
        <FileRooms file={file} />
        <FileFacts file={file} />
        {file.property && file.orientations.length > 0 && (
          <Card title={t('file.orientation')}>
            <OrientationSummary orientations={file.orientations} position={file.property} />
          </Card>
        )}
        {file.contact && <SentContact contact={file.contact} slots={file.slots} />}
      </ScreenScroll>
    </Screen>
  );
}
