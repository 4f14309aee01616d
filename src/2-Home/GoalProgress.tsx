import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Badge, type BadgeProps } from '../components/Badge';
import { ProgressBar } from '../components/ProgressBar';
import { SplitRow } from '../components/SplitRow';
import { MINUTES_PER_HOUR } from '../domain/duration';
import type { MonthSummary } from '../domain/monthSummary';
import { getGoalRatio, getPace, type Pace } from '../domain/pace';
import { useFormatters } from '../i18n/formatters';
import { useToday } from '../state/hooks';
import { SPACING } from '../theme';
import { CarryText } from './CarryText';
import { HoursFigure } from './HoursFigure';

const PACE_BADGES: Record<Pace['status'], Omit<BadgeProps, 'label'>> = {
  reached: { tone: 'success', icon: 'sparkles' },
  on_pace: { tone: 'accent', icon: 'trending-up' },
  behind: { tone: 'neutral', icon: 'footsteps-outline' },
};

// A daily figure above this would discourage instead of helping to plan.
const MAX_SUGGESTED_MINUTES_PER_DAY = 12 * MINUTES_PER_HOUR;

interface GoalProgressProps {
  summary: MonthSummary;
  goalHours: number;
}

export function GoalProgress({ summary, goalHours }: GoalProgressProps): ReactElement {
  const { t } = useTranslation('home');
  const { formatDuration, formatHours } = useFormatters();
  const pace = getPace(summary.totalMinutes, goalHours, useToday());
  const isReached = pace.status === 'reached';

  return (
    <>
      <HoursFigure
        minutes={summary.totalMinutes}
        badge={<Badge label={t(`pace.status.${pace.status}`)} {...PACE_BADGES[pace.status]} />}
      />
      <ProgressBar
        label={t('pace.progress', { goalHours })}
        ratio={getGoalRatio(summary.totalMinutes, goalHours)}
        markerRatio={isReached ? undefined : pace.expectedRatio}
        color={isReached ? 'success' : 'accent'}
      />
      <View style={styles.captions}>
        <SplitRow>
          <AppText
            variant="secondary"
            color={isReached ? 'success' : 'textMuted'}
            style={styles.remaining}
          >
            {isReached
              ? t('pace.reached', { goalHours })
              : t('pace.remaining', {
                  hours: formatHours(pace.remainingMinutes / MINUTES_PER_HOUR),
                  goalHours,
                })}
          </AppText>
          <CarryText summary={summary} />
        </SplitRow>
        {!isReached && !summary.submittedReport && (
          <AppText variant="secondary" color="textMuted">
            {pace.requiredMinutesPerDay > MAX_SUGGESTED_MINUTES_PER_DAY
              ? t('pace.encouragement')
              : t('pace.perDay', {
                  count: pace.remainingDayCount,
                  duration: formatDuration(pace.requiredMinutesPerDay),
                })}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  remaining: { flexShrink: 1 },
  captions: { gap: SPACING.xs },
});
