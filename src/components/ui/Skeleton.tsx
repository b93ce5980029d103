import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_MS = 700;

/** Row-shaped cards that stand in for content while it loads. */
export function Skeleton({rows = 4}: {rows?: number}) {
  const {t} = useTranslation();
  const opacity = useSharedValue(0.9);
  const pulse = useAnimatedStyle(() => ({opacity: opacity.value}));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, {duration: PULSE_MS}), -1, true));
  }, [opacity]);

  return (
    <Animated.View style={pulse}>
      <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3.5">
        {Array.from({length: rows}, (_, row) => (
          <View
            key={row}
            className="flex-row items-center gap-3 rounded-row border border-panel bg-white p-3.5">
            <View className="h-[68px] w-[68px] rounded-thumb bg-field" />
            <View className="flex-1 gap-2.5">
              <View className="h-3 w-2/5 rounded-md bg-field" />
              <View className="h-4 w-4/5 rounded-md bg-field" />
              <View className="h-3 w-3/5 rounded-md bg-field" />
            </View>
          </View>
        ))}
      </View>
    </Animated.View>
  );
}
