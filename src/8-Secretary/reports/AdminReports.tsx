import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/schemas';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { SectionedList, type ListSection } from '../../components/SectionedList';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import { getOpeningDate } from '../../domain/deadlines';
import { useFormatters } from '../../i18n/formatters';
import { useGetAdminReportsQuery, type ReportFilter } from '../../state/adminReportEndpoints';
import { useCongregationDate } from '../../state/hooks';
import { QueryStatus } from '../QueryStatus';
import { GroupFilter } from './GroupFilter';
import { MissingMemberRow } from './MissingMemberRow';
import { MonthCard } from './MonthCard';
import { ReportRow } from './ReportRow';
import { useRemindAction } from './useRemindAction';

type Item = Schemas['MissingMember'] | Schemas['ReceivedReport'];

interface AdminReportsProps {
  filter: ReportFilter;
  onFilterChange(filter: ReportFilter): void;
}

export function AdminReports({ filter, onFilterChange }: AdminReportsProps): ReactElement {
  const { t } = useTranslation('secretary');
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const query = useGetAdminReportsQuery(filter);
  const refreshProps = usePullToRefresh(query.refetch);
  const overview = query.currentData;
  const openingDate = getOpeningDate(filter.month);
  const isOpen = useCongregationDate() >= openingDate;
  const missingMembers = overview && isOpen ? overview.missingMembers : [];
  const receivedReports = overview?.receivedReports ?? [];
  const carriedReports = overview?.carriedReports ?? [];
  const notOpenMessage = t('reports.notOpen', { date: formatDate(openingDate, 'dayMonth') });
  const { remindAction, reminderSheet } = useRemindAction(filter, missingMembers);

  const sections: ListSection<Item>[] = [
    { key: 'missing', title: t('reports.missing'), action: remindAction, data: missingMembers },
    { key: 'carried', title: t('reports.carried'), data: carriedReports },
    { key: 'received', title: t('reports.received'), data: receivedReports },
  ];

  function startEntry(member: Schemas['MissingMember']): void {
    const ids = missingMembers.map(({ id }) => id);
    const index = ids.indexOf(member.id);
    const nextMemberIds = [...ids.slice(index + 1), ...ids.slice(0, index)];
    navigation.navigate('PaperReport', { filter, member, nextMemberIds });
  }

  function renderItem(item: Item): ReactElement {
    return 'accessStatus' in item ? (
      <MissingMemberRow member={item} onPress={() => startEntry(item)} />
    ) : (
      <ReportRow report={item} listMonth={filter.month} nextOpenMonth={overview?.nextOpenMonth} />
    );
  }

  function renderEmptyState(): ReactElement {
    return isOpen ? (
      <EmptyState
        icon="file-tray-outline"
        title={t('reports.emptyTitle')}
        message={t('reports.emptyMessage')}
      />
    ) : (
      <EmptyState icon="calendar-outline" title={t('record.notOpen')} message={notOpenMessage} />
    );
  }

  return (
    <>
      <SectionedList
        {...refreshProps}
        sections={sections}
        getItemKey={item => item.id}
        renderItem={renderItem}
        header={
          <>
            <GroupFilter
              groupNames={query.data?.groupNames ?? []}
              value={filter.groupName}
              onChange={groupName => onFilterChange({ ...filter, groupName })}
            />
            <MonthCard
              filter={filter}
              overview={isOpen ? overview : undefined}
              onMonthChange={month => onFilterChange({ ...filter, month })}
            />
            {!isOpen && carriedReports.length > 0 && (
              <Notice icon="calendar-outline" message={notOpenMessage} />
            )}
            {receivedReports.length > 0 && missingMembers.length === 0 && (
              <Notice tone="success" message={t('reports.complete')} />
            )}
            <QueryStatus query={query} />
          </>
        }
        empty={overview && renderEmptyState()}
      />
      {reminderSheet}
    </>
  );
}
