import {useRef} from 'react';
import type {ScrollView, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

/** Scrolls `scrollRef` to `topMargin` above `targetRef`, which must be a direct child of its content. */
export function useScrollTarget(topMargin = 0) {
  const scrollRef = useRef<ScrollView>(null);
  const targetRef = useRef<View>(null);
  const animated = !useReducedMotion();
  return {
    scrollRef,
    targetRef,
    scrollToTarget: () =>
      targetRef.current?.measure((_x, y) =>
        scrollRef.current?.scrollTo({y: Math.max(0, y - topMargin), animated}),
      ),
  };
}
