import { test as baseTest, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { DEFAULT_NOW } from '../../builders';
import { api, type Account } from '../../devServer/devApi';

interface Fixtures {
  /** The instant at which every clock stands when a test starts. */
  initialNow: string;
  clock: {
    now: string;
    /** Stops the server's clock and that of every phone at `now`. */
    setNow(now: string): Promise<void>;
  };
  /** Opens the app in a browser context of its own, and signs in if `account` is given. */
  openPhone(account?: Account, options?: BrowserContextOptions): Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  initialNow: [DEFAULT_NOW, { option: true }],

  clock: [
    async ({ browser, initialNow }, provide) => {
      const clock = {
        now: initialNow,
        async setNow(now: string) {
          clock.now = now;
          await api.put('/dev/clock', { now });
          for (const phone of browser.contexts().flatMap(context => context.pages())) {
            await setPhoneTime(phone, now);
          }
        },
      };
      await clock.setNow(initialNow);
      await provide(clock);
    },
    { auto: true },
  ],

  async openPhone({ browser, clock }, provide) {
    const pageErrors: Error[] = [];
    await provide(async (account, options) => {
      const phone = await (await browser.newContext(options)).newPage();
      phone.on('pageerror', error => pageErrors.push(error));
      await phone.addInitScript(now => {
        window.addEventListener('sheaf:configure', () =>
          window.sheaf.clock.setNow(sessionStorage.now ?? now),
        );
      }, clock.now);
      await phone.goto('/');
      if (account) {
        await signIn(phone, account);
        await expectSynced(phone);
      }
      return phone;
    });
    await Promise.all(browser.contexts().map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

/** Stops one phone's clock at `now`, also across a reload. */
export async function setPhoneTime(phone: Page, now: string): Promise<void> {
  await phone.evaluate(instant => {
    sessionStorage.now = instant;
    window.sheaf.clock.setNow(instant);
  }, now);
}

export async function signIn(phone: Page, account: Account): Promise<void> {
  await phone.getByLabel('Congregation code').fill(account.congregationCode);
  await phone.getByLabel('E-mail', { exact: true }).fill(account.email);
  await phone.getByLabel('Password', { exact: true }).fill(account.password);
  await pressButton(phone, 'Sign in');
}

/** Screens lower on the stack stay in the page, so text is looked up among what is visible. */
export function getVisibleText(phone: Page, text: string | RegExp) {
  return phone.getByText(text, { exact: true }).filter({ visible: true });
}

export function pressButton(phone: Page, name: string | RegExp): Promise<void> {
  return phone.getByRole('button', { name, exact: true }).click();
}

export function openSection(phone: Page, name: string): Promise<void> {
  return phone.getByRole('tab', { name, exact: true }).click();
}

/** Waits for Home's chip. */
export function expectSynced(phone: Page): Promise<void> {
  return expect(getVisibleText(phone, 'Synced')).toBeVisible();
}

export { expect };
