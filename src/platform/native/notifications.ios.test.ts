import { DeviceEventEmitter, NativeModules, Settings } from 'react-native';

jest.mock('react-native/Libraries/Settings/NativeSettingsManager', () => ({
  getConstants: () => ({ settings: {} }),
  setValues: jest.fn(),
}));

// The library's JavaScript runs unmocked and reads its native module when it is first imported.
const nativeModule = {
  cancelAllLocalNotifications: jest.fn(),
  checkPermissions: jest.fn(),
  finishHandlingAction: jest.fn(),
  finishPresentingNotification: jest.fn(),
  getInitialNotification: jest.fn(),
  postLocalNotification: jest.fn(),
  requestPermissions: jest.fn(),
};
NativeModules.RNBridgeModule = nativeModule;
NativeModules.RNEventEmitter = { addListener: jest.fn(), removeListeners: jest.fn() };
const { notificationLinks, notificationScheduler } =
  jest.requireActual<typeof import('./notifications.ios')>('./notifications.ios');

const url = 'sheaf://report/2026-03';

function answerPermissionPrompt(eventName: string) {
  nativeModule.requestPermissions.mockImplementation(() => DeviceEventEmitter.emit(eventName, {}));
  return notificationScheduler.requestPermission();
}

beforeEach(() => {
  Settings.set({ hasRequestedNotificationPermission: false });
  nativeModule.checkPermissions.mockResolvedValue({ alert: false });
});

test('the permission is undetermined before the first prompt', async () => {
  expect(await notificationScheduler.getPermission()).toBe('undetermined');
});

test('the permission is denied after the user refuses the prompt', async () => {
  await answerPermissionPrompt('remoteNotificationsRegistrationDenied');

  expect(await notificationScheduler.getPermission()).toBe('denied');
});

test('a failed remote registration still means a granted permission', async () => {
  expect(await answerPermissionPrompt('remoteNotificationsRegistrationFailed')).toBe('granted');
});

test('schedules with a numeric id and fireDate in epoch milliseconds', async () => {
  const fireAt = new Date('2026-04-17T22:00:00Z');

  await notificationScheduler.replaceSchedule([{ id: 7, title: 'Due', body: 'Send', url, fireAt }]);

  expect(nativeModule.postLocalNotification).toHaveBeenCalledWith(
    { title: 'Due', body: 'Send', url, fireDate: 1776463200000 },
    7,
  );
});

test('presents a notification that fires while the app is visible', () => {
  DeviceEventEmitter.emit('notificationReceived', { identifier: '7' });

  expect(nativeModule.finishPresentingNotification).toHaveBeenCalledWith('7', {
    alert: true,
    sound: true,
  });
});

test('resolves the link of the notification that launched the app', async () => {
  nativeModule.getInitialNotification.mockResolvedValue({ url });

  expect(await notificationLinks.getInitialUrl()).toBe(url);
});

test('reports the link of a tapped notification', () => {
  const listener = jest.fn();
  notificationLinks.onUrl(listener);

  DeviceEventEmitter.emit('notificationOpened', { notification: { identifier: '7', url } });

  expect(listener).toHaveBeenCalledWith(url);
});
