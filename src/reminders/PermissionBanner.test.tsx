import { screen, waitFor } from '@testing-library/react-native';
import { renderSignedInApp } from '../../test/renderApp';
import { pressButton } from '../../test/screenActions';
import type { NotificationPermission } from '../platform/services';

const BUTTON_NAME = 'Turn on notifications';

async function renderBanner(permission: NotificationPermission) {
  const { services } = await renderSignedInApp({
    configureServices({ notifications }) {
      notifications.permission = permission;
    },
  });
  await screen.findByRole('button', { name: BUTTON_NAME });
  return services.notifications;
}

test('launching the app does not prompt for the permission', async () => {
  const notifications = await renderBanner('undetermined');

  expect(notifications.permission).toBe('undetermined');
});

test('granting the permission schedules the reminders', async () => {
  const notifications = await renderBanner('undetermined');

  await pressButton(BUTTON_NAME);

  await waitFor(() => expect(notifications.scheduled).toHaveLength(3));
});

test('the banner stays when the user refuses the prompt', async () => {
  const notifications = await renderBanner('undetermined');
  notifications.promptAnswer = 'denied';

  await pressButton(BUTTON_NAME);

  expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
});

test('the banner disappears on return from the system settings', async () => {
  await renderBanner('denied');

  await pressButton(BUTTON_NAME);

  await waitFor(() => expect(screen.queryByText('Reminders are off')).not.toBeOnTheScreen());
});
