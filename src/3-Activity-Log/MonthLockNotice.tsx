import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../components/Notice';
import { UnsubmitButton } from '../components/records/UnsubmitButton';
import type { MonthSummary } from '../domain/monthSummary';
import { canUnsubmit } from '../domain/reports';
import { useFormatters } from '../i18n/formatters';

export function MonthLockNotice({ summary }: { summary: MonthSummary }): ReactElement {
  const { t } = useTranslation('log');
  const { formatMonth } = useFormatters();
  const month = formatMonth(summary.month);
  return (
    <>
      <Notice
        tone="warning"
        icon="lock-closed-outline"
        message={
          canUnsubmit(summary)
            ? t('locked.beforeDeadline', { month })
            : t('locked.afterDeadline', { month })
        }
      />
      <UnsubmitButton summary={summary} />
    </>
  );
}
