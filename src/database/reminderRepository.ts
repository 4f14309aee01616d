import { eq } from 'drizzle-orm';
import { isSubmitted } from '../domain/monthSummary';
import type { ReminderRecords } from '../domain/reminders';
import type { Transaction } from './Database';
import { selectRecords } from './recordRepository';
import { contacts } from './schema';

export async function getReminderRecords(transaction: Transaction): Promise<ReminderRecords> {
  const reports = await selectRecords(transaction, 'reports');
  const contactRows = await transaction.db
    .select({ nextVisitAt: contacts.nextVisitAt })
    .from(contacts)
    .where(eq(contacts.deleted, false));
  return {
    submittedMonths: reports.filter(isSubmitted).map(report => report.month),
    nextVisitDates: contactRows.flatMap(row => row.nextVisitAt ?? []),
  };
}
