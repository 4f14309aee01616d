import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { ProgressBar } from '../components/ProgressBar';
import { SplitRow } from '../components/SplitRow';
import { MINUTES_PER_HOUR } from '../domain/duration';
import { previewMonthTotal, type EntryTime } from '../domain/monthPreview';
import type { SummaryInput } from '../domain/monthSummary';
import { getGoalRatio } from '../domain/pace';
import { capitalizeText, useFormatters } from '../i18n/formatters';
import { SPACING } from '../theme';
import { toMinutes, type LogEntryValues } from './logEntryValues';

interface MonthPreviewProps {
  control: Control<LogEntryValues>;
  input: SummaryInput;
  storedEntry: EntryTime | null;
}

export function MonthPreview({ control, input, storedEntry }: MonthPreviewProps): ReactElement {
  const { t } = useTranslation(['log', 'common']);
  const { formatHours, formatMonth, formatNumber } = useFormatters();
  const [date, duration, isCredit] = useWatch({ control, name: ['date', 'duration', 'isCredit'] });
  const entry = { date, minutes: toMinutes(duration), isCredit };
  const { month, totalMinutes, goalHours } = previewMonthTotal(input, entry, storedEntry);
  const hours = totalMinutes / MINUTES_PER_HOUR;
  const label = capitalizeText(t('preview.label', { month: formatMonth(month) }));

  return (
    <View style={styles.preview}>
      <SplitRow>
        <AppText variant="secondary" color="textMuted">
          {label}
        </AppText>
        <AppText variant="secondaryStrong">
          {goalHours === null
            ? formatHours(hours)
            : t('common:figures.hoursOfGoal', {
                hours: formatNumber(hours),
                goal: formatHours(goalHours),
              })}
        </AppText>
      </SplitRow>
      {goalHours !== null && (
        <ProgressBar label={label} ratio={getGoalRatio(totalMinutes, goalHours)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: SPACING.sm, marginBottom: SPACING.xs },
});
