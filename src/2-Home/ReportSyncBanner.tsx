import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../components/Banner';
import type { Report, Stored } from '../domain/records';
import { useFormatters } from '../i18n/formatters';

/** Says that the server refused or superseded a report, which can happen long after it was sent. */
export function ReportSyncBanner({ reports }: { reports: Stored<Report>[] }): ReactElement | null {
  const { t } = useTranslation('home');
  const { formatMonth } = useFormatters();
  const navigation = useNavigation();
  const report = reports.find(({ syncState }) => ['rejected', 'conflict'].includes(syncState));
  if (!report) {
    return null;
  }
  const month = formatMonth(report.month);
  const isRejected = report.syncState === 'rejected';
  return (
    <Banner
      icon="alert-circle-outline"
      tone={isRejected ? 'danger' : 'warning'}
      title={isRejected ? t('report.rejected', { month }) : t('report.superseded', { month })}
      action={{
        label: t('report.showReason'),
        onPress: () => navigation.navigate('Report', { month: report.month }),
      }}
    />
  );
}
