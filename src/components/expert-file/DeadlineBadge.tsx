import {awaitsReport, daysBetween, luxembourgDay, type Status} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {Badge} from '../ui/Badge';

const NEAR_DAYS = 14;

export function DeadlineBadge({deadline, status}: {deadline: string | null; status: Status}) {
  const {t} = useTranslation();
  const days =
    deadline && awaitsReport(status) ? daysBetween(luxembourgDay(Date.now()), deadline) : Infinity;
  if (days > NEAR_DAYS) {
    return null;
  }
  const reached = days === 0 ? t('expert.deadline.today') : t('expert.deadline.passed');
  return (
    <Badge tone="error" label={days > 0 ? t('expert.deadline.days', {count: days}) : reached} />
  );
}
