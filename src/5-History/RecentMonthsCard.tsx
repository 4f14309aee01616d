import { useMemo, type ReactElement } from 'react';
import { getWholeHours } from '../domain/duration';
import { summarizeRecentMonths } from '../domain/history';
import type { SummaryInput } from '../domain/monthSummary';
import { HoursChartCard } from './HoursChartCard';
import { ParticipationCard } from './ParticipationCard';

/** A publisher need not log hours, and then sees the months of participation in place of bars. */
export function RecentMonthsCard({ input }: { input: SummaryInput }): ReactElement {
  const recentMonths = useMemo(() => summarizeRecentMonths(input), [input]);
  const hasHours = getWholeHours(recentMonths.totalMinutes) > 0;
  return hasHours || input.member.reportingRole !== 'publisher' ? (
    <HoursChartCard recentMonths={recentMonths} />
  ) : (
    <ParticipationCard recentMonths={recentMonths} />
  );
}
