import { v4 as createUuid } from 'uuid';
import type {
  Congregation,
  Contact,
  LogEntry,
  Member,
  MonthSetting,
  Report,
  Talk,
  Visit,
} from '../src/domain/records';

/** 11:00 on Friday 3 April in New York: March's report is due on 20 April. */
export const DEFAULT_NOW = '2026-04-03T15:00:00.000Z';

const CONGREGATION_ID = '00000000-0000-4000-8000-00000000c001';
const UPDATED_AT = '2026-03-01T12:00:00.000Z';

export function buildCongregation(overrides: Partial<Congregation> = {}): Congregation {
  return {
    id: CONGREGATION_ID,
    name: 'Riverside',
    code: 'K7M2QD',
    deadlineDay: 20,
    timezone: 'America/New_York',
    syncEpoch: '00000000-0000-4000-8000-00000000e001',
    ...overrides,
  };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  const { role = 'regular', firstReportMonth = '2026-03' } = overrides;
  const { reportingRole = role === 'secretary' ? 'publisher' : role } = overrides;
  const { monthlyGoalHours = reportingRole === 'publisher' ? null : 50 } = overrides;
  return {
    id: '00000000-0000-4000-8000-00000000a001',
    congregationId: CONGREGATION_ID,
    displayName: 'Ruth Okafor',
    email: 'ruth@example.org',
    role,
    reportingRole,
    monthlyGoalHours,
    roleHistory: [{ fromMonth: firstReportMonth, reportingRole, monthlyGoalHours }],
    firstReportMonth,
    groupName: null,
    active: true,
    createdAt: UPDATED_AT,
    language: 'en',
    hasPassword: true,
    ...overrides,
  };
}

export function buildLogEntry(overrides: Partial<LogEntry> = {}): LogEntry {
  return {
    id: createUuid(),
    date: '2026-03-01',
    minutes: 60,
    returnVisits: 0,
    note: null,
    isCredit: false,
    updatedAt: UPDATED_AT,
    deleted: false,
    ...overrides,
  };
}

export function buildContact(overrides: Partial<Contact> = {}): Contact {
  return {
    id: createUuid(),
    label: 'Tom Adeyemi',
    address: '42 Hill Road',
    photoId: null,
    topics: [],
    nextVisitAt: null,
    status: 'active',
    updatedAt: UPDATED_AT,
    deleted: false,
    ...overrides,
  };
}

export function buildVisit(overrides: Partial<Visit> & Pick<Visit, 'contactId'>): Visit {
  return {
    id: createUuid(),
    date: '2026-03-01',
    topic: 'Prayer',
    note: null,
    updatedAt: UPDATED_AT,
    deleted: false,
    ...overrides,
  };
}

export function buildMonthSetting(overrides: Partial<MonthSetting> = {}): MonthSetting {
  return {
    month: '2026-03',
    assistantGoalHours: null,
    priorHours: null,
    updatedAt: UPDATED_AT,
    deleted: false,
    ...overrides,
  };
}

export function buildReport(overrides: Partial<Report> = {}): Report {
  const submittedAt = '2026-04-01T12:00:00.000Z';
  const { hours = 10 } = overrides;
  return {
    month: '2026-03',
    status: 'received',
    participated: true,
    hours,
    prefilledHours: hours,
    creditHours: 0,
    returnVisits: 0,
    studies: 0,
    comments: null,
    reportingRole: 'regular',
    submittedAt,
    receivedAt: submittedAt,
    enteredByName: null,
    countedMonth: null,
    updatedAt: submittedAt,
    ...overrides,
  };
}

export function buildTalk(overrides: Partial<Talk> = {}): Talk {
  return {
    id: createUuid(),
    date: '2026-04-19T14:00:00.000Z',
    title: 'Lessons from the harvest',
    speaker: 'Marco Bellini',
    originCongregation: null,
    updatedBy: null,
    updatedAt: UPDATED_AT,
    deleted: false,
    ...overrides,
  };
}
