import type { Page } from '@playwright/test';
import { createCongregation, listMail, signInToApi, type Account } from '../devServer/devApi';
import {
  expect,
  expectSynced,
  getVisibleText,
  pressButton,
  signIn,
  test,
} from './support/fixtures';

const RUTH = { displayName: 'Ruth Okafor', role: 'regular' } as const;

/** Asks for a sign-in link on the Sign-in screen, and resolves the text of the mail. */
async function requestSignInMail(phone: Page, account: Account): Promise<string> {
  await phone.getByLabel('Congregation code').fill(account.congregationCode);
  await phone.getByLabel('E-mail', { exact: true }).fill(account.email);
  await pressButton(phone, 'E-mail me a sign-in link');
  await expect.poll(() => listMail(account.email)).toHaveLength(1);
  const [mail] = await listMail(account.email);
  return String(mail?.text);
}

test('acceptance 11: an account that is not a member sees the access message and no data', async ({
  openPhone,
}) => {
  const [, outsider] = await createCongregation([RUTH, { displayName: 'Sam Reyes', role: null }]);
  const phone = await openPhone();

  await signIn(phone, outsider);

  await expect(getVisibleText(phone, 'Ask your secretary for access')).toBeVisible();
  await expect(phone.getByRole('tab')).toHaveCount(0);
  await expect(phone.getByText('Riverside')).toHaveCount(0);
});

test('acceptance 12: Delete my data files an open request and signs the member out', async ({
  openPhone,
}) => {
  const [account] = await createCongregation([RUTH]);
  const phone = await openPhone(account);
  await pressButton(phone, 'Settings');
  const response = phone.waitForResponse('**/deletion-requests');

  await pressButton(phone, 'Delete my data');
  await pressButton(phone, 'Delete everything');

  expect(await (await response).json()).toMatchObject({ status: 'open' });
  await expect(getVisibleText(phone, /Your request was sent/)).toBeVisible();
  await phone.reload();
  await expect(phone.getByLabel('Congregation code')).toHaveValue('');
  await expect(signInToApi(account)).rejects.toMatchObject({ status: 403 });
});

test('a mailed link signs in through the page that it opens', async ({ openPhone }) => {
  const [account] = await createCongregation([RUTH]);
  const phone = await openPhone();
  const mailText = await requestSignInMail(phone, account);
  const browserTab = await phone.context().newPage();

  await browserTab.goto(String(mailText.match(/http\S+/)));
  const appUrl = await browserTab.getByRole('link').getAttribute('href');
  await phone.evaluate(url => window.sheaf.links.openUrl(url), String(appUrl));

  await expectSynced(phone);
});

test('a typed code lets a member replace a forgotten password', async ({ openPhone }) => {
  const [account] = await createCongregation([RUTH]);
  const phone = await openPhone();
  const mailText = await requestSignInMail(phone, account);
  const code = String(mailText.match(/(?:[A-Z2-7]{4}-){3}[A-Z2-7]{4}/));
  await phone
    .getByRole('textbox', { name: 'Sign-in code' })
    .fill(code.toLowerCase().replaceAll('-', ' '));
  await pressButton(phone, 'Sign in with code');

  await pressButton(phone, 'Settings');
  await pressButton(phone, 'Account: Ruth Okafor');
  await pressButton(phone, 'Change password');
  await phone.getByLabel('New password').fill('a new password');
  await pressButton(phone, 'Save password');

  await expect(getVisibleText(phone, 'Your password is saved.')).toBeVisible();
  await expect(signInToApi({ ...account, password: 'a new password' })).resolves.toBeDefined();
});
