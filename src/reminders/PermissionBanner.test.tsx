import { screen, waitFor } from '@testing-library/react-native';
import { renderSignedInApp } from '../../test/renderApp';
import type { NotificationPermission } from '../platform/services';

async function renderBanner(permission: NotificationPermission) {
  const { services, user } = await renderSignedInApp({
    configureServices({ notifications }) {
      notifications.permission = permission;
    },
  });
  const button = await screen.findByRole('button', { name: 'Turn on notifications' });
  return { notifications: services.notifications, pressTurnOn: () => user.press(button) };
}

test('launching the app does not prompt for the permission', async () => {
  const { notifications } = await renderBanner('undetermined');

  expect(notifications.permission).toBe('undetermined');
});

test('granting the permission schedules the reminders', async () => {
  const { notifications, pressTurnOn } = await renderBanner('undetermined');

  await pressTurnOn();

  await waitFor(() => expect(notifications.scheduled).toHaveLength(3));
});

test('the banner stays when the user refuses the prompt', async () => {
  const { notifications, pressTurnOn } = await renderBanner('undetermined');
  notifications.promptAnswer = 'denied';

  await pressTurnOn();

  expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
});

test('the banner disappears on return from the system settings', async () => {
  const { pressTurnOn } = await renderBanner('denied');

  await pressTurnOn();

  await waitFor(() => expect(screen.queryByText('Reminders are off')).not.toBeOnTheScreen());
});
