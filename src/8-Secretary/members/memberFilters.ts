import type { AdminMember } from '../../domain/records';

export const MEMBER_FILTERS = [
  'all',
  'publisher',
  'assistant',
  'regular',
  'secretary',
  'notJoined',
  'removed',
] as const;

export type MemberFilter = (typeof MEMBER_FILTERS)[number];

export function isAwaitingSignIn({ accessStatus }: AdminMember): boolean {
  return accessStatus === 'invited' || accessStatus === 'invitation_unsent';
}

/** A secretary also matches the role that they report as. */
export function matchesFilter(member: AdminMember, filter: MemberFilter): boolean {
  if (!member.active) {
    return filter === 'removed';
  }
  if (filter === 'notJoined') {
    return isAwaitingSignIn(member);
  }
  return filter === 'all' || filter === member.role || filter === member.reportingRole;
}

/** The groups that have an active member, with "Group 2" before "Group 10". */
export function listGroupNames(members: readonly AdminMember[]): string[] {
  const names = members.flatMap(({ active, groupName }) => (active && groupName ? groupName : []));
  return [...new Set(names)].sort(new Intl.Collator(undefined, { numeric: true }).compare);
}
