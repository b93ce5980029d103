import type {Slot} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {FactList} from './FactList';

/** One row for each date in `slots`. */
export function SlotList({slots}: {slots: Slot[]}) {
  const {t} = useTranslation();
  const format = useFormat();
  const dates = [...new Set(slots.map(slot => slot.date))];
  const formatHalves = (date: string) =>
    format.facts(
      ...slots.filter(slot => slot.date === date).map(slot => t(`terms.half.${slot.half}`)),
    );
  return (
    <FactList facts={dates.map(date => [format.day(date, 'weekdayShort'), formatHalves(date)])} />
  );
}
