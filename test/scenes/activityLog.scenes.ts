import { chooseOption } from '../e2e/support/actions';
import { pressButton } from '../e2e/support/fixtures';
import { closeSheet, fillField } from './support/actions';
import { test } from './support/fixtures';
import { inspectScene } from './support/inspectScene';

test('logging an entry', async ({ openPhone, sample }) => {
  const phone = await openPhone(sample.regular);
  await pressButton(phone, 'Log');
  await pressButton(phone, 'Save');
  await inspectScene(phone, 'LogEntry/invalid', 'Add some time or a return visit.');
  await fillField(phone, 'Hours', '2');
  await fillField(phone, 'Minutes', '30');
  await fillField(phone, 'Note (optional)', 'Market square in the morning');
  await pressButton(phone, 'Increase Return visits');
  await inspectScene(phone, 'LogEntry/filled', 'April after saving');
  await pressButton(phone, 'Close');
  await inspectScene(phone, 'LogEntry/discard-sheet', 'Discard your changes?');
  await closeSheet(phone);
  await chooseOption(phone, 'Other day');
  await fillField(phone, 'Picked date', '2026-02-10');
  await pressButton(phone, 'OK');
  await inspectScene(phone, 'LogEntry/locked', /^Your February report is submitted/);
});
