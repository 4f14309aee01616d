import type { Dispatch } from '@reduxjs/toolkit';
import { localApi } from './localApi';
import { serverApi } from './serverApi';

export function clearQueryCaches(dispatch: Dispatch): void {
  dispatch(localApi.util.resetApiState());
  dispatch(serverApi.util.resetApiState());
}
