import {CARDINALS, headingOf, type Coordinates} from '@heemfolio/contract';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, type SharedValue} from 'react-native-reanimated';
import {useNow} from '../../hooks/useNow';
import {Text} from '../ui/Text';
import {pinnedAt, pointAt} from './roseGeometry';
import {SunDial} from './SunDial';

const LETTER_RADIUS = 106;
const LETTER_BOX = 36;

interface RoseProps {
  position: Coordinates;
  /** The bearing that is at the top; north when left out. */
  angle?: SharedValue<number>;
  /** Drawn on top, and never turned. */
  children?: ReactNode;
}

export function Rose({position, angle, children}: RoseProps) {
  const {t} = useTranslation();
  const now = useNow();
  const turned = useAnimatedStyle(() => ({transform: [{rotate: `${-(angle?.get() ?? 0)}deg`}]}));
  const upright = useAnimatedStyle(() => ({transform: [{rotate: `${angle?.get() ?? 0}deg`}]}));

  return (
    <View className="w-full max-w-[280px] self-center">
      <View className="aspect-square w-full">
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, turned]}>
          <SunDial position={position} now={now} />
          {CARDINALS.map(cardinal => (
            <Animated.View
              key={cardinal}
              style={[pinnedAt(pointAt(headingOf(cardinal), LETTER_RADIUS), LETTER_BOX), upright]}>
              <Text
                allowFontScaling={false}
                variant={cardinal.length === 1 ? 'label' : 'badge'}
                color={cardinal === 'N' ? 'gold-light' : 'white'}>
                {t(`terms.cardinalLetter.${cardinal}`)}
              </Text>
            </Animated.View>
          ))}
        </Animated.View>
        {children}
      </View>
    </View>
  );
}
