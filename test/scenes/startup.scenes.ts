import { chooseOption } from '../e2e/support/actions';
import { expect, openSection, pressButton, signIn } from '../e2e/support/fixtures';
import { failDatabase, restartApp, suspendRequests } from './support/actions';
import { followSystemTheme, test } from './support/fixtures';
import { inspectScene } from './support/inspectScene';

test('a start-up that is slow or fails', async ({ openPhone, sample }) => {
  const phone = await openPhone(sample.newMember);
  await restartApp(phone, () => {
    window.sheaf.keystore.isLocked = true;
  });
  await inspectScene(phone, 'startup-failure', 'Sheaf can’t open your records');
  await pressButton(phone, 'Reset Sheaf on this phone');
  await inspectScene(phone, 'startup-reset-sheet', 'Erase and reset');
});

test('the first sync', async ({ openPhone, sample }) => {
  const phone = await openPhone();
  const failRequests = await suspendRequests(phone, /sync\/pull/);
  await signIn(phone, sample.regular);
  await expect(phone).toHaveTitle('Home');
  await followSystemTheme(phone);
  await inspectScene(phone, 'Home/loading', 'Getting your records');
  failRequests();
  await phone.context().setOffline(true);
  await inspectScene(phone, 'Home/first-sync-offline', 'Your records haven’t arrived yet');
});

test.describe(() => {
  test.use({ expectedConsoleError: /The database is closed|Test failure in render/ });

  test('a screen that throws', async ({ openPhone, sample }) => {
    const phone = await openPhone(sample.newMember);
    await phone.evaluate(() => {
      window.sheaf.DatePicker = () => {
        throw new Error('Test failure in render');
      };
    });
    await pressButton(phone, 'Log');
    await inspectScene(phone, 'crash', 'Reopen Sheaf');
  });

  test('a database that fails', async ({ openPhone, sample }) => {
    const phone = await openPhone(sample.newMember);
    await pressButton(phone, 'Log');
    await chooseOption(phone, '2 h');
    await phone.context().setOffline(true);
    await failDatabase(phone);
    await pressButton(phone, 'Save');
    await inspectScene(phone, 'LogEntry/save-error', /phone’s storage/);
    await pressButton(phone, 'Close');
    await pressButton(phone, 'Discard changes');
    await openSection(phone, 'Meetings');
    await openSection(phone, 'Past');
    await inspectScene(phone, 'Meetings/error', 'This didn’t load');
  });
});
