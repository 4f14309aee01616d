import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { doesLogDifferFromReport, type MonthSummary } from '../../domain/monthSummary';
import { canUnsubmit } from '../../domain/reports';
import { useFormatters } from '../../i18n/formatters';
import { useProfile } from '../../state/hooks';
import { SPACING } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { ReportFigureList } from './ReportFigureList';
import { ReportStatusBadge } from './ReportStatusBadge';
import { UnsubmitButton } from './UnsubmitButton';

/** A month's submitted report with its lock and Unsubmit. It renders nothing without a report. */
export function SubmittedReportCard({ summary }: { summary: MonthSummary }): ReactElement | null {
  const { t } = useTranslation('report');
  const { formatDate, formatInstant } = useFormatters();
  const { congregation } = useProfile();
  const report = summary.submittedReport;
  if (!report) {
    return null;
  }
  const date = formatInstant(
    report.submittedAt ?? report.updatedAt,
    congregation.timezone,
    'dayMonthYearShort',
  );
  const deadline = formatDate(summary.deadlineDate, 'dayMonth');

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.heading}>
          <AppText role="heading" variant="title">
            {t('submitted.title')}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {report.enteredByName
              ? t('submitted.enteredBy', { name: report.enteredByName, date })
              : t('submitted.date', { date })}
          </AppText>
        </View>
        <ReportStatusBadge status={report.status} />
      </View>
      {report.syncState === 'pending' && (
        <Notice icon="cloud-upload-outline" message={t('submitted.queued')} />
      )}
      <Divider />
      <ReportFigureList figures={report} />
      {doesLogDifferFromReport(summary) && (
        <Notice tone="neutral" message={t('submitted.logDiffers')} />
      )}
      <Divider />
      <View style={styles.lock}>
        <Icon name="lock-closed-outline" size={18} color="textMuted" />
        <AppText variant="secondary" color="textMuted" style={styles.lockText}>
          {canUnsubmit(summary)
            ? t('submitted.lockedUntil', { date: deadline })
            : t('submitted.locked')}
        </AppText>
      </View>
      <UnsubmitButton summary={summary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  heading: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  lock: { flexDirection: 'row', gap: SPACING.sm },
  lockText: { flex: 1 },
});
