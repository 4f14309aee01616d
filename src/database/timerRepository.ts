import type { Timer } from '../domain/timer';
import type { Transaction } from './Database';
import { timer } from './schema';

export async function findTimer({ db }: Transaction): Promise<Timer | null> {
  const [row] = await db.select().from(timer);
  return row ?? null;
}

/** Replaces the stored timer with the result of `getNextTimer`. Null means no timer. */
export async function updateTimer(
  transaction: Transaction,
  getNextTimer: (currentTimer: Timer | null) => Timer | null,
): Promise<Timer | null> {
  const nextTimer = getNextTimer(await findTimer(transaction));
  await transaction.db.delete(timer);
  if (nextTimer) {
    await transaction.db.insert(timer).values(nextTimer);
  }
  return nextTimer;
}
