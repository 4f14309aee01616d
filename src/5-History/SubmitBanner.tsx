import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../components/Banner';
import type { MonthSummary, ReportState } from '../domain/monthSummary';
import { useFormatters } from '../i18n/formatters';

/** Leads to Report Submit. It renders nothing before the report opens or once it is submitted. */
export function SubmitBanner({ summary }: { summary: MonthSummary }): ReactElement | null {
  const { t } = useTranslation(['history', 'common']);
  const { formatDate, formatMonth } = useFormatters();
  const navigation = useNavigation();
  const { month, reportState, deadlineDate } = summary;
  const messages: Partial<Record<ReportState, string>> = {
    due: t('report.due', { date: formatDate(deadlineDate, 'dayMonth') }),
    overdue: t('report.overdue'),
    not_expected: t('report.notExpected'),
  };
  const message = messages[reportState];
  if (!message) {
    return null;
  }
  return (
    <Banner
      icon="document-text-outline"
      tone={reportState === 'not_expected' ? 'neutral' : 'warning'}
      title={t('common:titles.monthlyReport')}
      message={message}
      actionVariant="outline"
      action={{
        label: t('report.submit'),
        'aria-label': t('report.submitLabel', { month: formatMonth(month) }),
        onPress: () => navigation.navigate('Report', { month }),
      }}
    />
  );
}
