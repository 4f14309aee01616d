import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

// The system answers asynchronously, so the last answer is kept for a component's first render.
let isReducedMotionEnabled = false;

function subscribe(onChange: () => void): () => void {
  const storeSetting = (isEnabled: boolean): void => {
    isReducedMotionEnabled = isEnabled;
    onChange();
  };
  AccessibilityInfo.isReduceMotionEnabled().then(storeSetting);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', storeSetting);
  return () => subscription.remove();
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribe, () => isReducedMotionEnabled);
}
