import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { SubmittedReportCard } from '../components/records/SubmittedReportCard';
import { useReportFigureLines } from '../components/records/useReportFigureLines';
import { showFailureToast } from '../components/toast';
import type { MonthSummary } from '../domain/monthSummary';
import type { Report } from '../domain/records';
import { useFormatters } from '../i18n/formatters';
import { useServices } from '../platform/ServicesContext';
import { useProfile } from '../state/hooks';
import { ReportLayout } from './ReportLayout';

interface SubmittedReportViewProps {
  summary: MonthSummary;
  report: Report;
}

export function SubmittedReportView({ summary, report }: SubmittedReportViewProps): ReactElement {
  const { t } = useTranslation(['report', 'common']);
  const navigation = useNavigation();
  const { shareSheet } = useServices();
  const reportText = useReportText(report);

  return (
    <ReportLayout
      summary={summary}
      footer={<Button label={t('common:actions.done')} onPress={navigation.goBack} />}
    >
      <SubmittedReportCard summary={summary} />
      <ListGroup>
        <ListRow
          icon="share-outline"
          title={t('share.action')}
          onPress={() => shareSheet.shareText(reportText).catch(showFailureToast)}
        />
      </ListGroup>
    </ReportLayout>
  );
}

function useReportText(report: Report): string {
  const { t } = useTranslation(['report', 'common']);
  const { formatMonth } = useFormatters();
  const { member } = useProfile();
  const figureLines = useReportFigureLines(report);
  const commentLines = report.comments
    ? [{ label: t('fields.comments'), value: report.comments }]
    : [];
  return [
    t('share.title', { month: formatMonth(report.month, 'monthYear') }),
    t('share.author', {
      name: member.displayName,
      role: t(`common:roles.${report.reportingRole}`),
    }),
    '',
    ...[...figureLines, ...commentLines].map(({ label, value }) =>
      t('common:form.labelWithValue', { label, value }),
    ),
  ].join('\n');
}
