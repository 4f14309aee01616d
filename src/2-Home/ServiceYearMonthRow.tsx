import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { ProgressBar } from '../components/ProgressBar';
import { getMonthOfDate } from '../domain/calendar';
import { getCreditHours } from '../domain/credit';
import { MINUTES_PER_HOUR } from '../domain/duration';
import { getGoalRatio } from '../domain/pace';
import type { ServiceYearMonth } from '../domain/serviceYear';
import { capitalizeText, useFormatters } from '../i18n/formatters';
import { useToday } from '../state/hooks';
import { SPACING } from '../theme';

export function ServiceYearMonthRow({ summary }: { summary: ServiceYearMonth }): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { formatHours, formatMonth } = useFormatters();
  const navigation = useNavigation();
  const currentMonth = getMonthOfDate(useToday());
  const { month, creditedMinutes, goalHours } = summary;
  const title = capitalizeText(formatMonth(month));
  const isCounted = summary.reportingRole === 'regular';

  function getSubtitle(): string | undefined {
    const creditHours = getCreditHours(summary);
    if (!isCounted) {
      return t('year.notCounted');
    }
    if (creditHours > 0) {
      return t('year.withCredit', {
        ministry: formatHours(summary.countedMinutes / MINUTES_PER_HOUR),
        credit: formatHours(creditHours),
      });
    }
    if (!summary.isComplete) {
      return t('common:labels.inProgress');
    }
    return summary.acceptsPriorHours && summary.priorHours !== null ? t('year.typedIn') : undefined;
  }

  if (month > currentMonth) {
    const goal =
      isCounted && goalHours ? t('year.goal', { goal: formatHours(goalHours) }) : undefined;
    return <ListRow title={title} titleColor="textMuted" value={goal} />;
  }
  const isGoalReached =
    isCounted && goalHours !== null && getGoalRatio(creditedMinutes, goalHours) === 1;
  return (
    <ListRow
      title={title}
      subtitle={getSubtitle()}
      footer={
        isCounted &&
        goalHours !== null && (
          <View aria-hidden style={styles.progress}>
            <ProgressBar
              label={title}
              ratio={getGoalRatio(creditedMinutes, goalHours)}
              color={month === currentMonth ? 'accent' : 'accentMuted'}
            />
          </View>
        )
      }
      trailing={
        <View style={styles.total}>
          {isGoalReached && (
            <Icon
              name="checkmark-circle"
              size={18}
              color="success"
              label={t('pace.status.reached')}
            />
          )}
          <AppText variant="bodyStrong" color={isCounted ? 'text' : 'textMuted'}>
            {formatHours(creditedMinutes / MINUTES_PER_HOUR)}
          </AppText>
        </View>
      }
      hasChevron
      onPress={() => navigation.navigate('MonthDetail', { month })}
    />
  );
}

const styles = StyleSheet.create({
  progress: { paddingVertical: SPACING.xs },
  // A common width makes the bars of all months equally long.
  total: {
    minWidth: 84,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
  },
});
