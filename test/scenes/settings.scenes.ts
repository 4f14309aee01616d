import { openLink } from '../e2e/support/actions';
import { logPresetDuration } from '../e2e/support/activity';
import { pressButton } from '../e2e/support/fixtures';
import { closeSheet, restartApp } from './support/actions';
import { test } from './support/fixtures';
import { inspectScene } from './support/inspectScene';

test('settings and their sheets', async ({ openPhone, sample }) => {
  const phone = await openPhone(sample.assistant);
  await pressButton(phone, 'Settings');
  await inspectScene(phone, 'Settings/default', 'Reminders');
  await pressButton(phone, /^Language/);
  await inspectScene(phone, 'Settings/language-sheet', 'Same as the phone');
  await closeSheet(phone);
  await pressButton(phone, /^Appearance/);
  await inspectScene(phone, 'Settings/appearance-sheet', 'Light');
  await closeSheet(phone);
  await pressButton(phone, 'About Sheaf');
  await inspectScene(phone, 'About/default', 'Who sees what');
  await restartApp(phone, () => {
    window.sheaf.notifications.permission = 'denied';
  });
  await pressButton(phone, 'Settings');
  await inspectScene(phone, 'Settings/notifications-denied', 'Reminders are off');
});

test('the account', async ({ openPhone, sample }) => {
  const phone = await openPhone(sample.assistant);
  await pressButton(phone, 'Settings');
  await pressButton(phone, /^Account/);
  await inspectScene(phone, 'Account/default', 'Change password');
  await pressButton(phone, 'Change password');
  await pressButton(phone, 'Save password');
  await inspectScene(phone, 'Password/invalid', 'Enter your current password.');
  await openLink(phone, 'sheaf://sign-in?token=AAAABBBBCCCCDDDD');
  await inspectScene(phone, 'SignInLink/confirmation', 'Sign in with this link?');
});

test('an unsent change', async ({ openPhone, sample }) => {
  const phone = await openPhone(sample.newMember);
  await pressButton(phone, 'Synced');
  await inspectScene(phone, 'SyncStatus/synced', 'Everything is synced');
  await pressButton(phone, 'Back');
  await phone.context().setOffline(true);
  await logPresetDuration(phone, '2 h');
  await pressButton(phone, 'Pending 1');
  await inspectScene(phone, 'SyncStatus/offline', 'Waiting to sync');
  await pressButton(phone, 'Back');
  await pressButton(phone, 'Settings');
  await pressButton(phone, 'Sign out');
  await inspectScene(phone, 'Settings/sign-out-sheet', 'Stay signed in');
  await closeSheet(phone);
  await pressButton(phone, 'Delete my data');
  await pressButton(phone, 'Delete everything');
  await inspectScene(phone, 'Settings/delete-sheet-offline', /can’t reach the server/);
});
