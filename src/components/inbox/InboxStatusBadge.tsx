import {awaitsReport, type ExpertSummary} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {FileStatusBadge} from '../file/FileStatusBadge';
import {Badge} from '../ui/Badge';
import {VisitAnswerBadge} from '../visits/VisitAnswerBadge';

/** The state of the visit while it is being arranged, otherwise the file's status. */
export function InboxStatusBadge({file}: {file: ExpertSummary}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {status, visitAt} = file;

  if (file.hasProposal) {
    return <Badge tone="info" icon="calendar-question" label={t('owner.flag.proposal')} />;
  }
  if (file.needsOtherTime && awaitsReport(status)) {
    return <VisitAnswerBadge answer="other_time" />;
  }
  if (status === 'appointment_confirmed' && visitAt) {
    const label = t('expert.inbox.visit', {day: format.date(visitAt, 'short')});
    return <Badge tone="success" icon="calendar-check" label={label} />;
  }
  return <FileStatusBadge status={status} hasVisit={false} />;
}
