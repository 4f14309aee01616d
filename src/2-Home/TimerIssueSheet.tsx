import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/AppText';
import { BottomSheet } from '../components/BottomSheet';
import { Button, type Action } from '../components/Button';
import type { IconName } from '../components/Icon';
import { showFailureToast } from '../components/toast';
import { getMonthOfDate } from '../domain/calendar';
import { MAX_MINUTES_PER_DAY } from '../domain/limits';
import { hasSubmittedReport, summarizeMonth, type SummaryInput } from '../domain/monthSummary';
import type { CalendarDate } from '../domain/records';
import { canUnsubmit } from '../domain/reports';
import type { TimerIssue } from '../domain/timer';
import { capitalizeText, useFormatters } from '../i18n/formatters';
import { useDiscardTimerMutation } from '../state/timerEndpoints';

const ISSUE_ICONS: Record<TimerIssue, IconName> = {
  too_short: 'timer-outline',
  month_locked: 'lock-closed-outline',
  overnight: 'moon-outline',
};

export interface StoppedTimer {
  issue: TimerIssue;
  startDate: CalendarDate;
  minutes: number;
}

interface TimerIssueSheetProps extends StoppedTimer {
  input: SummaryInput;
  onClose(): void;
}

/** Asks what to do with time that cannot simply be logged. Closing it keeps the timer paused. */
export function TimerIssueSheet({
  issue,
  startDate,
  minutes,
  input,
  onClose,
}: TimerIssueSheetProps): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { formatDate, formatDuration, formatMonth } = useFormatters();
  const navigation = useNavigation();
  const [discardTimer] = useDiscardTimerMutation();
  const startMonth = getMonthOfDate(startDate);
  const textValues = {
    date: formatDate(startDate, 'weekdayDayMonth'),
    month: formatMonth(startMonth),
    duration: formatDuration(minutes),
  };
  const fitsInOneDay = minutes <= MAX_MINUTES_PER_DAY;

  function createLogAction(label: string, date: CalendarDate, timerMinutes: number): Action {
    return {
      label,
      onPress() {
        onClose();
        navigation.navigate('LogEntry', { date, timerMinutes: fitsInOneDay ? timerMinutes : 0 });
      },
    };
  }

  const actions: Action[] = [];
  if (issue === 'overnight') {
    actions.push(createLogAction(t('timer.enterTime'), startDate, 0));
  }
  if (issue === 'overnight' && fitsInOneDay) {
    actions.push(createLogAction(t('timer.logAll', textValues), startDate, minutes));
  }
  if (issue === 'month_locked' && !hasSubmittedReport(input, getMonthOfDate(input.today))) {
    actions.push(createLogAction(t('timer.logToday'), input.today, minutes));
  }
  if (issue === 'month_locked' && canUnsubmit(summarizeMonth(input, startMonth))) {
    actions.push(createLogAction(t('timer.logInLockedMonth', textValues), startDate, minutes));
  }
  if (actions.length === 0) {
    actions.push({ label: t('timer.keep'), onPress: onClose });
  }

  return (
    <BottomSheet
      isVisible
      icon={ISSUE_ICONS[issue]}
      title={capitalizeText(t(`timer.issues.${issue}.title`, textValues))}
      onClose={onClose}
    >
      <AppText color="textMuted">{t(`timer.issues.${issue}.message`, textValues)}</AppText>
      {actions.map((action, index) => (
        <Button key={action.label} {...action} variant={index === 0 ? 'raised' : 'outline'} />
      ))}
      <Button
        label={t('common:actions.discardTime')}
        variant="flat"
        color="danger"
        onPress={() => discardTimer().unwrap().catch(showFailureToast)}
      />
    </BottomSheet>
  );
}
