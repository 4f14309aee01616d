import type { Profile } from '../domain/records';
import type { Transaction } from './Database';
import { profile } from './schema';

export async function findProfile({ db }: Transaction): Promise<Profile | null> {
  const [row] = await db
    .select({ member: profile.member, congregation: profile.congregation })
    .from(profile);
  return row ?? null;
}

export async function saveProfile(
  { db }: Transaction,
  { member, congregation }: Profile,
): Promise<void> {
  await db.delete(profile);
  await db.insert(profile).values({ memberId: member.id, member, congregation });
}
