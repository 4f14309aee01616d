import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Action,
  type EnhancedStore,
  type ThunkDispatch,
  type UnknownAction,
  type UnsubscribeListener,
} from '@reduxjs/toolkit';
import type { Services } from '../platform/services';
import { LiveConnection } from '../sync/LiveConnection';
import { SyncScheduler } from '../sync/SyncScheduler';
import type { AppContext } from './AppContext';
import { clockSlice, readClock } from './clockSlice';
import { localApi } from './localApi';
import { clearQueryCaches } from './queryCaches';
import { remindersSlice } from './remindersSlice';
import { serverApi } from './serverApi';
import { sessionClosed, sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';
import { signInSlice } from './signInSlice';
import { syncSlice } from './syncSlice';
import { runSyncCycle } from './syncThunks';

const rootReducer = combineSlices(
  clockSlice,
  remindersSlice,
  sessionSlice,
  settingsSlice,
  signInSlice,
  syncSlice,
  localApi,
  serverApi,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ((action: Action<'listenerMiddleware/add'>) => UnsubscribeListener) &
  (<Result>(thunk: AppThunk<Result>) => Result) &
  ThunkDispatch<RootState, AppContext, UnknownAction>;
export type AppThunk<Result> = (
  dispatch: AppDispatch,
  getState: () => RootState,
  context: AppContext,
) => Result;
export type AppStore = { dispatch: AppDispatch } & EnhancedStore<RootState>;

export function createAppStore(services: Services): AppStore {
  const liveConnection = new LiveConnection(services.apiUrl);
  const context: AppContext = {
    services,
    liveConnection,
    pushGateway: services.createPushGateway(liveConnection),
    syncScheduler: new SyncScheduler(signal => store.dispatch(runSyncCycle(signal))),
    database: null,
  };

  const listeners = createListenerMiddleware({ extra: context });
  listeners.startListening({
    actionCreator: sessionClosed,
    // Cached results would otherwise show one member's data to the next.
    effect: (_action, { dispatch }) => clearQueryCaches(dispatch),
  });

  const store = configureStore({
    reducer: rootReducer,
    preloadedState: { clock: readClock(services.clock) },
    middleware: getDefaultMiddleware =>
      // Both development checks walk every cached record on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(localApi.middleware, serverApi.middleware),
  }) as AppStore;
  return store;
}
