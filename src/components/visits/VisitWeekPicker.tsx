import {LIMITS, addDays, luxembourgDay, weekdayOf} from '@heemfolio/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useFormat} from '../../hooks/useFormat';
import {Card} from '../ui/Card';
import {ChipChoice} from '../ui/ChipChoice';
import {IconButton} from '../ui/IconButton';
import {Text} from '../ui/Text';

const WEEK = [0, 1, 2, 3, 4, 5, 6];

export function VisitWeekPicker({day, onChange}: {day: string; onChange(day: string): void}) {
  const {t} = useTranslation();
  const format = useFormat();
  const [monday, setMonday] = useState(addDays(day, 1 - weekdayOf(day)));
  const sunday = addDays(monday, WEEK.length - 1);
  const today = luxembourgDay(Date.now());
  const lastDay = addDays(today, LIMITS.visitDaysAhead);
  const days = WEEK.map(offset => addDays(monday, offset)).filter(
    each => each >= today && each <= lastDay,
  );
  const weekLabel = `${format.day(monday, 'short')} – ${format.day(sunday, 'short')}`;
  useAnnouncement(weekLabel);

  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="chevron-left"
          label={t('expert.booking.earlierWeek')}
          disabled={monday <= today}
          onPress={() => setMonday(addDays(monday, -WEEK.length))}
        />
        <Text variant="strong" className="flex-1 text-center">
          {weekLabel}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('expert.booking.laterWeek')}
          disabled={sunday >= lastDay}
          onPress={() => setMonday(addDays(monday, WEEK.length))}
        />
      </View>
      <ChipChoice
        hideLabel
        label={t('expert.booking.day')}
        options={days.map(value => ({value, label: format.day(value, 'weekdayOnly')}))}
        value={day}
        onChange={onChange}
      />
    </Card>
  );
}
