import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../domain/errors';
import type { Instant } from '../domain/records';
import { sessionClosed } from './sessionSlice';

interface SyncStatus {
  isOnline: boolean;
  isSyncing: boolean;
  /** Why the latest cycle failed, or null if it succeeded. */
  failure: Failure | null;
  /** Null until the first sync has finished; until then the phone holds only part of the data. */
  lastSyncedAt: Instant | null;
  /** How many records the running cycle has pulled. */
  pulledRecordCount: number;
}

const INITIAL_STATE: SyncStatus = {
  isOnline: true,
  isSyncing: false,
  failure: null,
  lastSyncedAt: null,
  pulledRecordCount: 0,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState: INITIAL_STATE,
  reducers: {
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    cycleStarted(state) {
      state.isSyncing = true;
      state.pulledRecordCount = 0;
    },
    pagePulled(state, action: PayloadAction<number>) {
      state.pulledRecordCount += action.payload;
    },
    lastSyncedAtChanged(state, action: PayloadAction<Instant | null>) {
      state.lastSyncedAt = action.payload;
    },
    cycleEnded(state, action: PayloadAction<Failure | null>) {
      state.isSyncing = false;
      state.failure = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionClosed, ({ isOnline }) => ({ ...INITIAL_STATE, isOnline })),
  selectors: {
    selectHasSynced: state => state.lastSyncedAt !== null,
  },
});

export const { connectivityChanged, cycleStarted, pagePulled, lastSyncedAtChanged, cycleEnded } =
  syncSlice.actions;
export const { selectHasSynced } = syncSlice.selectors;
