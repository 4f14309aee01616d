import { act, waitFor } from '@testing-library/react-native';
import { buildLogEntry } from '../../test/builders';
import { renderSignedInApp } from '../../test/renderApp';
import { signOutFromHome } from '../../test/screenActions';

async function renderWithWidget() {
  const app = await renderSignedInApp({
    now: '2026-03-31T15:00:00.000Z',
    logEntries: [buildLogEntry({ minutes: 720 })],
    configureServices: services => services.widget.placeWidget(services),
  });
  const expectContent = (expected: object) =>
    waitFor(() => expect(app.services.widget.content).toMatchObject(expected));
  return { ...app, expectContent };
}

test('shows an entry pulled from another phone', async () => {
  const { server, expectContent } = await renderWithWidget();

  server.records.saveRecord('logEntries', buildLogEntry({ minutes: 30 }));
  server.broadcastMessage({ type: 'change', scope: 'records' });

  await expectContent({ month: '2026-03', totalMinutes: 750 });
});

test('moves to the new month at midnight without a save', async () => {
  const { services, expectContent } = await renderWithWidget();

  act(() => services.clock.setNow('2026-04-01T04:00:00Z'));

  await expectContent({ month: '2026-04', totalMinutes: 0 });
});

test('hides the hours after signing out', async () => {
  const { expectContent } = await renderWithWidget();

  await signOutFromHome();

  await expectContent({ status: 'signedOut' });
});

test('hides the hours of a removed member', async () => {
  const { server, expectContent } = await renderWithWidget();

  server.failure = { status: 403, code: 'not_a_member' };
  server.broadcastMessage({ type: 'change', scope: 'records' });

  await expectContent({ status: 'signedOut' });
});
