import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { TRANSITION_MS } from '@theme/metrics';
import { useIsMotionReduced } from './useIsMotionReduced';

/** Animates from 0 to 1 on mount; under reduced motion it starts at 1. */
export function useEntranceProgress(): Animated.Value {
  const isMotionReduced = useIsMotionReduced();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));
  useEffect(() => {
    Animated.timing(progress, {
      toValue: 1,
      duration: TRANSITION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
    return () => progress.stopAnimation();
  }, [progress]);
  return progress;
}
