import { useState } from 'react';
import { useAppSelector } from './hooks';
import { useGetMonthRecordsQuery } from './monthEndpoints';

/** True until the first sync has ended and the totals have been read again after it. */
export function useIsFirstSyncPending(): boolean {
  const hasSynced = useAppSelector(state => state.sync.lastSyncedAt !== null);
  const [isPending, setIsPending] = useState(!hasSynced);
  const { isFetching } = useGetMonthRecordsQuery(undefined, { skip: !isPending });
  if (isPending && hasSynced && !isFetching) {
    setIsPending(false);
  }
  return isPending;
}
