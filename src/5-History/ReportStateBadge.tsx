import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../components/Badge';
import { ReportStatusBadge } from '../components/records/ReportStatusBadge';
import type { MonthSummary } from '../domain/monthSummary';
import { useFormatters } from '../i18n/formatters';

interface ReportStateBadgeProps {
  summary: Pick<MonthSummary, 'reportState' | 'deadlineDate'>;
}

/** Where the member's own report for a month stands, also before it is submitted. */
export function ReportStateBadge({
  summary: { reportState, deadlineDate },
}: ReportStateBadgeProps): ReactElement {
  const { t } = useTranslation(['report', 'common']);
  const { formatDate } = useFormatters();
  switch (reportState) {
    case 'not_open':
      return <Badge label={t('common:labels.inProgress')} />;
    case 'not_expected':
      return <Badge label={t('state.notExpected')} />;
    case 'due':
      return (
        <Badge
          tone="warning"
          label={t('state.due', { date: formatDate(deadlineDate, 'dayMonthShort') })}
        />
      );
    case 'overdue':
      return <Badge tone="warning" label={t('state.overdue')} />;
    default:
      return <ReportStatusBadge status={reportState} />;
  }
}
