import { useAsyncTask } from './useAsyncTask';

export interface PullToRefresh {
  isRefreshing: boolean;
  onRefresh(): Promise<void>;
}

/** Shows the spinner for the user's own refresh only, not for one that a notification starts. */
export function usePullToRefresh(refresh: () => Promise<unknown>): PullToRefresh {
  const { isRunning, runTask } = useAsyncTask();
  return { isRefreshing: isRunning, onRefresh: () => runTask(refresh) };
}
