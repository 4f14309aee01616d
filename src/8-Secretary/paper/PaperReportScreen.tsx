import { useState, type ReactElement } from 'react';
import type { CalendarDate } from '../../domain/records';
import type { ScreenProps } from '../../navigation/routes';
import { useGetAdminReportsQuery } from '../../state/adminReportEndpoints';
import { PaperReportForm } from './PaperReportForm';

/** Enters or corrects one report, then moves on to those of `nextMemberIds` who are still missing. */
export function PaperReportScreen({ navigation, route }: ScreenProps<'PaperReport'>): ReactElement {
  const { filter, member, report, nextMemberIds = [] } = route.params;
  const { currentData: overview } = useGetAdminReportsQuery(filter);
  const [previousDate, setPreviousDate] = useState<CalendarDate>();
  const missingMembers = new Map(overview?.missingMembers.map(missing => [missing.id, missing]));
  const nextMembers = nextMemberIds.flatMap(id => missingMembers.get(id) ?? []);

  function showNextMember(handedInOn: CalendarDate): void {
    const [nextMember, ...laterMembers] = nextMembers;
    if (!navigation.isFocused()) {
      return;
    }
    if (nextMember) {
      setPreviousDate(handedInOn);
      navigation.setParams({ member: nextMember, nextMemberIds: laterMembers.map(({ id }) => id) });
    } else {
      navigation.goBack();
    }
  }

  return (
    <PaperReportForm
      key={member.id}
      month={filter.month}
      nextOpenMonth={overview?.nextOpenMonth ?? filter.month}
      member={member}
      report={report}
      previousDate={previousDate}
      remainingCount={nextMembers.length}
      onDone={showNextMember}
    />
  );
}
