import { screen } from '@testing-library/react-native';
import { signInPhone } from '../../test/TestPhone';
import { launchApp } from '../../test/renderApp';
import { pressButton } from '../../test/screenActions';
import { startServer } from '../../test/startServer';

async function launchAsRemovedMember() {
  const server = await startServer();
  const phone = await signInPhone(server);
  server.member = { ...server.member, active: false };
  launchApp(phone.services);
  await screen.findByText('Ask your secretary for access');
  return server;
}

test('a removed member can open no section', async () => {
  await launchAsRemovedMember();

  expect(screen.queryAllByRole('tab')).toEqual([]);
});

test('a removed member can request deletion', async () => {
  await launchAsRemovedMember();

  await pressButton('Delete my data');
  await pressButton('Delete everything');

  expect(await screen.findByText(/Your request was sent/)).toBeOnTheScreen();
});

test('checking again says when nothing has changed', async () => {
  await launchAsRemovedMember();

  await pressButton('Check again');

  expect(await screen.findByText('You don’t have access yet.')).toBeVisible();
});

test('checking again opens Home once the member is restored', async () => {
  const server = await launchAsRemovedMember();
  await pressButton('Check again');
  await screen.findByText('You don’t have access yet.');
  server.member = { ...server.member, active: true };

  await pressButton('Check again');

  expect(await screen.findByText('Synced')).toBeVisible();
});
