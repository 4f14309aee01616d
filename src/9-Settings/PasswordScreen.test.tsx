import { screen } from '@testing-library/react-native';
import { renderSignedInApp } from '../../test/renderApp';
import { pressButton, typeInto } from '../../test/screenActions';
import type { InMemoryServer } from '../../test/server/InMemoryServer';
import { buildErrorResponse } from '../../test/server/routes';

const ROUTE = 'PUT /me/password';
const NEW_PASSWORD = 'a new password';

async function openPasswordScreen({ hasPassword = true } = {}) {
  const { server } = await renderSignedInApp({ member: { hasPassword } });
  const requestBodies = server.recordRequestBodies(ROUTE, () => {
    server.member = { ...server.member, hasPassword: true };
    return Response.json(server.member);
  });
  await pressButton('Settings');
  await pressButton('Account: Ruth Okafor');
  await pressButton(/password/);
  return { server, requestBodies };
}

async function submitNewPassword(password = NEW_PASSWORD) {
  await typeInto('New password', password);
  await pressButton('Save password');
}

async function signInByMailedCode(server: InMemoryServer) {
  await pressButton('I forgot my password');
  await screen.findByText('Check your e-mail');
  await typeInto('Sign-in code', server.signInToken);
  await pressButton('Sign in with code');
  await screen.findByText(/You’re signed in/);
}

test('a first password needs no current one', async () => {
  const { requestBodies } = await openPasswordScreen({ hasPassword: false });

  await submitNewPassword();

  await screen.findByRole('button', { name: 'Change password' });
  expect(requestBodies).toEqual([{ newPassword: NEW_PASSWORD }]);
});

test('a short password is refused beside its field', async () => {
  await openPasswordScreen({ hasPassword: false });

  await submitNewPassword('short');

  expect(await screen.findByRole('alert')).toHaveTextContent(/at least 8 characters/);
});

test('a wrong current password is named', async () => {
  const { server } = await openPasswordScreen();
  server.interceptRoute(ROUTE, () => buildErrorResponse(403, 'wrong_password'));
  await typeInto('Current password', 'wrong');

  await submitNewPassword();

  expect(await screen.findByText('That isn’t your current password.')).toBeVisible();
});

test('a mailed code stands in for a forgotten password', async () => {
  const { server, requestBodies } = await openPasswordScreen();
  await signInByMailedCode(server);

  await submitNewPassword();

  await screen.findByText('Your password is saved.');
  expect(requestBodies).toEqual([{ newPassword: NEW_PASSWORD }]);
});

test('the current password is asked for again once the server requires it', async () => {
  const { server } = await openPasswordScreen();
  await signInByMailedCode(server);
  server.interceptRoute(ROUTE, () => buildErrorResponse(403, 'current_password_required'));

  await submitNewPassword();

  expect(await screen.findByLabelText('Current password')).toBeVisible();
});

test('keeping on editing after Close keeps the typed password', async () => {
  await openPasswordScreen();
  await typeInto('New password', NEW_PASSWORD);

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
});

test('discarding after Close returns to Account', async () => {
  await openPasswordScreen();
  await typeInto('New password', NEW_PASSWORD);

  await pressButton('Close');
  await pressButton('Discard changes');

  expect(await screen.findByRole('heading', { name: 'Account' })).toBeVisible();
});
