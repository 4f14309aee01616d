import { useState } from 'react';
import { useAppDispatch } from './hooks';
import { requestSync } from './syncThunks';

/** Pull-to-refresh for a screen that shows local data: it runs a sync cycle. */
export function useSyncRefresh(): { isRefreshing: boolean; onRefresh(): Promise<void> } {
  const dispatch = useAppDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    isRefreshing,
    async onRefresh() {
      setIsRefreshing(true);
      await dispatch(requestSync());
      setIsRefreshing(false);
    },
  };
}
