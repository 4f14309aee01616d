import notifee, {
  AuthorizationStatus,
  EventType,
  type NotificationSettings,
  TriggerType,
} from 'react-native-notify-kit';
import { notificationLinks, notificationScheduler } from './notifications.android';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const library = jest.mocked(notifee);
const [emitBackgroundEvent] = library.onBackgroundEvent.mock.lastCall!;

const url = 'sheaf://report/2026-03';
const reminder = { id: 1, title: 'Due', body: 'Send it', url, fireAt: new Date('2100-01-01') };

beforeEach(() => {
  jest.clearAllMocks();
});

test.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
])('reports authorization status %i as %s', async (authorizationStatus, expectedPermission) => {
  library.requestPermission.mockResolvedValue({ authorizationStatus } as NotificationSettings);

  expect(await notificationScheduler.requestPermission()).toBe(expectedPermission);
});

test('schedules a notification at its time, with its link', async () => {
  await notificationScheduler.replaceSchedule([reminder]);

  expect(library.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({ id: '1', title: 'Due', data: { url } }),
    { type: TriggerType.TIMESTAMP, timestamp: reminder.fireAt.getTime() },
  );
});

test('an empty schedule cancels the previous one', async () => {
  await notificationScheduler.replaceSchedule([]);

  expect(library.cancelTriggerNotifications).toHaveBeenCalled();
});

test('shows a notification at once if its time passed while scheduling', async () => {
  await notificationScheduler.replaceSchedule([{ ...reminder, fireAt: new Date() }]);

  expect(library.displayNotification).toHaveBeenCalledWith(expect.objectContaining({ id: '1' }));
});

test('rejects when scheduling fails', async () => {
  library.createTriggerNotification.mockRejectedValueOnce(new Error('Too many alarms'));

  await expect(notificationScheduler.replaceSchedule([reminder])).rejects.toThrow('Too many');
});

test('resolves the link of the notification that launched the app', async () => {
  library.getInitialNotification.mockResolvedValue({
    notification: { data: { url } },
    pressAction: { id: 'default' },
  });

  expect(await notificationLinks.getInitialUrl()).toBe(url);
});

test('reports the link of a notification tapped in the background', async () => {
  const listener = jest.fn();
  notificationLinks.onUrl(listener);

  await emitBackgroundEvent({ type: EventType.PRESS, detail: { notification: { data: { url } } } });

  expect(listener).toHaveBeenCalledWith(url);
});

test('ignores a dismissed notification', async () => {
  const listener = jest.fn();
  notificationLinks.onUrl(listener);

  await emitBackgroundEvent({
    type: EventType.DISMISSED,
    detail: { notification: { data: { url } } },
  });

  expect(listener).not.toHaveBeenCalled();
});
