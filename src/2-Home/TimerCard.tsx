import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Notice } from '../components/Notice';
import { showFailureToast } from '../components/toast';
import type { SummaryInput } from '../domain/monthSummary';
import { getLoggableMinutes, getTimerIssue, isTimerOvernight, type Timer } from '../domain/timer';
import { useFormatters } from '../i18n/formatters';
import { useNow } from '../state/hooks';
import {
  useFindTimerQuery,
  usePauseTimerMutation,
  useStartTimerMutation,
} from '../state/timerEndpoints';
import { SPACING } from '../theme';
import { ElapsedTime } from './ElapsedTime';
import { TimerIssueSheet, type StoppedTimer } from './TimerIssueSheet';

export function TimerCard({ input }: { input: SummaryInput }): ReactElement | null {
  const { data: timer } = useFindTimerQuery();
  return timer ? <TimerControls timer={timer} input={input} /> : null;
}

function TimerControls({ timer, input }: { timer: Timer; input: SummaryInput }): ReactElement {
  const { t } = useTranslation('home');
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const now = useNow();
  const [startTimer] = useStartTimerMutation();
  const [pauseTimer] = usePauseTimerMutation();
  const [stoppedTimer, setStoppedTimer] = useState<StoppedTimer | null>(null);
  const isRunning = timer.runningSince !== null;

  function toggleTimer(): Promise<unknown> {
    return (isRunning ? pauseTimer() : startTimer(input.today)).unwrap().catch(showFailureToast);
  }

  // Stopping only pauses. The time leaves the timer when its entry is saved.
  async function stopTimer(): Promise<void> {
    const pausedTimer = await pauseTimer().unwrap().catch(showFailureToast);
    if (!pausedTimer) {
      return;
    }
    const issue = getTimerIssue(pausedTimer, now, input);
    const minutes = getLoggableMinutes(pausedTimer, now);
    if (issue) {
      setStoppedTimer({ issue, minutes, startDate: pausedTimer.startDate });
    } else {
      navigation.navigate('LogEntry', { date: pausedTimer.startDate, timerMinutes: minutes });
    }
  }

  return (
    <Card isHighlighted={isRunning}>
      <View style={styles.row}>
        <View style={styles.time}>
          <ElapsedTime timer={timer} />
          <AppText variant="secondary" color="textMuted">
            {isRunning ? t('timer.running') : t('timer.paused')}
          </AppText>
        </View>
        <View style={styles.row}>
          <Button
            label={isRunning ? t('timer.pause') : t('timer.resume')}
            icon={isRunning ? 'pause' : 'play'}
            variant="outline"
            isCompact
            onPress={toggleTimer}
            style={styles.button}
          />
          <Button
            label={t('timer.stop')}
            icon="stop"
            variant="outline"
            isCompact
            onPress={stopTimer}
            style={styles.button}
          />
        </View>
      </View>
      {isTimerOvernight(timer, now, input.today) && (
        <Notice
          tone="warning"
          icon="moon-outline"
          message={t('timer.startedEarlier', {
            date: formatDate(timer.startDate, 'weekdayDayMonth'),
          })}
        />
      )}
      {stoppedTimer && (
        <TimerIssueSheet {...stoppedTimer} input={input} onClose={() => setStoppedTimer(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  // With a fixed basis, the changing width of the digits cannot make the buttons wrap.
  time: { flexGrow: 12, flexBasis: 104 },
  button: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
