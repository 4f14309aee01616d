import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import type { MonthSummary } from '../domain/monthSummary';
import { capitalizeText, useFormatters } from '../i18n/formatters';
import { SPACING } from '../theme';
import { useDaysLeftText } from './useDaysLeftText';

/** Leads to a report that is open. A publisher answers its one required question right here. */
export function ReportPrompt({ summary }: { summary: MonthSummary }): ReactElement {
  const { t } = useTranslation(['home', 'report', 'common']);
  const { formatDate, formatMonth } = useFormatters();
  const navigation = useNavigation();
  const daysLeftText = useDaysLeftText(summary.daysLeft);
  const month = formatMonth(summary.month);
  // No-break spaces keep the day and the month on one line.
  const date = formatDate(summary.deadlineDate, 'dayMonthShort').replace(/ /g, '\u00a0');
  const deadlineText =
    summary.daysLeft < 0 ? t('report.wasDue', { date }) : t('report.due', { date });

  function openReport(participated?: boolean): void {
    navigation.navigate('Report', { month: summary.month, participated });
  }

  if (summary.reportingRole !== 'publisher') {
    return (
      <Banner
        icon="document-text-outline"
        title={capitalizeText(t('common:titles.monthReport', { month }))}
        message={
          <>
            <AppText variant="secondary" color="warning">
              {daysLeftText}
            </AppText>
            {` · ${deadlineText}`}
          </>
        }
        action={{ label: t('report.review'), onPress: () => openReport() }}
        actionVariant="outline"
      />
    );
  }
  return (
    <Card>
      <View style={styles.heading}>
        <AppText variant="label" color="warning">{`${daysLeftText} · ${deadlineText}`}</AppText>
        <AppText role="heading" variant="headline">
          {t('report.question', { month })}
        </AppText>
      </View>
      <View style={styles.answers}>
        <Button
          label={t('report:answers.yes')}
          icon="checkmark"
          onPress={() => openReport(true)}
          style={styles.answer}
        />
        <Button
          label={t('report:answers.no')}
          variant="outline"
          onPress={() => openReport(false)}
          style={styles.answer}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
  answers: { flexDirection: 'row', gap: SPACING.sm },
  answer: { flex: 1 },
});
