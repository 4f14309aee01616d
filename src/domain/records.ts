import type { Schemas } from '../api/schemas';

/** A date without a time zone, as `YYYY-MM-DD`. */
export type CalendarDate = string;
/** A calendar month, as `YYYY-MM`. */
export type Month = string;
/** A UTC instant in the format of `Date.toISOString()`, which sorts as text. */
export type Instant = string;

export type ReportingRole = Schemas['ReportingRole'];
export type Role = Schemas['Role'];
export type ReportStatus = Schemas['ReportStatus'];
export type ContactStatus = Schemas['ContactStatus'];
export type Language = Schemas['Language'];

export type Congregation = Schemas['Congregation'];
export type RolePeriod = Schemas['RolePeriod'];
export type Member = Schemas['Member'];
/** A member as their secretary sees them. */
export type AdminMember = Schemas['AdminMember'];
export type LogEntry = Schemas['LogEntry'];
export type Contact = Schemas['Contact'];
export type Visit = Schemas['Visit'];
export type MonthSetting = Schemas['MonthSetting'];
export type Talk = Schemas['Talk'];
/** The phone identifies a report by its month; only the server assigns an id. */
export type Report = Omit<Schemas['Report'], 'id'>;

/** The signed-in member and their congregation. */
export interface Profile {
  member: Member;
  congregation: Congregation;
}

export type SyncState = 'pending' | 'synced' | 'conflict' | 'rejected';

/** A record as the local database holds it. */
export type Stored<Fields> = Fields & { syncState: SyncState; rejectionCode: string | null };
