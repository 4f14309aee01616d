import { act, screen, waitFor } from '@testing-library/react-native';
import { buildContact, buildLogEntry, buildReport } from '../../test/builders';
import type { TestServices } from '../../test/createTestServices';
import { launchApp, renderSignedInApp, type AppOptions } from '../../test/renderApp';
import {
  pressButton,
  pressControl,
  signOutFromHome,
  submitOpenReport,
  unsubmitOpenReport,
} from '../../test/screenActions';

const MARCH_LINK = 'sheaf://report/2026-03';
const APRIL_LINK = 'sheaf://report/2026-04';

async function renderWithReminders(options?: AppOptions) {
  const app = await renderSignedInApp(options);
  await waitFor(() => expect(app.services.notifications.scheduled).toHaveLength(3));
  return app;
}

function expectNextReminderLink({ notifications }: TestServices, expectedLink: string) {
  return waitFor(() => expect(notifications.scheduled[0]?.url).toBe(expectedLink));
}

test('the reminder fires at 18:00 three days before the deadline while the app is closed', async () => {
  const { services } = await renderWithReminders();
  screen.unmount();

  services.clock.setNow('2026-04-17T22:00:00Z');

  expect(services.notifications.delivered).toMatchObject([
    { title: 'Your March report is due in 3 days', url: MARCH_LINK },
  ]);
});

test('a reminder that precedes the opening date names that date', async () => {
  const { services } = await renderWithReminders({ congregation: { deadlineDay: 1 } });

  expect(services.notifications.scheduled[0]?.body).toBe('You can submit it from 30 April.');
});

test('submitting a report offline cancels its reminder', async () => {
  const { server, services } = await renderWithReminders({
    logEntries: [buildLogEntry()],
  });
  server.isOffline = true;

  act(() => services.links.openUrl(MARCH_LINK));
  await submitOpenReport();

  await expectNextReminderLink(services, APRIL_LINK);
});

test('unsubmitting a report restores its reminder', async () => {
  const { services } = await renderWithReminders({ reports: [buildReport()] });

  act(() => services.links.openUrl(MARCH_LINK));
  await unsubmitOpenReport();

  await expectNextReminderLink(services, MARCH_LINK);
});

test('a pulled deadline day moves the reminder', async () => {
  const { server, services } = await renderWithReminders();

  server.congregation = { ...server.congregation, deadlineDay: 10 };
  server.broadcastMessage({ type: 'change', scope: 'records' });

  await waitFor(() =>
    expect(services.notifications.scheduled[0]?.fireAt).toEqual(new Date('2026-04-07T22:00:00Z')),
  );
});

test('Settings shows the next reminder after the days change', async () => {
  await renderWithReminders();

  await pressButton('Settings');
  await pressButton('Increase Days before');

  expect(await screen.findByText(/16 Apr, 18:00/)).toBeOnTheScreen();
});

test('switching the report reminder off cancels it', async () => {
  const { services } = await renderWithReminders();
  await pressButton('Settings');

  await pressControl('switch', 'Report reminder');

  await waitFor(() => expect(services.notifications.scheduled).toEqual([]));
});

test('the visit reminder counts the visits due and names nobody', async () => {
  const contacts = ['2026-04-01', '2026-04-06'].map(nextVisitAt => buildContact({ nextVisitAt }));
  const { services } = await renderWithReminders({ contacts });
  await pressButton('Settings');

  await pressControl('switch', /Return visit reminder/);

  await waitFor(() =>
    expect(services.notifications.scheduled.at(-1)).toMatchObject({
      title: '2 return visits are due today',
      body: 'Tap to see your list.',
      url: 'sheaf://visits',
    }),
  );
});

test('signing out cancels every reminder', async () => {
  const { services } = await renderWithReminders();

  await signOutFromHome();

  await waitFor(() => expect(services.notifications.scheduled).toEqual([]));
});

test('a launch that fails keeps the scheduled reminders', async () => {
  const { services } = await renderWithReminders();
  screen.unmount();
  services.keystore.isLocked = true;

  launchApp(services);
  await screen.findByText('Sheaf can’t open your records');

  expect(services.notifications.scheduled).toHaveLength(3);
});
