import {LIMITS, addDays, luxembourgDay} from '@heemfolio/contract';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {listWeeks} from '../../utils/slotCalendar';
import {ChipChoice} from '../ui/ChipChoice';
import {WeekPager} from '../ui/WeekPager';

export function VisitWeekPicker({day, onChange}: {day: string; onChange(day: string): void}) {
  const {t} = useTranslation();
  const format = useFormat();
  const today = luxembourgDay(Date.now());
  const weeks = useMemo(() => listWeeks(today, addDays(today, LIMITS.visitDaysAhead)), [today]);
  const [weekIndex, setWeekIndex] = useState(() =>
    Math.max(
      0,
      weeks.findIndex(days => days.includes(day)),
    ),
  );
  const days = weeks[weekIndex] ?? [];

  return (
    <View className="gap-2">
      <WeekPager weeks={weeks} index={weekIndex} onIndexChange={setWeekIndex} />
      <ChipChoice
        hideLabel
        label={t('expert.booking.day')}
        columnCount={4}
        options={days.map(value => ({value, label: format.day(value, 'weekdayOnly')}))}
        value={day}
        onChange={onChange}
      />
    </View>
  );
}
