import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {colors} from '../../theme/tokens';
import {NavyPanel} from '../ui/NavyPanel';
import {Text} from '../ui/Text';

const STROKE = {fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round'} as const;

export function Welcome({withDrawing}: {withDrawing: boolean}) {
  const {t} = useTranslation();
  return (
    <NavyPanel className={withDrawing ? 'gap-2 p-6' : 'gap-1 p-5'}>
      {withDrawing && (
        <View aria-hidden className="mb-3 mt-2">
          <Svg width="100%" height={108} viewBox="0 0 300 108">
            <Path
              d="M10 104A158 158 0 0 1 290 104"
              stroke={colors.gold}
              strokeWidth={2}
              strokeDasharray="2 7"
              {...STROKE}
            />
            <Circle cx={222} cy={37} r={20} fill={colors['gold-light']} opacity={0.16} />
            <Circle cx={222} cy={37} r={11} fill={colors['gold-light']} />
            <Path
              d="M2 104H108V74L150 44L192 74V104H298M140 104V82H160V104"
              stroke={colors.white}
              strokeWidth={2.5}
              {...STROKE}
            />
          </Svg>
        </View>
      )}
      <Text role="heading" variant={withDrawing ? 'display' : 'title'} color="white">
        {t('auth.headline')}
      </Text>
      <Text color="sky">{t('auth.promise')}</Text>
    </NavyPanel>
  );
}
