import {dayOffOn, luxembourgDay, type Visit} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {visitHours} from '../../utils/visitTimes';
import {Text} from '../ui/Text';

/** What the expert already has on the day being booked. */
export function VisitsOfDay({day, visits}: {day: string; visits: Visit[]}) {
  const {t} = useTranslation();
  const format = useFormat();
  const dayOff = dayOffOn(day);
  const booked = visits.filter(visit => luxembourgDay(visit.startsAt) === day);
  return (
    <View className="gap-1.5 rounded-row bg-navy-wash px-4 py-3.5">
      <Text variant="overline" color="navy-light">
        {format.facts(format.day(day, 'weekday'), dayOff && t(`availability.dayOff.${dayOff}`))}
      </Text>
      {booked.length === 0 && <Text>{t('expert.booking.dayFree')}</Text>}
      {booked.map(visit => (
        <View key={visit.fileId} accessible className="flex-row flex-wrap gap-x-2">
          <Text variant="strong" className="min-w-[104px]">
            {visitHours(visit)}
          </Text>
          <Text className="shrink grow basis-[140px]">{`${visit.addressLine}, ${visit.locality}`}</Text>
        </View>
      ))}
    </View>
  );
}
