import {useTranslation} from 'react-i18next';
import type {Sending} from '../../types/queue.types';
import {Badge, type BadgeProps} from '../ui/Badge';

const LOOKS: Record<Sending['status'], Omit<BadgeProps, 'label'>> = {
  waiting: {tone: 'waiting', icon: 'cloud-off-outline'},
  sending: {tone: 'info', icon: 'cloud-upload-outline'},
  failed: {tone: 'error', icon: 'alert-circle-outline'},
};

export function SendingBadge({status}: Pick<Sending, 'status'>) {
  const {t} = useTranslation();
  return <Badge {...LOOKS[status]} label={t(`sending.status.${status}`)} />;
}
