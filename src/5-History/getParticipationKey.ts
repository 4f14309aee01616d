import { getCountedFigures } from '../domain/history';
import type { MonthSummary } from '../domain/monthSummary';

/** The month's key under `participation` in the `history` translations. */
export function getParticipationKey(summary: MonthSummary): 'yes' | 'no' | 'unknown' {
  const { participated } = getCountedFigures(summary);
  if (participated === null) {
    return 'unknown';
  }
  return participated ? 'yes' : 'no';
}
