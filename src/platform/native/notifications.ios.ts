import { Linking, Settings } from 'react-native';
import { type Notification, Notifications } from 'react-native-notifications';
import type { LinkSource, LocalNotification, NotificationScheduler } from '../services';

// The library cannot tell a denied permission from one that was never requested. This flag is in
// UserDefaults because, like the permission, it must outlast a sign-out.
const HAS_REQUESTED_KEY = 'hasRequestedNotificationPermission';

// iOS hides a notification that fires while the app is visible, unless the app opts in.
Notifications.events().registerNotificationReceivedForeground((_notification, complete) =>
  complete({ alert: true, sound: true }),
);

export const notificationScheduler: NotificationScheduler = {
  async getPermission() {
    const { alert, lockScreen, notificationCenter } = await Notifications.ios.checkPermissions();
    if (alert || lockScreen || notificationCenter) {
      return 'granted';
    }
    return Settings.get(HAS_REQUESTED_KEY) ? 'denied' : 'undetermined';
  },

  async requestPermission() {
    const isGranted = await showPermissionPrompt();
    Settings.set({ [HAS_REQUESTED_KEY]: true });
    return isGranted ? 'granted' : 'denied';
  },

  openSystemSettings: () => Linking.openSettings(),

  async replaceSchedule(notifications) {
    Notifications.ios.cancelAllLocalNotifications();
    notifications.forEach(notification => postNotification(notification, notification.fireAt));
  },

  showNotification: async notification => postNotification(notification),

  async cancelAll() {
    Notifications.ios.cancelAllLocalNotifications();
    Notifications.removeAllDeliveredNotifications();
  },
};

export const notificationLinks: LinkSource = {
  async getInitialUrl() {
    const notification = await Notifications.getInitialNotification();
    return notification?.payload.url ?? null;
  },

  onUrl(listener) {
    const subscription = Notifications.events().registerNotificationOpened(
      (notification, complete) => {
        listener(notification.payload.url);
        complete();
      },
    );
    return () => subscription.remove();
  },
};

/**
 * The library prompts only as part of a remote registration, which it starts once the user agrees.
 * Either result of that registration therefore means that the permission was granted.
 */
function showPermissionPrompt(): Promise<boolean> {
  return new Promise(resolve => {
    const events = Notifications.events();
    const subscriptions = [
      events.registerRemoteNotificationsRegistered(() => handleResult(true)),
      events.registerRemoteNotificationsRegistrationFailed(() => handleResult(true)),
      events.registerRemoteNotificationsRegistrationDenied(() => handleResult(false)),
    ];

    function handleResult(isGranted: boolean): void {
      subscriptions.forEach(subscription => subscription.remove());
      resolve(isGranted);
    }

    Notifications.ios.registerRemoteNotifications();
  });
}

/** Without `fireAt`, the notification appears at once. */
function postNotification({ id, title, body, url }: LocalNotification, fireAt?: Date): void {
  const request: object = { title, body, url, ...(fireAt && { fireDate: fireAt.getTime() }) };
  // The native module reads a flat dictionary, although the parameter is typed as Notification.
  Notifications.postLocalNotification(request as Notification, id);
}
