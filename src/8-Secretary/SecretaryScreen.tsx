import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionScreen } from '../components/SectionScreen';
import { SegmentedControl } from '../components/SegmentedControl';
import { getLatestOpenMonth } from '../domain/deadlines';
import type { ReportFilter } from '../state/adminReportEndpoints';
import { useCongregationDate } from '../state/hooks';
import { SPACING } from '../theme';
import { MembersMenu } from './MembersMenu';
import { MemberList } from './members/MemberList';
import { AdminReports } from './reports/AdminReports';
import { ExportReportsButton } from './reports/ExportReportsButton';

const TABS = ['reports', 'members'] as const;

type Tab = (typeof TABS)[number];

export function SecretaryScreen(): ReactElement {
  const { t } = useTranslation(['secretary', 'common']);
  const latestMonth = getLatestOpenMonth(useCongregationDate());
  const [tab, setTab] = useState<Tab>('reports');
  const [filter, setFilter] = useState<ReportFilter>({ month: latestMonth });
  return (
    <SectionScreen
      title={t('common:sections.Secretary')}
      actions={tab === 'reports' ? <ExportReportsButton filter={filter} /> : <MembersMenu />}
    >
      <View style={styles.tabs}>
        <SegmentedControl<Tab>
          options={TABS.map(value => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'reports' ? (
        <AdminReports filter={filter} onFilterChange={setFilter} />
      ) : (
        <MemberList />
      )}
    </SectionScreen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
