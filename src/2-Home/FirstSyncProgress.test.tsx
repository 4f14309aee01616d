import { screen, waitFor } from '@testing-library/react-native';
import { TestPhone } from '../../test/TestPhone';
import { buildLogEntry, DEFAULT_NOW } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';
import { launchApp } from '../../test/renderApp';
import { pressButton } from '../../test/screenActions';
import { startServer } from '../../test/startServer';
import { startSession } from '../state/sessionThunks';

/** A phone that has signed in, and a failing server that holds two entries of one hour. */
async function signInWithoutSync() {
  const server = await startServer({
    logEntries: [buildLogEntry({ date: '2026-04-01' }), buildLogEntry({ date: '2026-04-02' })],
  });
  server.failure = { status: 500, code: 'internal_error' };
  const phone = new TestPhone(createTestServices(server.url, DEFAULT_NOW));
  await phone.store.dispatch(startSession(server.createSession()));
  await phone.stopApp();
  return { server, services: phone.services };
}

test('Home counts the records of a first sync instead of looking empty', async () => {
  const { server, services } = await signInWithoutSync();
  server.failure = null;
  server.pageSize = 1;
  server.interceptRoute('GET /sync/pull', (request, runRoute) =>
    request.url.endsWith('since=0') ? runRoute() : new Promise(() => {}),
  );

  launchApp(services);

  expect(await screen.findByText('1 record so far')).toBeOnTheScreen();
  expect(screen.queryByText('Log your first activity')).not.toBeOnTheScreen();
});

test('Retry completes a first sync that failed', async () => {
  const { server, services } = await signInWithoutSync();
  launchApp(services);
  await screen.findByText('Your records haven’t arrived yet');

  server.failure = null;
  await pressButton('Retry');

  expect(await screen.findByText('2 h')).toBeOnTheScreen();
});

test('a link to a report offers no form until the first sync has ended', async () => {
  const { services } = await signInWithoutSync();
  services.links.initialUrl = 'sheaf://report/2026-03';

  launchApp(services);

  await screen.findByRole('button', { name: 'Close' });
  expect(await screen.findByText('Your records haven’t arrived yet')).toBeVisible();
});

test('the widget shows no hours until the first sync has ended', async () => {
  const { services } = await signInWithoutSync();

  await services.widget.placeWidget(services);

  expect(services.widget.content).toEqual({ status: 'unavailable' });
});

test('the widget shows the hours once the first sync has ended', async () => {
  const { server, services } = await signInWithoutSync();
  await services.widget.placeWidget(services);
  server.failure = null;

  launchApp(services);

  await waitFor(() => expect(services.widget.content).toMatchObject({ totalMinutes: 120 }));
});
