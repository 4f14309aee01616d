import { AppState } from 'react-native';
import type { ServerMessage } from '../api/schemas';
import type { Unsubscribe } from '../platform/services';
import { addAppListener } from './listeners';
import { serverApi } from './serverApi';
import { selectSessionStatus } from './sessionSlice';
import type { AppThunk } from './store';
import { connectivityChanged } from './syncSlice';

/** Syncs, and opens or closes the socket, when the session, network or app state changes. */
export function startConnectionTriggers(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { liveConnection, services, syncScheduler }) => {
    function refreshFromServer(): void {
      const { session, sync } = getState();
      const isReachable = sync.isOnline && AppState.currentState !== 'background';
      if (isReachable) {
        // A removed member syncs too, which is how the app learns that they were restored.
        syncScheduler.requestSync();
        dispatch(serverApi.util.invalidateTags(['admin']));
      }
      if (isReachable && session.token && selectSessionStatus(getState()) === 'signedIn') {
        liveConnection.connect(session.token);
      } else {
        liveConnection.disconnect();
      }
    }

    // `ready` covers both scopes, because notifications sent before it did not reach this socket.
    function handleMessage(message: ServerMessage): void {
      if (message.type === 'ready' || (message.type === 'change' && message.scope === 'records')) {
        syncScheduler.requestSync();
      }
      if (message.type === 'ready' || (message.type === 'change' && message.scope === 'admin')) {
        dispatch(serverApi.util.invalidateTags(['admin']));
      }
    }

    const appStateSubscription = AppState.addEventListener('change', appState => {
      // iOS is `inactive` for moments, such as while a system dialog is open.
      if (appState !== 'inactive') {
        refreshFromServer();
      }
    });
    const subscriptions = [
      dispatch(
        addAppListener({
          predicate: (_action, state, previousState) =>
            state.sync.isOnline !== previousState.sync.isOnline ||
            state.session.token !== previousState.session.token ||
            selectSessionStatus(state) !== selectSessionStatus(previousState),
          effect: refreshFromServer,
        }),
      ),
      services.connectivity.onChange(isOnline => dispatch(connectivityChanged(isOnline))),
      liveConnection.onMessage(handleMessage),
      // The sync's own 401 or 403 says whether the session expired or the member was removed.
      liveConnection.onSessionRefusal(() => syncScheduler.requestSync()),
    ];

    return () => {
      appStateSubscription.remove();
      subscriptions.forEach(unsubscribe => unsubscribe());
      liveConnection.disconnect();
      syncScheduler.abortCycles();
    };
  };
}
