import { useEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

export const ANIMATION_DURATION_MS = 200;

/** A value that eases to `target` whenever it changes, or jumps there if reduced motion is on. */
export function useAnimatedNumber(target: number, initialValue = target): Animated.Value {
  const [value] = useState(() => new Animated.Value(initialValue));
  const previousTarget = useRef(initialValue);
  const isReducedMotion = useReducedMotion();

  useEffect(() => {
    if (previousTarget.current === target) {
      return;
    }
    previousTarget.current = target;
    Animated.timing(value, {
      toValue: target,
      duration: isReducedMotion ? 0 : ANIMATION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      // The native driver cannot animate layout, such as a progress bar's width.
      useNativeDriver: false,
    }).start();
  }, [value, target, isReducedMotion]);

  return value;
}
