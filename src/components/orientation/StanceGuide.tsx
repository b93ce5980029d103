import type {OrientationElement} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {colors} from '../../theme/tokens';
import {Text} from '../ui/Text';

const HOUSE_PATH = 'M0 14L8 8L28 25H23V56H0Z';
const STREET_SIGN_PATH = 'M14 56V28H6V16H25V28H17V56Z';
const LIMBS_PATH = 'M32 40L31 55M36 40L37 55M35 29L41 37L50 35';
const NEEDLE_PATH = 'M54 20L57.5 31L54 28.5L50.5 31Z';
const ARROW_PATH = 'M67 31H76V25L87 35L76 45V39H67Z';

/** A person with their back to the house, or to the street, holds the phone in front of them. */
export function StanceGuide({place}: {place: OrientationElement | 'land'}) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View className={isLargeText ? 'items-start gap-3' : 'flex-row items-center gap-3'}>
      <View aria-hidden className="overflow-hidden rounded-row bg-teal-wash">
        <Svg width={92} height={64} viewBox="0 0 92 64">
          <Rect y={56} width={92} height={8} fill={colors.teal} fillOpacity={0.25} />
          <Path d={place === 'land' ? STREET_SIGN_PATH : HOUSE_PATH} fill={colors.navy} />
          {place !== 'land' && (
            <Rect x={7} y={30} width={9} height={11} rx={1.5} fill={colors['gold-light']} />
          )}
          <Circle cx={35} cy={18} r={5} fill={colors['teal-dark']} />
          <G fill="none" stroke={colors['teal-dark']} strokeLinecap="round" strokeLinejoin="round">
            <Path d="M34 29V39" strokeWidth={8} />
            <Path d={LIMBS_PATH} strokeWidth={3.6} />
          </G>
          <G transform="rotate(20 54 26)">
            <Rect x={47} y={14} width={14} height={24} rx={3} fill={colors.navy} />
            <Rect x={48.5} y={16.5} width={11} height={18} rx={1} fill={colors.white} />
            <Path d={NEEDLE_PATH} fill={colors.gold} />
          </G>
          <Path d={ARROW_PATH} fill={colors['gold-dark']} />
        </Svg>
      </View>
      <View className="max-w-full shrink">
        <Text variant="strong">{t(`orientation.stand.${place}`)}</Text>
        <Text variant="caption">{t('orientation.point')}</Text>
      </View>
    </View>
  );
}
