import type { MonthSetting } from '../domain/records';
import type { Transaction } from './Database';
import { findRecord, saveLocalEdit } from './recordRepository';
import { assertMonthUnlocked } from './reportRepository';

export type MonthSettingChange =
  Pick<MonthSetting, 'month' | 'assistantGoalHours'> | Pick<MonthSetting, 'month' | 'priorHours'>;

const EMPTY_SETTING = { assistantGoalHours: null, priorHours: null, deleted: false };

/** Changes one field of each month's setting and keeps the other. */
export async function updateMonthSettings(
  transaction: Transaction,
  changes: MonthSettingChange[],
  now: Date,
): Promise<void> {
  for (const change of changes) {
    await assertMonthUnlocked(transaction, change.month);
    const storedSetting = await findRecord(transaction, 'monthSettings', change.month);
    const setting = storedSetting && !storedSetting.deleted ? storedSetting : EMPTY_SETTING;
    await saveLocalEdit(transaction, 'monthSettings', { ...setting, ...change }, now);
  }
}
