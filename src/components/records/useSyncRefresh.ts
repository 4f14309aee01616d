import { useAppDispatch } from '../../state/hooks';
import { requestSync } from '../../state/syncThunks';
import { usePullToRefresh, type PullToRefresh } from '../usePullToRefresh';

/** Pull-to-refresh for a screen that shows local data: it runs a sync cycle. */
export function useSyncRefresh(): PullToRefresh {
  const dispatch = useAppDispatch();
  return usePullToRefresh(() => dispatch(requestSync()));
}
