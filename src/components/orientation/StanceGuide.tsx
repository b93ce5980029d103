import type {OrientationElement} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {colors} from '../../theme/tokens';
import {Text} from '../ui/Text';

const HOUSE = 'M0 14L8 8L29 25H24V56H0Z';
const STREET_SIGN = 'M15 56V28H7V16H26V28H18V56Z';

/** Someone with their back to the house, or to the street, points the phone away from it. */
export function StanceGuide({place}: {place: OrientationElement | 'land'}) {
  const {t} = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <View aria-hidden className="overflow-hidden rounded-row bg-teal-wash">
        <Svg width={92} height={64} viewBox="0 0 92 64">
          <Rect y={56} width={92} height={8} fill={colors.teal} fillOpacity={0.25} />
          <Path d={place === 'land' ? STREET_SIGN : HOUSE} fill={colors.navy} />
          {place !== 'land' && (
            <Rect x={8} y={30} width={9} height={11} rx={1.5} fill={colors['gold-light']} />
          )}
          <Circle cx={37} cy={18} r={5} fill={colors['teal-dark']} />
          <G fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path d="M36 29V39" stroke={colors['teal-dark']} strokeWidth={8} />
            <Path
              d="M34 40L33 55M38 40L39 55M37 29L43 35L51 33"
              stroke={colors['teal-dark']}
              strokeWidth={3.6}
            />
            <Path d="M49 30H58" stroke={colors['navy-deep']} strokeWidth={3} />
            <Path
              d="M64 30H67M72 30H84M79 25L84 30L79 35"
              stroke={colors['gold-dark']}
              strokeWidth={2.2}
            />
          </G>
        </Svg>
      </View>
      <View className="flex-1">
        <Text variant="strong">{t(`orientation.stand.${place}`)}</Text>
        <Text variant="caption">{t('orientation.point')}</Text>
      </View>
    </View>
  );
}
