/** A date without a time zone, as `YYYY-MM-DD`. */
export type CalendarDate = string;
/** A calendar month, as `YYYY-MM`. */
export type Month = string;
/** A UTC instant in the format of `Date.toISOString()`, which sorts as text. */
export type Instant = string;

export type ReportingRole = 'publisher' | 'assistant' | 'regular';
export type Role = ReportingRole | 'secretary';
export type ReportStatus = 'draft' | 'submitted' | 'received' | 'late';
export type ContactStatus = 'active' | 'study' | 'not_interested' | 'moved';
export type Language = 'en' | 'es' | 'pt' | 'fr' | 'de';

export type Congregation = {
  id: string;
  name: string;
  code: string;
  deadlineDay: number;
  timezone: string;
};
export type RolePeriod = {
  fromMonth: Month;
  reportingRole: ReportingRole;
  monthlyGoalHours: number | null;
};
export type Member = {
  id: string;
  congregationId: string;
  displayName: string;
  email: string | null;
  role: Role;
  reportingRole: ReportingRole;
  monthlyGoalHours: number | null;
  roleHistory: RolePeriod[];
  firstReportMonth: Month;
  groupName: string | null;
  active: boolean;
  createdAt: Instant;
  language: Language;
  hasPassword: boolean;
};
export type LogEntry = {
  id: string;
  date: CalendarDate;
  minutes: number;
  returnVisits: number;
  note: string | null;
  isCredit: boolean;
  updatedAt: Instant;
  deleted: boolean;
};
export type Contact = {
  id: string;
  label: string;
  address: string;
  photoId: string | null;
  topics: string[];
  nextVisitAt: CalendarDate | null;
  status: ContactStatus;
  updatedAt: Instant;
  deleted: boolean;
};
export type Visit = {
  id: string;
  contactId: string;
  date: CalendarDate;
  topic: string;
  note: string | null;
  updatedAt: Instant;
  deleted: boolean;
};
export type MonthSetting = {
  month: Month;
  assistantGoalHours: 15 | 30 | null;
  priorHours: number | null;
  updatedAt: Instant;
  deleted: boolean;
};
export type Report = {
  month: Month;
  status: ReportStatus;
  participated: boolean;
  hours: number;
  prefilledHours: number | null;
  creditHours: number;
  returnVisits: number;
  studies: number;
  comments: string | null;
  reportingRole: ReportingRole;
  submittedAt: Instant | null;
  receivedAt: Instant | null;
  enteredByName: string | null;
  countedMonth: Month | null;
  updatedAt: Instant;
};
export type Talk = {
  id: string;
  date: Instant;
  title: string;
  speaker: string;
  originCongregation: string | null;
  updatedBy: string | null;
  updatedAt: Instant;
  deleted: boolean;
};

/** The signed-in member and their congregation. */
export interface Profile {
  member: Member;
  congregation: Congregation;
}

export type SyncState = 'pending' | 'synced' | 'conflict' | 'rejected';

/** A record as the local database holds it. */
export type Stored<Record> = Record & { syncState: SyncState; rejectionCode: string | null };
