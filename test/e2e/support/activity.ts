import type { Page } from '@playwright/test';
import type { Schemas } from '../../../src/api/schemas';
import type { LogEntry, Role } from '../../../src/domain/records';
import { buildLogEntry } from '../../builders';
import { createCongregation, signInToApi, type Account } from '../../devServer/devApi';
import { chooseOption } from './actions';
import { pressButton } from './fixtures';

/** Creates a member who has reported since March 2026 and has `entries` on the server. */
export async function createMemberWithLog(
  role: Role,
  entries: Partial<LogEntry>[] = [],
): Promise<Account> {
  const [account] = await createCongregation([
    {
      displayName: 'Ruth Okafor',
      role,
      firstReportMonth: '2026-03',
      monthlyGoalHours: role === 'regular' ? 50 : undefined,
    },
  ]);
  const api = await signInToApi(account);
  await api.post('/sync/push', { logEntries: entries.map(buildLogEntry) });
  return account;
}

export async function pullServerRecords(account: Account): Promise<Schemas['PullResponse']> {
  const api = await signInToApi(account);
  return (await api.get('/sync/pull', { params: { since: 0 } })).data;
}

export async function submitOpenReport(phone: Page): Promise<void> {
  await pressButton(phone, 'Submit report');
  await pressButton(phone, 'Confirm and submit');
}

/** Logs one of the preset durations, such as "2 h", from Home. */
export async function logPresetDuration(phone: Page, duration: string): Promise<void> {
  await pressButton(phone, 'Log');
  await chooseOption(phone, duration);
  await pressButton(phone, 'Save');
}

export async function logTypedDuration(
  phone: Page,
  duration: { hours: string; minutes: string },
): Promise<void> {
  await pressButton(phone, 'Log');
  await phone.getByRole('textbox', { name: 'Hours' }).fill(duration.hours);
  await phone.getByRole('textbox', { name: 'Minutes' }).fill(duration.minutes);
  await pressButton(phone, 'Save');
}
