import {
  REJECTION_REASONS,
  isAllowed,
  type ExpertFile,
  type FileDocument,
} from '@heemfolio/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {OwnerRequestForm} from '../../components/expert-file/OwnerRequestForm';
import {FileAbsent} from '../../components/file/FileAbsent';
import {PdfPages} from '../../components/media/PdfPages';
import {Button} from '../../components/ui/Button';
import {EmptyState} from '../../components/ui/EmptyState';
import {Header} from '../../components/ui/Header';
import {Screen, StickyFooter} from '../../components/ui/Screen';
import {Sheet} from '../../components/ui/Sheet';
import {useDocumentName} from '../../hooks/useDocumentName';
import {useExpertActions} from '../../hooks/useExpertActions';
import {useExpertFile} from '../../hooks/useFile';
import type {ScreenProps} from '../../navigation/types';

interface VerdictFooterProps {
  file: ExpertFile;
  document: FileDocument;
  onDone(): void;
}

function VerdictFooter({file, document, onDone}: VerdictFooterProps) {
  const {t} = useTranslation();
  const {reviewDocument, isBusy} = useExpertActions(file);
  const [isRejecting, setRejecting] = useState(false);
  const isAccepted = document.verdict === 'accepted';
  return (
    <StickyFooter>
      <View className="flex-1 flex-row flex-wrap gap-3">
        <Button
          variant="dangerOutline"
          label={t('expert.documents.reject')}
          onPress={() => setRejecting(true)}
          className="grow"
        />
        <Button
          icon="check"
          label={t(isAccepted ? 'expert.documents.standing.accepted' : 'expert.documents.accept')}
          busy={isBusy}
          disabled={isAccepted}
          onPress={async () =>
            (await reviewDocument(document.id, {verdict: 'accepted'})) && onDone()
          }
          className="grow-[2]"
        />
      </View>
      {isRejecting && (
        <Sheet title={t('expert.documents.rejectTitle')} onClose={() => setRejecting(false)}>
          <OwnerRequestForm
            choiceLabel={t('expert.documents.why')}
            options={REJECTION_REASONS.map(value => ({
              value,
              label: t(`terms.rejection.${value}`),
            }))}
            busy={isBusy}
            onSend={async (reason, note) =>
              (await reviewDocument(document.id, {verdict: 'rejected', reason, note})) && onDone()
            }
          />
        </Sheet>
      )}
    </StickyFooter>
  );
}

export function DocumentReviewScreen({navigation, route}: ScreenProps<'DocumentReview'>) {
  const {fileId, documentId} = route.params;
  const {t} = useTranslation();
  const nameOf = useDocumentName();
  const query = useExpertFile(fileId);
  const file = query.data;
  if (!file) {
    return <FileAbsent query={query} onBack={navigation.goBack} />;
  }

  const document = file.documents.find(({id}) => id === documentId);
  return (
    <Screen>
      <Header
        overline={file.fileNumber ?? undefined}
        title={document ? nameOf(document) : t('expert.documents.title')}
        onBack={navigation.goBack}
      />
      {document?.mediaRef ? (
        <PdfPages source={{kind: 'document', fileId, mediaRef: document.mediaRef}} />
      ) : (
        <EmptyState
          icon="file-remove-outline"
          tone="neutral"
          title={t('expert.documents.goneTitle')}
          message={t('expert.documents.goneMessage')}
        />
      )}
      {document?.state === 'uploaded' && isAllowed('reviewDocument', 'expert', file.status) && (
        <VerdictFooter file={file} document={document} onDone={navigation.goBack} />
      )}
    </Screen>
  );
}
