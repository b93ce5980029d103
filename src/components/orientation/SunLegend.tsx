import {luxembourgDay, luxembourgTime, sunPath, type Coordinates} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useNow} from '../../hooks/useNow';
import type {IconName} from '../../theme/icons';
import type {ColorName} from '../../theme/tokens';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';

function Entry({icon, color = 'sky', text}: {icon: IconName; color?: ColorName; text: string}) {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon name={icon} size={16} color={color} />
      <Text variant="caption" color="sky" className="shrink">
        {text}
      </Text>
    </View>
  );
}

export function SunLegend({position}: {position: Coordinates}) {
  const {t} = useTranslation();
  const {sunrise, sunset} = sunPath(luxembourgDay(useNow()), position);
  const times = {sunrise: luxembourgTime(sunrise), sunset: luxembourgTime(sunset)};
  return (
    <View className="flex-row flex-wrap justify-center gap-x-4 gap-y-1">
      <Entry icon="white-balance-sunny" color="gold-light" text={t('orientation.today', times)} />
      <Entry icon="dots-horizontal" text={t('orientation.solstices')} />
    </View>
  );
}
