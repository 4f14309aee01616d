import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LocalErrorState } from '../components/LocalErrorState';
import { ScreenScroll } from '../components/ScreenScroll';
import { SectionScreen } from '../components/SectionScreen';
import { FirstSyncProgress } from '../components/records/FirstSyncProgress';
import { useSummaryInput } from '../state/monthSummaryHooks';
import { useIsFirstSyncPending } from '../state/useIsFirstSyncPending';
import { MonthList } from './MonthList';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <SectionScreen title={t('sections.History')}>
      <HistoryContent />
    </SectionScreen>
  );
}

function HistoryContent(): ReactElement | null {
  const { data: input, error, refetch } = useSummaryInput();
  const isFirstSyncPending = useIsFirstSyncPending();
  if (error) {
    return (
      <ScreenScroll>
        <LocalErrorState failure={error} onRetry={refetch} />
      </ScreenScroll>
    );
  }
  // A month whose report has not arrived yet would look unsubmitted and invite a second one.
  if (isFirstSyncPending) {
    return (
      <ScreenScroll>
        <FirstSyncProgress />
      </ScreenScroll>
    );
  }
  return input ? <MonthList input={input} /> : null;
}
