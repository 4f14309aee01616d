import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { Emitter } from '../platform/Emitter';

const changes = new Emitter();
let clearance = 0;

function changeClearance(difference: number): void {
  clearance += difference;
  changes.notifyListeners();
}

function subscribeToClearance(onChange: () => void): () => void {
  return changes.addListener(onChange);
}

/** Raises toasts by `height` while the calling component's screen is focused. */
export function useRaisedToasts(height: number): void {
  useFocusEffect(
    useCallback(() => {
      changeClearance(height);
      return () => changeClearance(-height);
    }, [height]),
  );
}

export function useToastClearance(): number {
  return useSyncExternalStore(subscribeToClearance, () => clearance);
}
