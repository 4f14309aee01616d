import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Divider } from '../components/Divider';
import { Statistic, StatisticRow } from '../components/Statistic';
import { showFailureToast } from '../components/toast';
import type { MonthSummary } from '../domain/monthSummary';
import { useFormatters } from '../i18n/formatters';
import { useToday } from '../state/hooks';
import { useFindTimerQuery, useStartTimerMutation } from '../state/timerEndpoints';
import { SPACING } from '../theme';
import { CarryText } from './CarryText';
import { GoalProgress } from './GoalProgress';
import { HoursFigure } from './HoursFigure';
import { useLogAction } from './useLogAction';

interface HoursCardProps {
  summary: MonthSummary;
  logVariant: 'raised' | 'outline';
  children: ReactNode;
}

/** The month of an assistant, a regular, or a publisher who has a goal. */
export function HoursCard({ summary, logVariant, children }: HoursCardProps): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { formatDuration, formatNumber } = useFormatters();
  const today = useToday();
  const logAction = useLogAction();
  const { data: timer } = useFindTimerQuery();
  const [startTimer] = useStartTimerMutation();

  return (
    <Card>
      {summary.goalHours === null ? (
        <View>
          <HoursFigure minutes={summary.totalMinutes} />
          <CarryText summary={summary} />
        </View>
      ) : (
        <GoalProgress summary={summary} goalHours={summary.goalHours} />
      )}
      {summary.creditMinutes > 0 && (
        <AppText variant="secondary" color="textMuted">
          {t('totals.credit', { duration: formatDuration(summary.creditMinutes) })}
        </AppText>
      )}
      <Divider />
      <StatisticRow>
        <Statistic
          label={t('common:figures.returnVisits')}
          value={formatNumber(summary.returnVisits)}
        />
        <Statistic label={t('common:figures.studies')} value={formatNumber(summary.studyCount)} />
        <Statistic label={t('totals.activeDays')} value={formatNumber(summary.activeDayCount)} />
      </StatisticRow>
      <View style={styles.actions}>
        <Button {...logAction} variant={logVariant} style={styles.logButton} />
        {!timer && (
          <Button
            label={t('timer.start')}
            icon="play"
            variant="outline"
            onPress={() => startTimer(today).unwrap().catch(showFailureToast)}
            style={styles.timerButton}
          />
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  logButton: { flexGrow: 12 },
  timerButton: { flexGrow: 1 },
});
