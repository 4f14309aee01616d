import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { LocalErrorState } from '../components/LocalErrorState';
import { ScreenScroll } from '../components/ScreenScroll';
import { SectionScreen } from '../components/SectionScreen';
import { AssistantMonthRow } from '../components/records/AssistantMonthRow';
import { FirstSyncProgress } from '../components/records/FirstSyncProgress';
import { useSyncRefresh } from '../components/records/useSyncRefresh';
import { getMonthOfDate } from '../domain/calendar';
import { getHomeReportMonth, summarizeMonth, type SummaryInput } from '../domain/monthSummary';
import { capitalizeText, useFormatters } from '../i18n/formatters';
import type { ScreenProps } from '../navigation/routes';
import { PermissionBanner } from '../reminders/PermissionBanner';
import { useProfile, useToday } from '../state/hooks';
import { useSummaryInput } from '../state/monthSummaryHooks';
import { useIsFirstSyncPending } from '../state/useIsFirstSyncPending';
import { DeadlineLink } from './DeadlineLink';
import { HoursCard } from './HoursCard';
import { ReportPrompt } from './ReportPrompt';
import { ReportSyncBanner } from './ReportSyncBanner';
import { ServiceYearCard } from './ServiceYearCard';
import { SyncChip } from './SyncChip';
import { TimerCard } from './TimerCard';
import { TotalsCard } from './TotalsCard';
import { UpNext } from './UpNext';
import { useLogAction } from './useLogAction';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { formatDate, formatMonth } = useFormatters();
  const { congregation } = useProfile();
  const today = useToday();
  const refreshProps = useSyncRefresh();

  return (
    <SectionScreen
      title={capitalizeText(formatMonth(getMonthOfDate(today)))}
      subtitle={t('subtitle', {
        date: capitalizeText(formatDate(today, 'weekdayDay')),
        congregation: congregation.name,
      })}
      actions={
        <>
          <SyncChip />
          <IconButton
            icon="settings-outline"
            label={t('common:titles.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <ScreenScroll {...refreshProps}>
        <HomeContent />
      </ScreenScroll>
    </SectionScreen>
  );
}

function HomeContent(): ReactElement | null {
  const { data: input, error, refetch } = useSummaryInput();
  const isFirstSyncPending = useIsFirstSyncPending();
  const logAction = useLogAction();
  if (error) {
    return <LocalErrorState failure={error} onRetry={refetch} />;
  }
  if (isFirstSyncPending) {
    return <FirstSyncProgress fallbackAction={logAction} />;
  }
  return input ? <HomeCards input={input} /> : null;
}

function HomeCards({ input }: { input: SummaryInput }): ReactElement {
  const { t } = useTranslation('home');
  const logAction = useLogAction();
  const summary = useMemo(() => summarizeMonth(input, getMonthOfDate(input.today)), [input]);
  const reportSummary = useMemo(() => summarizeMonth(input, getHomeReportMonth(input)), [input]);

  const isNewMember = [input.entryTotals, input.visitTotals, input.reports].every(
    list => list.length === 0,
  );
  const isTrackingHours = summary.reportingRole !== 'publisher' || summary.goalHours !== null;
  const isReportDue = ['due', 'overdue'].includes(reportSummary.reportState);
  // A screen has one raised button, and a publisher's due report takes it.
  const logVariant =
    isReportDue && reportSummary.reportingRole === 'publisher' ? 'outline' : 'raised';
  const deadlineLink = !isReportDue && <DeadlineLink summary={reportSummary} />;

  return (
    <>
      <ReportSyncBanner reports={input.reports} />
      {isReportDue && <ReportPrompt summary={reportSummary} />}
      {isTrackingHours ? (
        <HoursCard summary={summary} logVariant={logVariant}>
          {deadlineLink}
        </HoursCard>
      ) : (
        <TotalsCard summary={summary}>
          {!isNewMember && <Button {...logAction} variant={logVariant} />}
          {deadlineLink}
        </TotalsCard>
      )}
      <TimerCard input={input} />
      <PermissionBanner />
      <UpNext />
      {isNewMember && (
        <EmptyState
          icon="time-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={isTrackingHours ? undefined : logAction}
          actionVariant={logVariant}
        />
      )}
      {summary.reportingRole === 'regular' && <ServiceYearCard input={input} />}
      <AssistantMonthRow summary={summary} />
    </>
  );
}
