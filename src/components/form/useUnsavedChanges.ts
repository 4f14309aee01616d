import { usePreventRemove } from '@react-navigation/native';
import { createContext, useContext, useEffect } from 'react';

/** Receives 1 when a form gains unsaved changes, and -1 when it loses them or closes. */
export const UnsavedFormCountContext = createContext<(change: 1 | -1) => void>(() => {});

/** While `isDirty`, reports the form as unsaved and calls `onLeave` in place of leaving it. */
export function useUnsavedChanges(
  isDirty: boolean,
  onLeave: Parameters<typeof usePreventRemove>[1],
): void {
  const changeUnsavedFormCount = useContext(UnsavedFormCountContext);
  usePreventRemove(isDirty, onLeave);
  useEffect(() => {
    if (isDirty) {
      changeUnsavedFormCount(1);
      return () => changeUnsavedFormCount(-1);
    }
  }, [changeUnsavedFormCount, isDirty]);
}
