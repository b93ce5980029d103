import {
  awaitsReport,
  isAllowed,
  type FileAction,
  type OwnerFile,
  type Report,
} from '@heemfolio/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDocumentName} from '../../hooks/useDocumentName';
import {useFormat} from '../../hooks/useFormat';
import {useLateDocuments} from '../../hooks/useLateDocuments';
import {useNow} from '../../hooks/useNow';
import {documentIcons} from '../../theme/icons';
import {photosOf} from '../../utils/filePhotos';
import {openSlots} from '../../utils/slotCalendar';
import {PdfIntakeSheets} from '../documents/PdfIntakeSheets';
import {SendingCard} from '../sending/SendingCard';
import {QueuedTextNotice} from '../thread/QueuedTextNotice';
import {UnansweredMessage} from '../thread/UnansweredMessage';
import {Banner} from '../ui/Banner';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {Divided} from '../ui/Divided';
import {LeadPanel, PANEL_ACTION} from '../ui/LeadPanel';
import {ListRow} from '../ui/ListRow';
import {MenuSheet} from '../ui/MenuSheet';
import {Erasure} from './Erasure';
import {MissingDocuments} from './MissingDocuments';
import {NewSlotsSheet} from './NewSlotsSheet';
import {PlanningPanels} from './PlanningPanels';
import {Timeline} from './Timeline';

interface FileOverviewProps {
  file: OwnerFile;
  onOpenReport(report: Report): void;
  onOpenSent(): void;
  onOpenThread(): void;
}

/** A received file for its owner, what is due first. */
export function FileOverview({file, onOpenReport, onOpenSent, onOpenThread}: FileOverviewProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const documentName = useDocumentName();
  const now = useNow();
  const late = useLateDocuments(file);
  const [sheet, setSheet] = useState<'slots' | 'document' | null>(null);

  const {status, report, eraseAt} = file;
  const may = (action: FileAction) => isAllowed(action, 'owner', status);
  const lastMessage = file.messages.at(-1);
  const hasDocumentRequest = file.documents.some(({state}) => state === 'requested');
  const timeline = <Timeline file={file} now={now} />;
  const slotCount = openSlots(file.slots, now).length;

  return (
    <>
      {status === 'deletion_requested' && eraseAt && (
        <LeadPanel
          overline={t('owner.deletion.overline')}
          title={t('owner.deletion.pending')}
          message={t('owner.deletion.when', {date: format.date(eraseAt, 'withYear')})}
        />
      )}
      {report && (
        <LeadPanel
          overline={t('sending.report')}
          title={t('owner.report.title')}
          message={format.facts(
            format.date(report.uploadedAt, 'withYear'),
            'PDF',
            format.bytes(report.sizeBytes),
          )}
          actions={
            <Button
              {...PANEL_ACTION}
              variant="accent"
              icon="file-eye-outline"
              label={t('owner.report.view')}
              onPress={() => onOpenReport(report)}
            />
          }
        />
      )}
      {may('changeSlots') && (
        <PlanningPanels file={file} now={now} onChooseSlots={() => setSheet('slots')} />
      )}
      {may('writeMessage') && lastMessage?.authorRole === 'expert' && (
        <UnansweredMessage message={lastMessage} onOpen={onOpenThread} />
      )}
      <QueuedTextNotice fileId={file.id} thread="messages" onOpen={onOpenThread} />
      {!hasDocumentRequest && timeline}
      {late.newlyUploaded.length > 0 && (
        <Banner
          tone="success"
          message={t('owner.documents.uploaded', {
            names: [...new Set(late.newlyUploaded.map(documentName))].join(', '),
          })}
        />
      )}
      <SendingCard fileId={file.id} />
      {awaitsReport(status) && late.missing.length > 0 && (
        <MissingDocuments
          documents={late.missing}
          onAdd={document => late.add(document, document.id)}
        />
      )}
      {hasDocumentRequest && timeline}
      <Card rows>
        <Divided>
          <ListRow
            icon="folder-open-outline"
            title={t('owner.sent.title')}
            subtitle={format.facts(
              t('terms.documents', {
                count: file.documents.filter(({state}) => state === 'uploaded').length,
              }),
              t('terms.photos', {count: photosOf(file).length}),
            )}
            onPress={onOpenSent}
          />
          {may('writeMessage') && (
            <ListRow
              icon="message-text-outline"
              title={t('owner.writeToExpert')}
              onPress={onOpenThread}
            />
          )}
          {may('addDocument') && (
            <ListRow
              icon="file-plus-outline"
              title={t('owner.documents.addAnother')}
              onPress={() => setSheet('document')}
            />
          )}
          {may('changeSlots') && !file.appointment && slotCount > 0 && (
            <ListRow
              icon="calendar-edit"
              title={t('owner.slots.title')}
              subtitle={t('owner.slots.count', {count: slotCount})}
              onPress={() => setSheet('slots')}
            />
          )}
        </Divided>
      </Card>
      {may('requestDeletion') && <Erasure file={file} />}

      <PdfIntakeSheets intake={late.intake} />
      {sheet === 'slots' && <NewSlotsSheet file={file} onClose={() => setSheet(null)} />}
      {sheet === 'document' && (
        <MenuSheet
          title={t('owner.documents.which')}
          entries={late.kinds.map(kind => ({
            icon: documentIcons[kind.docType],
            title: documentName(kind),
            onPress: () => late.add(kind),
          }))}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
