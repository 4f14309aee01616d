import type { Page } from '@playwright/test';
import sampleAccounts from '../../../dev/accounts.json';
import { api, type Account } from '../../devServer/devApi';
import { test as endToEndTest, expect } from '../../e2e/support/fixtures';
import { restartApp } from './actions';
import { DEFAULT_VARIANT } from './variants';

/** 10:00 on Thursday 16 April in London: the month is half over and March's report is due. */
export const NOW = '2026-04-16T09:00:00.000Z';

const SAMPLE_EMAILS = {
  regular: 'ruth@example.org',
  assistant: 'anna@example.org',
  publisher: 'luis@example.org',
  secretary: 'david@example.org',
  newMember: 'nina@example.org',
  outsider: 'oscar@example.org',
};

interface TestOptions {
  /** Matches the console errors of a failure that a test causes on purpose. */
  expectedConsoleError: RegExp | null;
}

interface WorkerFixtures {
  /** Logins of the sample congregation. Tests share it, so they change its data only offline. */
  sample: Record<keyof typeof SAMPLE_EMAILS, Account>;
}

export const test = endToEndTest.extend<TestOptions, WorkerFixtures>({
  initialNow: NOW,
  expectedConsoleError: [null, { option: true }],

  sample: [
    async ({ browser: _browser }, provide) => {
      await api.put('/dev/clock', { now: NOW });
      const { data: congregationCode } = await api.post('/dev/sample-congregations');
      const accounts = Object.entries(SAMPLE_EMAILS).map(([name, email]) => {
        const { password } = sampleAccounts.find(account => account.email === email)!;
        return [name, { congregationCode, email, password }];
      });
      await provide(Object.fromEntries(accounts));
    },
    { scope: 'worker' },
  ],

  /** Opens a phone that follows the system's theme, and fails the test on a console warning. */
  async openPhone({ openPhone, expectedConsoleError }, provide) {
    const warnings: string[] = [];
    await provide(async account => {
      const phone = await openPhone(account, { colorScheme: DEFAULT_VARIANT.colorScheme });
      phone.on('console', message => {
        // The browser's own messages, such as one for a failed request, have no arguments.
        if (['warning', 'error'].includes(message.type()) && message.args().length > 0) {
          warnings.push(message.text());
        }
      });
      await followSystemTheme(phone);
      return phone;
    });
    expect(warnings.filter(text => !expectedConsoleError?.test(text))).toEqual([]);
  },
});

/** Signing in resets the appearance, so this must follow it. */
export async function followSystemTheme(phone: Page): Promise<void> {
  await restartApp(phone, () =>
    window.sheaf.settingsStorage.setItem('settings', JSON.stringify({ appearance: 'system' })),
  );
  await expect(phone.getByRole('heading').first()).toBeVisible();
}
