import { Linking } from 'react-native';
import { Notifications, type Notification } from 'react-native-notifications';
import { links } from './links';

jest.mock('react-native-notifications', () => ({
  Notifications: {
    events: () => ({ registerNotificationReceivedForeground: jest.fn() }),
    getInitialNotification: jest.fn(),
  },
}));

test('resolves null after a launch from the app icon', async () => {
  expect(await links.getInitialUrl()).toBeNull();
});

test('resolves the link that launched the app', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('sheaf://log');

  expect(await links.getInitialUrl()).toBe('sheaf://log');
});

test('resolves the link of the notification that launched the app', async () => {
  const notification = { payload: { url: 'sheaf://visits' } } as Notification;
  jest.mocked(Notifications.getInitialNotification).mockResolvedValueOnce(notification);

  expect(await links.getInitialUrl()).toBe('sheaf://visits');
});
