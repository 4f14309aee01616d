import { signInToApi } from '../devServer/devApi';
import { openLink } from '../e2e/support/actions';
import { createMemberWithLog, logPresetDuration, pullServerRecords } from '../e2e/support/activity';
import { pressButton, signIn } from '../e2e/support/fixtures';
import { createSecretaryAndPublisher } from '../e2e/support/meetings';
import { closeSheet, fillField, suspendRequests } from './support/actions';
import { test } from './support/fixtures';
import { inspectScene } from './support/inspectScene';

test('signing in with a password', async ({ openPhone, sample }) => {
  const phone = await openPhone();
  await inspectScene(phone, 'SignIn/empty', 'Sheaf');
  await pressButton(phone, 'Sign in');
  await inspectScene(phone, 'SignIn/invalid', /^Enter the 6 letters/);
  await signIn(phone, sample.outsider);
  await inspectScene(phone, 'SignIn/denied', 'Ask your secretary for access');
  await phone.context().setOffline(true);
  await pressButton(phone, 'Sign in');
  await inspectScene(phone, 'SignIn/offline', /can’t reach the server/);
});

test('signing in with a link or a code', async ({ openPhone }) => {
  const account = await createMemberWithLog('publisher');
  const phone = await openPhone();
  await fillField(phone, 'Congregation code', account.congregationCode);
  await fillField(phone, 'E-mail', account.email);
  await pressButton(phone, 'E-mail me a sign-in link');
  await inspectScene(phone, 'SignInCode/sent', 'Check your e-mail');
  const failRequests = await suspendRequests(phone, /auth\/verify/);
  await openLink(phone, 'sheaf://sign-in?token=AAAABBBBCCCCDDDD');
  await inspectScene(phone, 'SignInLink/loading', 'Signing you in…');
  failRequests();
  await inspectScene(phone, 'SignInLink/error', 'This link didn’t work');
});

test('an expired session with an unsent entry', async ({ openPhone, sample }) => {
  const account = await createMemberWithLog('regular');
  const phone = await openPhone(account);
  await phone.context().setOffline(true);
  await logPresetDuration(phone, '2 h');
  const api = await signInToApi(account);
  await api.put('/me/password', {
    currentPassword: account.password,
    newPassword: 'a new password',
  });
  await phone.context().setOffline(false);
  await inspectScene(phone, 'SignIn/expired', 'Please sign in again');
  await signIn(phone, sample.publisher);
  await inspectScene(phone, 'SignIn/other-account-sheet', 'Erase and sign in');
  await closeSheet(phone);
  await pressButton(phone, /^Export or erase/);
  await inspectScene(phone, 'LocalData/default', 'Your data');
});

test('a removed member', async ({ openPhone }) => {
  const [secretary, publisher] = await createSecretaryAndPublisher();
  const phone = await openPhone(publisher);
  const { member } = await pullServerRecords(publisher);
  const api = await signInToApi(secretary);
  await api.delete(`/admin/members/${member.id}`);
  await inspectScene(phone, 'AccessDenied/default', 'Ask your secretary for access');
});
