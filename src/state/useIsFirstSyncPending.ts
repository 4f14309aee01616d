import { QueryStatus } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useAppSelector } from './hooks';
import { monthEndpoints } from './monthEndpoints';
import type { RootState } from './store';
import { selectHasSynced } from './syncSlice';

const { listEntryTotals, getNonEntryRecords } = monthEndpoints.endpoints;
const TOTALS_SELECTORS = [listEntryTotals.select(), getNonEntryRecords.select()];

function selectIsReadingTotals(state: RootState): boolean {
  return TOTALS_SELECTORS.some(selectQuery => selectQuery(state).status === QueryStatus.pending);
}

/** True until the first sync has ended and the totals have been read again after it. */
export function useIsFirstSyncPending(): boolean {
  const hasSynced = useAppSelector(selectHasSynced);
  const [isPending, setIsPending] = useState(!hasSynced);
  const isFetching = useAppSelector(state => isPending && selectIsReadingTotals(state));
  if (isPending && hasSynced && !isFetching) {
    setIsPending(false);
  }
  return isPending;
}
