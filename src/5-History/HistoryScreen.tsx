import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../components/ErrorState';
import { ScreenScroll } from '../components/ScreenScroll';
import { SectionScreen } from '../components/SectionScreen';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { useSummaryInput } from '../state/monthSummaryHooks';
import { MonthList } from './MonthList';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation('history');
  const { data: input, error, refetch } = useSummaryInput();
  return (
    <SectionScreen title={t('title')}>
      {error ? (
        <ScreenScroll>
          <ErrorState icon="alert-outline" message={getErrorMessage(error)} onRetry={refetch} />
        </ScreenScroll>
      ) : (
        input && <MonthList input={input} />
      )}
    </SectionScreen>
  );
}
