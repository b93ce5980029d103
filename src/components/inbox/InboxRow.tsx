import type {ExpertSummary} from '@heemfolio/contract';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {DeadlineBadge} from '../expert-file/DeadlineBadge';
import {FileCard} from '../file/FileCard';
import {Badge} from '../ui/Badge';
import {InboxStatusBadge} from './InboxStatusBadge';

interface InboxRowProps {
  file: ExpertSummary;
  readerId: string | undefined;
  onOpen(fileId: string): void;
}

/** The `file` badge applies to unstarted files only, where it replaces the other kinds. */
function getVisibleNews({news, status}: ExpertSummary): ExpertSummary['news'] {
  const isNewFile = status === 'received' && news.includes('file');
  return isNewFile ? ['file'] : news.filter(kind => kind !== 'file');
}

export const InboxRow = memo(function InboxRow({file, readerId, onOpen}: InboxRowProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const {property, assignee, status, coverMediaRef} = file;
  const area = property?.floorArea ?? property?.landArea;
  const facts = property && [
    format.facts(property.locality, file.contactName),
    format.facts(
      t(`terms.propertyType.${property.type}`),
      area ? format.area(area) : null,
      file.reason && t(`terms.reason.${file.reason}`),
    ),
  ];

  return (
    <FileCard
      cover={coverMediaRef ? {kind: 'thumbnail', fileId: file.id, mediaRef: coverMediaRef} : null}
      overline={file.fileNumber ?? ''}
      title={property?.addressLine ?? t('expert.withheld')}
      subtitle={facts?.join('\n')}
      aside={format.timeOrDay(file.submittedAt ?? file.updatedAt)}
      onPress={() => onOpen(file.id)}
      badges={
        <>
          <InboxStatusBadge file={file} />
          {getVisibleNews(file).map(kind => (
            <Badge key={kind} tone="navy" label={t(`expert.news.${kind}`)} />
          ))}
          <DeadlineBadge deadline={file.deadline} status={status} />
          {assignee && assignee.id !== readerId && (
            <Badge icon="account-outline" label={assignee.name} />
          )}
        </>
      }
    />
  );
});
