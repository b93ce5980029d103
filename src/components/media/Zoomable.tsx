import {useEffect, type ReactNode} from 'react';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const STEP_SCALE = 2.5;
const MOST_SCALE = 6;

interface ZoomableProps {
  width: number;
  height: number;
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
  children: ReactNode;
}

/** Pinch or double-tap to zoom, then drag. */
export function Zoomable({width, height, isZoomed, onZoomChange, children}: ZoomableProps) {
  const scale = useSharedValue(1);
  const shift = useSharedValue({x: 0, y: 0});

  useEffect(() => {
    if (isZoomed !== scale.get() > 1) {
      scale.set(withTiming(isZoomed ? STEP_SCALE : 1));
    }
  }, [isZoomed, scale]);

  function withinFrame(offset: number, side: number) {
    'worklet';
    const overhang = (side * (scale.value - 1)) / 2;
    return clamp(offset, -overhang, overhang);
  }

  const pinch = Gesture.Pinch()
    .onChange(({scaleChange}) => scale.set(clamp(scale.get() * scaleChange, 1, MOST_SCALE)))
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const drag = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({changeX, changeY}) =>
      shift.set({
        x: withinFrame(shift.get().x + changeX, width),
        y: withinFrame(shift.get().y + changeY, height),
      }),
    );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => scheduleOnRN(onZoomChange, !isZoomed));

  const zoom = useAnimatedStyle(() => ({
    transform: [
      {translateX: withinFrame(shift.value.x, width)},
      {translateY: withinFrame(shift.value.y, height)},
      {scale: scale.value},
    ],
  }));

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}
      touchAction={isZoomed ? 'none' : 'pan-x'}>
      <Animated.View style={{width, height, overflow: 'hidden'}}>
        <Animated.View style={[{width, height}, zoom]}>{children}</Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}
