import { ApiError } from '../api/ApiError';
import { toFailure } from '../domain/errors';
import type { SyncCycle } from '../sync/SyncScheduler';
import { saveLastSyncedAt } from '../sync/pullCursor';
import { runSync } from '../sync/runSync';
import { getDatabase } from './AppContext';
import { tablesChanged } from './localApi';
import { syncMailLanguage } from './mailLanguage';
import { getSessionClient } from './sessionClient';
import { profileChanged } from './sessionSlice';
import type { AppThunk } from './store';
import { cycleEnded, cycleStarted, lastSyncedAtChanged, pagePulled } from './syncSlice';

/** Resolves when the cycle has ended. It never rejects: `state.sync.failure` holds the result. */
export function requestSync(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { syncScheduler }) => syncScheduler.requestSync();
}

/** The scheduler's cycle: runs `runSync` and reports its progress to the store. */
export function runSyncCycle(signal: AbortSignal): AppThunk<ReturnType<SyncCycle>> {
  return async (dispatch, getState, context) => {
    const { session, sync } = getState();
    if (!session.token || !sync.isOnline) {
      return 'done';
    }
    const { clock, files, settingsStorage } = context.services;
    dispatch(cycleStarted());
    try {
      await runSync({
        api: dispatch(getSessionClient()),
        database: getDatabase(context),
        settingsStorage,
        files,
        signal,
        hasQueuedCycle: () => context.syncScheduler.hasQueuedCycle(),
        onTablesChanged: tables => dispatch(tablesChanged(tables)),
        onProfileChanged: profile => dispatch(profileChanged(profile)),
        onPagePulled: recordCount => dispatch(pagePulled(recordCount)),
        async onPullCompleted() {
          const now = clock.getNow().toISOString();
          await saveLastSyncedAt(settingsStorage, now);
          if (!signal.aborted) {
            dispatch(lastSyncedAtChanged(now));
          }
        },
      });
      await dispatch(syncMailLanguage(signal));
      dispatch(cycleEnded(null));
      return 'done';
    } catch (error) {
      dispatch(cycleEnded(signal.aborted ? null : toFailure(error)));
      return error instanceof ApiError && error.isSessionRefusal() ? 'done' : 'retry';
    }
  };
}
