import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type {
  Congregation,
  ContactStatus,
  Member,
  ReportingRole,
  ReportStatus,
  SyncState,
} from '../domain/records';

/** SQLite uses a partial index only for a query that repeats the index's condition literally. */
export const IS_UNSYNCED = sql`sync_state <> 'synced'`;

const syncColumns = {
  updatedAt: text().notNull(),
  syncState: text().$type<SyncState>().notNull(),
  rejectionCode: text(),
};

const deletableSyncColumns = {
  ...syncColumns,
  deleted: integer({ mode: 'boolean' }).notNull(),
};

/** One row: the member who owns this database. */
export const profile = sqliteTable('profile', {
  memberId: text().primaryKey(),
  member: text({ mode: 'json' }).$type<Member>().notNull(),
  congregation: text({ mode: 'json' }).$type<Congregation>().notNull(),
});

/** At most one row. The timer belongs to this phone and does not sync. */
export const timer = sqliteTable('timer', {
  startDate: text().notNull(),
  accumulatedMilliseconds: integer().notNull(),
  runningSince: text(),
});

export const logEntries = sqliteTable(
  'log_entries',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    minutes: integer().notNull(),
    returnVisits: integer().notNull(),
    note: text(),
    isCredit: integer({ mode: 'boolean' }).notNull(),
    ...deletableSyncColumns,
  },
  table => [
    index('log_entries_by_date').on(
      table.deleted,
      table.date,
      table.isCredit,
      table.minutes,
      table.returnVisits,
    ),
    index('log_entries_unsynced').on(table.syncState).where(IS_UNSYNCED),
  ],
);

export const contacts = sqliteTable(
  'contacts',
  {
    id: text().primaryKey(),
    label: text().notNull(),
    address: text().notNull(),
    photoId: text(),
    topics: text({ mode: 'json' }).$type<string[]>().notNull(),
    nextVisitAt: text(),
    status: text().$type<ContactStatus>().notNull(),
    ...deletableSyncColumns,
  },
  table => [
    index('contacts_by_status').on(table.status, table.deleted, table.id),
    index('contacts_by_photo').on(table.photoId),
    index('contacts_unsynced').on(table.syncState).where(IS_UNSYNCED),
  ],
);

export const visits = sqliteTable(
  'visits',
  {
    id: text().primaryKey(),
    // Not a foreign key: a pulled visit can arrive a page before its contact.
    contactId: text().notNull(),
    date: text().notNull(),
    topic: text().notNull(),
    note: text(),
    ...deletableSyncColumns,
  },
  table => [
    index('visits_by_contact').on(table.contactId, table.deleted, table.date),
    index('visits_by_date').on(table.deleted, table.date),
    index('visits_unsynced').on(table.syncState).where(IS_UNSYNCED),
  ],
);

/** The images that `contacts.photoId` references, apart so that no list query reads them. */
export const photos = sqliteTable(
  'photos',
  {
    id: text().primaryKey(),
    syncState: syncColumns.syncState,
    rejectionCode: syncColumns.rejectionCode,
    // The last column, because SQLite reads through a long value to reach the columns after it.
    base64: text('base64').notNull(),
  },
  table => [index('photos_by_sync_state').on(table.syncState)],
);

export const monthSettings = sqliteTable('month_settings', {
  month: text().primaryKey(),
  assistantGoalHours: integer().$type<15 | 30>(),
  priorHours: integer(),
  ...deletableSyncColumns,
});

export const reports = sqliteTable('reports', {
  month: text().primaryKey(),
  status: text().$type<ReportStatus>().notNull(),
  participated: integer({ mode: 'boolean' }).notNull(),
  hours: integer().notNull(),
  prefilledHours: integer(),
  creditHours: integer().notNull(),
  returnVisits: integer().notNull(),
  studies: integer().notNull(),
  comments: text(),
  reportingRole: text().$type<ReportingRole>().notNull(),
  submittedAt: text(),
  receivedAt: text(),
  enteredByName: text(),
  countedMonth: text(),
  ...syncColumns,
});

export const talks = sqliteTable(
  'talks',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    title: text().notNull(),
    speaker: text().notNull(),
    originCongregation: text(),
    updatedBy: text(),
    ...deletableSyncColumns,
  },
  table => [
    index('talks_by_date').on(table.deleted, table.date),
    index('talks_unsynced').on(table.syncState).where(IS_UNSYNCED),
  ],
);
