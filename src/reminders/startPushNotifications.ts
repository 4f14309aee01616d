import { v4 as createUuid } from 'uuid';
import { findRecord } from '../database/recordRepository';
import { getCongregationDate, getDeadlineDate } from '../domain/deadlines';
import { isSubmitted } from '../domain/monthSummary';
import type { PushMessage, SettingsStorage, Unsubscribe } from '../platform/services';
import { getDatabase } from '../state/AppContext';
import { addAppListener } from '../state/listeners';
import { sessionOpened } from '../state/sessionSlice';
import type { AppThunk } from '../state/store';
import { createPushNotification } from './notifications';

const TOKEN_STORAGE_KEY = 'installationToken';

/** Registers each session with the push gateway, and shows the gateway's messages. */
export function startPushNotifications(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { pushGateway, services }) => {
    const subscriptions = [
      pushGateway.onMessage(message => dispatch(showPushMessage(message)).catch(console.error)),
      dispatch(
        addAppListener({
          actionCreator: sessionOpened,
          async effect({ payload: session }) {
            if (session.token) {
              pushGateway.register(await getInstallationToken(services.settingsStorage));
            }
          },
        }),
      ),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  };
}

function showPushMessage({ month }: PushMessage): AppThunk<Promise<void>> {
  return async (_dispatch, getState, context) => {
    const { clock, notifications } = context.services;
    const congregation = getState().session.profile?.congregation;
    if (!congregation) {
      return;
    }
    // A message can wait on the server for days: by now the report may be queued on this phone,
    // and the deadline day may have passed.
    const report = await getDatabase(context).runQuery(transaction =>
      findRecord(transaction, 'reports', month),
    );
    if (!isSubmitted(report)) {
      const today = getCongregationDate(clock.getNow(), congregation);
      const isDueToday = today === getDeadlineDate(month, congregation);
      await notifications.showNotification(createPushNotification(month, isDueToday));
    }
  };
}

/** Signing out clears the storage, so two members never share a token. */
async function getInstallationToken(storage: SettingsStorage): Promise<string> {
  const storedToken = await storage.getItem(TOKEN_STORAGE_KEY);
  if (storedToken) {
    return storedToken;
  }
  const token = createUuid();
  await storage.setItem(TOKEN_STORAGE_KEY, token);
  return token;
}
