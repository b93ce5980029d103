import {luxembourgDay, solsticesOf, sunHours, type Coordinates} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';

const PERIODS = ['today', 'june', 'december'] as const;

/** The hours of sun that a side facing `headingDeg` can get, today and at both solstices. */
export function SunHours({headingDeg, position}: {headingDeg: number; position: Coordinates}) {
  const {t} = useTranslation();
  const format = useFormat();
  const today = luxembourgDay(useNow());
  const {june, december} = solsticesOf(today);
  const formatHours = (day: string) => format.number(sunHours(headingDeg, day, position));
  const hours = {
    today: formatHours(today),
    june: formatHours(june),
    december: formatHours(december),
  };

  return (
    <View
      accessible
      role="img"
      aria-label={t('orientation.sunHours', hours)}
      className="mb-3 flex-row items-center gap-2.5 rounded-thumb bg-gold-wash px-3 py-2">
      <Icon name="white-balance-sunny" size={20} color="gold-dark" />
      <View className="flex-1 flex-row flex-wrap gap-x-2 gap-y-1">
        {PERIODS.map(period => (
          <View key={period} className="grow">
            <Text variant="label" color="navy-deep">
              {t('dates.hours', {hours: hours[period]})}
            </Text>
            <Text variant="caption">{t(`orientation.period.${period}`)}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
