// No test touches the observed phone after the change, so only its socket can have told it.
import type { Page } from '@playwright/test';
import type { Schemas } from '../../src/api/schemas';
import { buildTalk } from '../builders';
import { signInToApi, type Account } from '../devServer/devApi';
import { createMemberWithLog, logPresetDuration, submitOpenReport } from './support/activity';
import {
  expect,
  expectSynced,
  getVisibleText,
  openSection,
  pressButton,
  signIn,
  test,
} from './support/fixtures';
import { addTalk, createSecretaryAndPublisher } from './support/meetings';

/** Waits until the sync that the socket's `ready` message starts cannot see a later change. */
async function signInAndConnect(phone: Page, account: Account): Promise<Page> {
  const pullAfterReady = phone
    .waitForEvent('websocket')
    .then(socket => socket.waitForEvent('framereceived'))
    .then(() => phone.waitForResponse(/\/sync\/pull/));
  await Promise.all([pullAfterReady, signIn(phone, account)]);
  await expectSynced(phone);
  return phone;
}

test("an entry appears on the member's other phone", async ({ openPhone }) => {
  const account = await createMemberWithLog('regular');
  const observedPhone = await signInAndConnect(await openPhone(), account);
  await openSection(observedPhone, 'History');
  const phone = await openPhone(account);

  await logPresetDuration(phone, '2 h');

  await expect(observedPhone.getByRole('radio', { name: 'April 2026: 2 h' })).toBeVisible();
});

test("a talk appears on a publisher's phone", async ({ openPhone }) => {
  const [secretary, publisher] = await createSecretaryAndPublisher();
  const observedPhone = await signInAndConnect(await openPhone(), publisher);
  await openSection(observedPhone, 'Meetings');

  await addTalk(await openPhone(secretary), 'Honesty at work');

  await expect(getVisibleText(observedPhone, 'Honesty at work')).toBeVisible();
});

test("a report appears on the secretary's open screen", async ({ openPhone }) => {
  const [secretary, publisher] = await createSecretaryAndPublisher();
  const observedPhone = await signInAndConnect(await openPhone(), secretary);
  await openSection(observedPhone, 'Secretary');
  await expect(observedPhone.getByLabel('Received: 0')).toBeVisible();
  const phone = await openPhone(publisher);

  await pressButton(phone, 'Yes');
  await submitOpenReport(phone);

  await expect(observedPhone.getByLabel('Received: 1')).toBeVisible();
});

test('a session that a password change revokes asks for sign-in', async ({ openPhone }) => {
  const account = await createMemberWithLog('regular');
  const observedPhone = await signInAndConnect(await openPhone(), account);
  const api = await signInToApi(account);

  await api.put('/me/password', {
    currentPassword: account.password,
    newPassword: `${account.password}-changed`,
  });

  await expect(getVisibleText(observedPhone, 'Please sign in again')).toBeVisible();
});

test('a removed member sees the access message', async ({ openPhone }) => {
  const [secretary, publisher] = await createSecretaryAndPublisher();
  const observedPhone = await signInAndConnect(await openPhone(), publisher);
  const api = await signInToApi(secretary);
  const { data: members } = await api.get<Schemas['AdminMember'][]>('/admin/members');

  await api.delete(`/admin/members/${members.find(({ role }) => role === 'publisher')?.id}`);

  await expect(getVisibleText(observedPhone, 'Ask your secretary for access')).toBeVisible();
});

test("a deletion request signs the member's other phone out", async ({ openPhone }) => {
  const account = await createMemberWithLog('regular', [{ date: '2026-04-02' }]);
  const observedPhone = await signInAndConnect(await openPhone(), account);
  await openSection(observedPhone, 'History');
  await pressButton(observedPhone, /^April/);
  const api = await signInToApi(account);

  await api.post('/deletion-requests');

  await expect(observedPhone.getByLabel('Congregation code')).toBeEmpty();
});

test('updates resume after the phone was offline', async ({ openPhone }) => {
  const [secretary, publisher] = await createSecretaryAndPublisher();
  const observedPhone = await signInAndConnect(await openPhone(), publisher);
  await openSection(observedPhone, 'Meetings');
  const api = await signInToApi(secretary);
  const missedTalk = buildTalk();
  await observedPhone.context().setOffline(true);
  await api.put(`/talks/${missedTalk.id}`, missedTalk);
  await observedPhone.context().setOffline(false);
  await expect(getVisibleText(observedPhone, missedTalk.title)).toBeVisible();

  await addTalk(await openPhone(secretary), 'Honesty at work');

  await expect(getVisibleText(observedPhone, 'Honesty at work')).toBeVisible();
});
