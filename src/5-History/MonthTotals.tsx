import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Statistic, StatisticRow } from '../components/Statistic';
import { addMonths } from '../domain/calendar';
import { MINUTES_PER_HOUR } from '../domain/duration';
import type { MonthSummary } from '../domain/monthSummary';
import { useFormatters } from '../i18n/formatters';
import { SPACING } from '../theme';

interface Adjustment {
  name: 'carriedIn' | 'carriedOut' | 'deducted' | 'credit' | 'priorHours';
  icon: IconName;
  minutes: number;
}

/** The amounts by which the month's hours differ from the sum of its entries. */
function listAdjustments(summary: MonthSummary): Adjustment[] {
  // Until the report opens, the carry into the next month changes with every entry.
  const carriedOutMinutes = summary.reportState === 'not_open' ? 0 : summary.carriedOutMinutes;
  const priorMinutes = summary.submittedReport ? 0 : (summary.priorHours ?? 0) * MINUTES_PER_HOUR;
  const adjustments: Adjustment[] = [
    { name: 'carriedIn', icon: 'return-down-forward', minutes: summary.carriedInMinutes },
    { name: 'deducted', icon: 'remove-circle-outline', minutes: summary.deductedMinutes },
    { name: 'carriedOut', icon: 'arrow-forward', minutes: carriedOutMinutes },
    { name: 'credit', icon: 'ribbon-outline', minutes: summary.creditMinutes },
    { name: 'priorHours', icon: 'create-outline', minutes: priorMinutes },
  ];
  return adjustments.filter(({ minutes }) => minutes > 0);
}

export function MonthTotals({ summary }: { summary: MonthSummary }): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const { formatDuration, formatHours, formatMonth, formatNumber } = useFormatters();
  const { month, totalMinutes, returnVisits, studyCount } = summary;
  return (
    <View style={styles.totals}>
      <StatisticRow>
        <Statistic
          label={t('common:figures.hours')}
          value={formatHours(totalMinutes / MINUTES_PER_HOUR)}
        />
        <Statistic label={t('common:figures.returnVisits')} value={formatNumber(returnVisits)} />
        <Statistic label={t('common:figures.studies')} value={formatNumber(studyCount)} />
      </StatisticRow>
      {listAdjustments(summary).map(({ name, icon, minutes }) => (
        <View key={name} style={styles.adjustment}>
          <Icon name={icon} size={16} />
          <AppText variant="secondary" color="textMuted" style={styles.text}>
            {t(`totals.${name}`, {
              duration: formatDuration(minutes),
              previousMonth: formatMonth(addMonths(month, -1)),
              nextMonth: formatMonth(addMonths(month, 1)),
            })}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { gap: 6 },
  adjustment: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
