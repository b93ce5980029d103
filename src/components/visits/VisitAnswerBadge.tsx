import type {VisitAnswer} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {Badge} from '../ui/Badge';

const LOOKS = {
  accepted: {tone: 'success', icon: 'check'},
  other_time: {tone: 'waiting', icon: 'calendar-alert'},
  none: {tone: 'neutral', icon: 'clock-outline'},
} as const;

export function VisitAnswerBadge({answer}: {answer: VisitAnswer | null}) {
  const {t} = useTranslation();
  return <Badge {...LOOKS[answer ?? 'none']} label={t(`expert.answer.${answer ?? 'none'}`)} />;
}
