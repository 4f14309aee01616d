import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

// The setting is read asynchronously, so its last value is cached for a component's first render.
let isReducedMotionEnabled = false;

function subscribeToSetting(onChange: () => void): () => void {
  const storeSetting = (isEnabled: boolean): void => {
    isReducedMotionEnabled = isEnabled;
    onChange();
  };
  AccessibilityInfo.isReduceMotionEnabled().then(storeSetting);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', storeSetting);
  return () => subscription.remove();
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribeToSetting, () => isReducedMotionEnabled);
}
