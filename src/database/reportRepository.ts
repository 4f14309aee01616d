import { isPastDeadline, isReportOpen } from '../domain/deadlines';
import { AppError } from '../domain/errors';
import { isSubmitted } from '../domain/monthSummary';
import type { Congregation, Month } from '../domain/records';
import { createSubmittedReport, validateReport, type ReportSubmission } from '../domain/reports';
import type { Transaction } from './Database';
import { findRecord, saveLocalEdit } from './recordRepository';

export async function assertMonthUnlocked(transaction: Transaction, month: Month): Promise<void> {
  if (isSubmitted(await findRecord(transaction, 'reports', month))) {
    throw new AppError('month_locked', `The report for month ${month} is submitted.`);
  }
}

export async function submitReport(
  transaction: Transaction,
  { summary, values }: ReportSubmission,
  congregation: Congregation,
  now: Date,
): Promise<void> {
  const { month, reportingRole } = summary;
  const errorCode = isReportOpen(month, congregation, now)
    ? validateReport(values, reportingRole)
    : 'report_not_open';
  if (errorCode) {
    throw new AppError(errorCode, `The report for month ${month} is invalid: ${errorCode}.`);
  }
  await assertMonthUnlocked(transaction, month);
  const report = createSubmittedReport(summary, values, congregation, now);
  await saveLocalEdit(transaction, 'reports', report, now);
}

export async function unsubmitReport(
  transaction: Transaction,
  month: Month,
  congregation: Congregation,
  now: Date,
): Promise<void> {
  const report = await findRecord(transaction, 'reports', month);
  if (!isSubmitted(report)) {
    return;
  }
  if (isPastDeadline(month, congregation, now)) {
    throw new AppError('deadline_passed', `The deadline for month ${month} has passed.`);
  }
  await saveLocalEdit(
    transaction,
    'reports',
    { ...report, status: 'draft', submittedAt: null, receivedAt: null },
    now,
  );
}
