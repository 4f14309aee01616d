import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from 'react-native-notify-kit';
import { i18n } from '../../i18n';
import { Emitter } from '../Emitter';
import type {
  LinkSource,
  LocalNotification,
  NotificationPermission,
  NotificationScheduler,
} from '../services';

const CHANNEL_ID = 'reminders';

const tappedUrls = new Emitter<string>();

// Android reports a tap as a background event unless the app is visible.
notifee.onBackgroundEvent(async event => handleEvent(event));
notifee.onForegroundEvent(handleEvent);

export const notificationScheduler: NotificationScheduler = {
  getPermission: async () => convertPermission(await notifee.getNotificationSettings()),
  requestPermission: async () => convertPermission(await notifee.requestPermission()),
  openSystemSettings: () => notifee.openNotificationSettings(),
  cancelAll: () => notifee.cancelAllNotifications(),

  async replaceSchedule(notifications) {
    await createChannel();
    await notifee.cancelTriggerNotifications();
    for (const notification of notifications) {
      const timestamp = notification.fireAt.getTime();
      // A timestamp that has just passed would throw and lose the rest of the schedule.
      if (timestamp > Date.now()) {
        const trigger = { type: TriggerType.TIMESTAMP, timestamp } as const;
        await notifee.createTriggerNotification(convertNotification(notification), trigger);
      } else {
        await notifee.displayNotification(convertNotification(notification));
      }
    }
  },

  async showNotification(notification) {
    await createChannel();
    await notifee.displayNotification(convertNotification(notification));
  },
};

export const notificationLinks: LinkSource = {
  async getInitialUrl() {
    const initialNotification = await notifee.getInitialNotification();
    return getUrl(initialNotification?.notification);
  },

  onUrl: listener => tappedUrls.addListener(listener),
};

function handleEvent({ type, detail }: Event): void {
  const url = getUrl(detail.notification);
  if (type === EventType.PRESS && url) {
    tappedUrls.notifyListeners(url);
  }
}

function getUrl(notification: Notification | undefined): string | null {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
}

/** Creating an existing channel updates its name and keeps the user's settings for it. */
async function createChannel(): Promise<void> {
  const name = i18n.t('reminders:title');
  await notifee.createChannel({ id: CHANNEL_ID, name, importance: AndroidImportance.HIGH });
}

function convertNotification({ id, title, body, url }: LocalNotification): Notification {
  return {
    id: String(id),
    title,
    body,
    data: { url },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  };
}

function convertPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return 'denied';
    default:
      return 'granted';
  }
}
