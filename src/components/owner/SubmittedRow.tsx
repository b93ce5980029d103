import {awaitsReport, type OwnerSummary} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {useSending} from '../../hooks/useSending';
import {FileCard} from '../file/FileCard';
import {FileStatusBadge} from '../file/FileStatusBadge';
import {SendingBadge} from '../sending/SendingBadge';
import {Badge} from '../ui/Badge';

export function SubmittedRow({file, onPress}: {file: OwnerSummary; onPress(): void}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {id, status, property, coverMediaRef, documentsToSend} = file;
  const sending = useSending(id);
  const lacksDocuments = !sending && documentsToSend > 0 && awaitsReport(status);

  return (
    <FileCard
      cover={coverMediaRef ? {kind: 'thumbnail', fileId: id, mediaRef: coverMediaRef} : null}
      overline={file.fileNumber ?? t('terms.status.draft')}
      title={property?.addressLine ?? t('owner.yourFile')}
      subtitle={property ? format.town(property) : undefined}
      aside={format.timeOrDay(file.updatedAt)}
      onPress={onPress}
      badges={
        <>
          <FileStatusBadge status={status} hasVisit={file.visitAt !== null} />
          {file.hasProposal && (
            <Badge tone="navy" icon="calendar-question" label={t('owner.flag.proposal')} />
          )}
          {file.news.includes('message') && (
            <Badge tone="navy" icon="message-text-outline" label={t('owner.flag.message')} />
          )}
          {sending && <SendingBadge status={sending.status} />}
          {lacksDocuments && (
            <Badge
              icon="file-clock-outline"
              label={t('owner.flag.documents', {count: documentsToSend})}
            />
          )}
        </>
      }
    />
  );
}
