import { buildReport } from '../builders';
import { signInToApi } from '../devServer/devApi';
import { chooseOption, openLink } from '../e2e/support/actions';
import { createMemberWithLog, submitOpenReport } from '../e2e/support/activity';
import { pressButton, setPhoneTime } from '../e2e/support/fixtures';
import { closeSheet } from './support/actions';
import { NOW, test } from './support/fixtures';
import { inspectScene } from './support/inspectScene';

test('submitting a report offline', async ({ openPhone, sample }) => {
  const phone = await openPhone(sample.regular);
  await phone.context().setOffline(true);
  await pressButton(phone, 'Review');
  await inspectScene(phone, 'Report/draft', 'Submit report');
  await pressButton(phone, 'Submit report');
  await inspectScene(phone, 'Report/confirmation-sheet', 'Confirm and submit');
  await pressButton(phone, 'Confirm and submit');
  await inspectScene(phone, 'Report/queued', /^Saved on this phone/);
  await pressButton(phone, 'Unsubmit');
  await inspectScene(phone, 'Report/unsubmit-sheet', 'Keep it submitted');
  await closeSheet(phone);
  await openLink(phone, 'sheaf://report/2026-02');
  await inspectScene(phone, 'Report/locked', /^The deadline has passed/);
  await openLink(phone, 'sheaf://report/2026-04');
  await inspectScene(phone, 'Report/not-open', /^This report opens on/);
});

test('a late report and a rejected one', async ({ openPhone }) => {
  const phone = await openPhone(await createMemberWithLog('publisher'));
  // The server's clock stays in April, so it rejects April's report.
  await setPhoneTime(phone, '2026-05-01T15:00:00.000Z');
  await openLink(phone, 'sheaf://report/2026-03');
  await pressButton(phone, 'Submit report');
  await inspectScene(phone, 'Report/late-invalid', 'Choose Yes or No.');
  await pressButton(phone, 'Close');
  await openLink(phone, 'sheaf://report/2026-04');
  await chooseOption(phone, 'Yes');
  await submitOpenReport(phone);
  await inspectScene(phone, 'Report/rejected', /^The server didn’t accept this report/);
  await pressButton(phone, 'Close');
  await inspectScene(phone, 'Home/rejected', /didn’t go through/);
  await pressButton(phone, /change wasn’t accepted/);
  await inspectScene(phone, 'SyncStatus/rejected', 'Not accepted');
  await pressButton(phone, 'Discard');
  await inspectScene(phone, 'SyncStatus/discard-sheet', 'Discard this change?');
});

test('a report that another phone replaced', async ({ openPhone }) => {
  const account = await createMemberWithLog('regular', [{ date: '2026-03-07', minutes: 360 }]);
  const phone = await openPhone(account);
  await phone.context().setOffline(true);
  await setPhoneTime(phone, '2026-04-15T15:00:00.000Z');
  await pressButton(phone, 'Review');
  await submitOpenReport(phone);
  const api = await signInToApi(account);
  await api.post(
    '/reports',
    buildReport({ status: 'submitted', submittedAt: NOW, updatedAt: NOW }),
  );
  await phone.context().setOffline(false);
  await inspectScene(phone, 'Report/conflict', /^This report was changed later/);
  await pressButton(phone, 'Done');
  await pressButton(phone, 'Synced');
  await inspectScene(phone, 'SyncStatus/conflict', 'Replaced');
});
