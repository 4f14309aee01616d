import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/AppText';
import { ProgressBar } from '../components/ProgressBar';
import { MINUTES_PER_HOUR } from '../domain/duration';
import { getGoalRatio } from '../domain/pace';
import { isMissingPriorHours, type ServiceYearSummary } from '../domain/serviceYear';
import { useFormatters } from '../i18n/formatters';

export function ServiceYearProgress({ year }: { year: ServiceYearSummary }): ReactElement | null {
  const { t } = useTranslation('home');
  const { formatHours } = useFormatters();
  const { goalHours, totalMinutes, remainingMinutes, requiredMinutesPerMonth } = year;
  if (goalHours === 0) {
    return null;
  }
  const isReached = remainingMinutes === 0;
  return (
    <>
      <ProgressBar
        label={t('pace.progress', { goalHours })}
        ratio={getGoalRatio(totalMinutes, goalHours)}
        color={isReached ? 'success' : 'accent'}
      />
      {isReached && (
        <AppText variant="secondary" color="success">
          {t('pace.reached', { goalHours })}
        </AppText>
      )}
      {requiredMinutesPerMonth !== null && (
        <AppText variant="secondary" color="textMuted">
          {isMissingPriorHours(year)
            ? t('year.missingPriorHours')
            : t('year.perMonth', {
                count: year.remainingMonthCount,
                hours: formatHours(requiredMinutesPerMonth / MINUTES_PER_HOUR, 1),
              })}
        </AppText>
      )}
    </>
  );
}
