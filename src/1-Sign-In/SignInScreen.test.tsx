import { fireEvent, screen } from '@testing-library/react-native';
import { renderSignedOutApp } from '../../test/renderApp';
import { pressButton, submitSignInForm, typeInto } from '../../test/screenActions';

test('the right password opens Home', async () => {
  const { server } = await renderSignedOutApp();

  await submitSignInForm(server.password);

  expect(await screen.findByText('Synced')).toBeVisible();
});

test('a wrong password shows the reason and keeps what was typed', async () => {
  await renderSignedOutApp();

  await submitSignInForm('wrong');

  expect(await screen.findByText(/The code, e-mail or password isn’t right/)).toBeVisible();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ruth@example.org');
});

test('an empty form shows an error for each field and sends nothing', async () => {
  const { server } = await renderSignedOutApp();

  await pressButton('Sign in');

  expect(await screen.findAllByRole('alert')).toHaveLength(3);
  expect(server.requestLog).toEqual([]);
});

test('an account that is not a member is sent to the secretary', async () => {
  const { server } = await renderSignedOutApp({ member: { active: false } });

  await submitSignInForm(server.password);

  expect(await screen.findByText('Ask your secretary for access')).toBeVisible();
});

test('an unreachable server asks for another try', async () => {
  const { server } = await renderSignedOutApp();
  server.isOffline = true;

  await submitSignInForm(server.password);

  expect(await screen.findByText(/Check your connection and try again/)).toBeVisible();
});

test('a request that times out asks for another try', async () => {
  const { server } = await renderSignedOutApp();
  server.interceptRoute('POST /auth/login', () => new Promise(() => {}));

  await submitSignInForm(server.password);

  expect(await screen.findByText('The server took too long to answer. Try again.')).toBeVisible();
});

test('a rate limit says how long to wait', async () => {
  const { server } = await renderSignedOutApp();
  server.interceptRoute('POST /auth/login', () =>
    Response.json(
      { code: 'rate_limited', message: '' },
      { status: 429, headers: { 'Retry-After': '601' } },
    ),
  );

  await submitSignInForm(server.password);

  expect(await screen.findByText('Too many attempts. Try again in 11 minutes.')).toBeVisible();
});

test('submitting by keyboard during a request starts no second session', async () => {
  const { server } = await renderSignedOutApp();

  await submitSignInForm(server.password);
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await screen.findByText('Synced');

  expect(server.requestLog.filter(route => route === 'POST /auth/login')).toHaveLength(1);
});

test('a sign-in link can be requested without a password', async () => {
  const { server } = await renderSignedOutApp();
  await typeInto('Congregation code', 'k7m2qd');
  await typeInto('E-mail', 'ruth@example.org ');

  await pressButton('E-mail me a sign-in link');

  expect(await screen.findByText('Check your e-mail')).toBeVisible();
  expect(server.requestLog).toEqual(['POST /auth/magic']);
});
