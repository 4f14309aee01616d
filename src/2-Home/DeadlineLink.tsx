import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Divider } from '../components/Divider';
import { Icon } from '../components/Icon';
import { ReportStatusBadge } from '../components/records/ReportStatusBadge';
import { getOpeningDate } from '../domain/deadlines';
import type { MonthSummary } from '../domain/monthSummary';
import { capitalizeText, useFormatters } from '../i18n/formatters';
import { SPACING, stateStyles, TOUCH_TARGET } from '../theme';
import { useDaysLeftText } from './useDaysLeftText';

/** The last line of a card, for a report that needs nothing now: not open yet, or submitted. */
export function DeadlineLink({ summary }: { summary: MonthSummary }): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { formatDate, formatMonth } = useFormatters();
  const navigation = useNavigation();
  const daysLeft = useDaysLeftText(summary.daysLeft);
  const report = summary.submittedReport;
  const month = formatMonth(summary.month);
  const date = formatDate(getOpeningDate(summary.month), 'dayMonthShort');
  const text =
    summary.reportState === 'not_open'
      ? t('report.upcoming', { month, daysLeft, date })
      : t('common:titles.monthReport', { month });

  return (
    <View style={styles.footer}>
      <Divider />
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Report', { month: summary.month })}
        style={({ pressed }) => [styles.link, pressed && stateStyles.pressed]}
      >
        <AppText variant="secondary" color="textMuted" style={styles.text}>
          {capitalizeText(text)}
        </AppText>
        {report && <ReportStatusBadge status={report.status} />}
        <Icon name="chevron-forward" size={16} color="textMuted" />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target takes the place of the card's bottom padding.
  footer: { marginTop: SPACING.xs, marginBottom: -SPACING.lg },
  link: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
