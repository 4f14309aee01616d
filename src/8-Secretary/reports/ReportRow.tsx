import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/schemas';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { ReportStatusBadge } from '../../components/records/ReportStatusBadge';
import type { Month } from '../../domain/records';
import { capitalizeText, joinDetails, useFormatters } from '../../i18n/formatters';
import { describeReport } from '../describeReport';

interface ReportRowProps {
  report: Schemas['ReceivedReport'];
  /** The month on screen. The row names the report's own or counted month where that differs. */
  listMonth: Month;
  nextOpenMonth?: Month;
}

export const ReportRow = memo(function ReportRowContent({
  report,
  listMonth,
  nextOpenMonth = listMonth,
}: ReportRowProps): ReactElement {
  const { t } = useTranslation('secretary');
  const { formatMonth } = useFormatters();
  const navigation = useNavigation();
  const { memberId, month, reportingRole } = report;
  const displayName = report.displayName ?? t('reports.formerMember');
  const countedMonth = report.countedMonth ?? nextOpenMonth;

  function openCorrection(id: string): void {
    const member = { id, displayName, reportingRole };
    navigation.navigate('PaperReport', { filter: { month }, member, report });
  }

  return (
    <ListRow
      leading={<Avatar name={displayName} />}
      title={displayName}
      subtitle={joinDetails([
        month !== listMonth && capitalizeText(formatMonth(month, 'monthYearShort')),
        countedMonth !== listMonth && t('summary.countsIn', { month: formatMonth(countedMonth) }),
        describeReport(report),
      ])}
      numberOfLines={5}
      trailing={report.status === 'late' && <ReportStatusBadge status="late" />}
      onPress={memberId ? () => openCorrection(memberId) : undefined}
    />
  );
});
