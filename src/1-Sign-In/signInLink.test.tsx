import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { buildMember, DEFAULT_NOW } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';
import { launchApp, renderSignedInApp, renderSignedOutApp } from '../../test/renderApp';
import { pressButton, typeInto } from '../../test/screenActions';
import { startServer } from '../../test/startServer';

const TOKEN = 'ABCD-EFGH-JKLM-NPQR';
const LINK = `sheaf://sign-in?token=${TOKEN}`;

function openValidLink({ server, services }: Awaited<ReturnType<typeof renderSignedOutApp>>) {
  server.signInToken = TOKEN;
  act(() => services.links.openUrl(LINK));
}

test('a link that launches the app signs in', async () => {
  const server = await startServer();
  const services = createTestServices(server.url, DEFAULT_NOW);
  server.signInToken = TOKEN;
  services.links.initialUrl = LINK;

  launchApp(services);

  expect(await screen.findByText('Synced')).toBeVisible();
});

test('a link that reaches the running app signs in', async () => {
  openValidLink(await renderSignedOutApp());

  expect(await screen.findByText('Synced')).toBeVisible();
});

test('a used link says to ask for a new one', async () => {
  const { services } = await renderSignedOutApp();

  act(() => services.links.openUrl(LINK));

  expect(await screen.findByText(/already used. Ask for a new one/)).toBeVisible();
});

test('a link can be retried after a connection failure', async () => {
  const app = await renderSignedOutApp();
  app.server.isOffline = true;
  openValidLink(app);
  await screen.findByText(/can’t reach the server/);
  app.server.isOffline = false;

  await pressButton('Retry');

  expect(await screen.findByText('Synced')).toBeVisible();
});

test('a signed-in phone asks before it uses a link', async () => {
  const app = await renderSignedInApp();

  openValidLink(app);

  expect(await screen.findByText(/This phone holds the data of Ruth Okafor/)).toBeVisible();
  expect(app.server.requestLog).not.toContain('POST /auth/verify');
});

test("confirming another member's link switches accounts", async () => {
  const app = await renderSignedInApp();
  app.server.interceptRoute('POST /auth/verify', (_request, runRoute) => {
    app.server.member = buildMember({ id: randomUUID(), displayName: 'Anna Berg' });
    return runRoute();
  });
  openValidLink(app);

  await pressButton('Use the link');
  await pressButton('Settings');

  expect(await screen.findByText('Anna Berg')).toBeVisible();
});

test('a typed code signs in', async () => {
  const { server } = await renderSignedOutApp();
  server.signInToken = TOKEN;
  await pressButton('I have a sign-in code');

  await typeInto('Sign-in code', TOKEN);
  await pressButton('Sign in with code');

  expect(await screen.findByText('Synced')).toBeVisible();
});

test('an incomplete code is refused beside its field', async () => {
  await renderSignedOutApp();
  await pressButton('I have a sign-in code');

  await typeInto('Sign-in code', 'ABCD-EFGH');
  await pressButton('Sign in with code');

  expect(await screen.findByText('Enter all 16 letters and digits of the code.')).toBeVisible();
});
