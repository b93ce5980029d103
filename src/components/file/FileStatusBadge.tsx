import type {Status} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {Badge, type BadgeProps} from '../ui/Badge';

const LOOKS: Record<Status, Omit<BadgeProps, 'label'>> = {
  draft: {tone: 'neutral', icon: 'pencil-outline'},
  received: {tone: 'info', icon: 'inbox-arrow-down'},
  in_progress: {tone: 'waiting', icon: 'progress-clock'},
  appointment_confirmed: {tone: 'success', icon: 'calendar-check'},
  report_ready: {tone: 'gold', icon: 'file-check-outline'},
  closed: {tone: 'neutral', icon: 'archive-outline'},
  deletion_requested: {tone: 'error', icon: 'delete-clock-outline'},
};

export function FileStatusBadge({status, hasVisit}: {status: Status; hasVisit: boolean}) {
  const {t} = useTranslation();
  if (status === 'appointment_confirmed' && !hasVisit) {
    return <Badge tone="warning" icon="calendar-alert" label={t('terms.newTimeNeeded')} />;
  }
  return <Badge {...LOOKS[status]} label={t(`terms.status.${status}`)} />;
}
