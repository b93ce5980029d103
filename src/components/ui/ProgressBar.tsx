import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

interface ProgressBarProps {
  fraction: number;
  label: string;
  isOnNavy?: boolean;
}

export function ProgressBar({fraction, label, isOnNavy = false}: ProgressBarProps) {
  const percent = Math.round(fraction * 100);
  const filled = useAnimatedStyle(() => ({width: withTiming(`${percent}%` as const)}));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`h-1.5 overflow-hidden rounded-full ${isOnNavy ? 'bg-white/20' : 'bg-line'}`}>
      <Animated.View style={filled}>
        <View className="h-1.5 rounded-full bg-gold" />
      </Animated.View>
    </View>
  );
}
