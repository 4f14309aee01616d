// The routes that only the development server has.
import { randomUUID } from 'node:crypto';
import axios from 'axios';
import type { Role } from '../../src/domain/records';
import { API_URL } from './environment';

export const api = axios.create({ baseURL: API_URL, adapter: 'fetch' });

interface MemberSeed {
  displayName: string;
  /** Null creates an account that is no member. */
  role: Role | null;
  monthlyGoalHours?: number;
  firstReportMonth?: string;
  groupName?: string;
}

export interface Account {
  congregationCode: string;
  email: string;
  password: string;
}

/** Creates a congregation that no other test uses, and resolves each member's account. */
export async function createCongregation(
  members: MemberSeed[],
  congregation: { name?: string; deadlineDay?: number; timezone?: string } = {},
): Promise<Account[]> {
  const logins = members.map(() => ({
    email: `${randomUUID().slice(0, 8)}@example.org`,
    password: randomUUID(),
  }));
  const { data } = await api.post('/dev/congregations', {
    name: 'Riverside',
    deadlineDay: 20,
    timezone: 'America/New_York',
    ...congregation,
    members: members.map((member, index) => ({ ...member, ...logins[index] })),
  });
  return logins.map(login => ({ congregationCode: data.code, ...login }));
}

/** An API client with a session of its own, for arranging data without going through screens. */
export async function signInToApi(account: Account) {
  const { data } = await api.post('/auth/login', account);
  return api.create({ headers: { Authorization: `Bearer ${data.token}` } });
}

export async function listMail(address: string) {
  const { data } = await api.get<{ to: string; subject: string; text: string }[]>('/dev/mail');
  return data.filter(mail => mail.to === address);
}
