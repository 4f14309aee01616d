import { openSection, pressButton } from '../e2e/support/fixtures';
import { closeSheet, fillField } from './support/actions';
import { test } from './support/fixtures';
import { inspectScene } from './support/inspectScene';

test("a secretary's talks", async ({ openPhone, sample }) => {
  const phone = await openPhone(sample.secretary);
  await phone.context().setOffline(true);
  await openSection(phone, 'Meetings');
  await inspectScene(phone, 'Meetings/upcoming', 'Daniel Brandt');
  await pressButton(phone, 'Add a talk');
  await pressButton(phone, 'Save talk');
  await inspectScene(phone, 'TalkForm/invalid', 'Enter the talk’s title.');
  await pressButton(phone, 'Close');
  await pressButton(phone, /Daniel Brandt/);
  await inspectScene(phone, 'TalkForm/edit', 'Edit talk');
  await pressButton(phone, 'Delete talk');
  await inspectScene(phone, 'TalkForm/delete-sheet', 'Delete this talk?');
  await closeSheet(phone);
  await fillField(phone, 'Speaker', '');
  await pressButton(phone, 'Save talk');
  await inspectScene(phone, 'Meetings/pending', 'Waiting to sync');
});
