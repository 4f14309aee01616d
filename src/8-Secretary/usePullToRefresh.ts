import { useAsyncTask } from '../components/useAsyncTask';
import type { ScrollOptions } from '../components/useScrollProps';

/** Shows the spinner for the user's own refresh only, not for one that a notification starts. */
export function usePullToRefresh(refetch: () => Promise<unknown>): ScrollOptions {
  const { isRunning, runTask } = useAsyncTask();
  return { isRefreshing: isRunning, onRefresh: () => runTask(refetch) };
}
