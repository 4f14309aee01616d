import { applyLanguage } from '../i18n';
import type { Unsubscribe } from '../platform/services';
import { startPushNotifications } from '../reminders/startPushNotifications';
import { startReminders } from '../reminders/startReminders';
import { startWidgetUpdates } from '../widget/startWidgetUpdates';
import { clockTicked, readClock } from './clockSlice';
import { startConnectionTriggers } from './connectionTriggers';
import { addAppListener } from './listeners';
import { clearQueryCaches } from './queryCaches';
import { restoreSession } from './sessionThunks';
import type { AppThunk } from './store';

/** Starts everything that runs apart from the screens, and returns the function that stops it. */
export function startApp(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { services }) => {
    applyLanguage(null, services.deviceLocale);
    const subscriptions = [
      services.clock.onTick(() => dispatch(clockTicked(readClock(services.clock)))),
      dispatch(
        addAppListener({
          predicate: (_action, state, previousState) =>
            state.settings.language !== previousState.settings.language,
          effect: (_action, { getState }) =>
            applyLanguage(getState().settings.language, services.deviceLocale),
        }),
      ),
      dispatch(startConnectionTriggers()),
      dispatch(startReminders()),
      dispatch(startPushNotifications()),
      dispatch(startWidgetUpdates()),
    ];
    dispatch(restoreSession());
    // An export is not encrypted, so its copy lasts only until the next launch.
    services.shareSheet.deleteSharedFiles().catch(console.error);
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      // Each cached query holds an expiry timer, which would outlive the app.
      clearQueryCaches(dispatch);
    };
  };
}
