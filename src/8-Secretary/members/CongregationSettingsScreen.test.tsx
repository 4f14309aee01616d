import { screen } from '@testing-library/react-native';
import { openMembers } from '../../../test/adminMembers';
import { pressButton, pressControl, typeInto } from '../../../test/screenActions';

async function openSettings() {
  const app = await openMembers();
  const { server } = app;
  server.interceptRoute('PATCH /admin/congregation', async request => {
    server.congregation = { ...server.congregation, ...JSON.parse(await request.text()) };
    return Response.json(server.congregation);
  });
  await pressButton(/Riverside · K7M2QD/);
  return app;
}

test('shows the saved deadline day and time zone in the member list', async () => {
  await openSettings();
  await typeInto('Deadline day', '6');
  await pressButton('Time zone: New York');
  await typeInto('Search for a city', 'são paulo');
  await pressControl('radio', /Sao Paulo/);

  await pressButton('Save');

  expect(await screen.findByText('Reports due on day 6 · Sao Paulo time')).toBeOnTheScreen();
});

test('previews the deadline of the report that is due next', async () => {
  await openSettings();

  await pressButton('Decrease Deadline day');

  expect(screen.getByText(/The report for March is due on (19 April|April 19)/)).toBeOnTheScreen();
});

test('shares the code', async () => {
  const { services } = await openSettings();

  await pressButton('Share the code');

  expect(services.shareSheet.sharedTexts).toEqual([expect.stringContaining('K7M2QD')]);
});

test('keeps the changes when the server cannot be reached', async () => {
  const { server } = await openSettings();
  await typeInto('Congregation name', 'Lakeside');
  server.isOffline = true;

  await pressButton('Save');

  expect(await screen.findByText(/can’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Congregation name')).toHaveDisplayValue('Lakeside');
});

test("keeps another secretary's change to a field that was not edited", async () => {
  const { server } = await openSettings();
  await typeInto('Congregation name', 'Lakeside');
  server.congregation = { ...server.congregation, deadlineDay: 6 };

  await pressButton('Save');

  await screen.findByText(/Lakeside · K7M2QD/);
  expect(server.congregation.deadlineDay).toBe(6);
});
