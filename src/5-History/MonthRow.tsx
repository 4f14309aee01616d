import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../components/ListRow';
import { MINUTES_PER_HOUR } from '../domain/duration';
import { getCountedFigures } from '../domain/history';
import type { MonthSummary } from '../domain/monthSummary';
import { capitalizeText, joinDetails, useFormatters } from '../i18n/formatters';
import { logEntryEndpoints } from '../state/logEntryEndpoints';
import { ReportStateBadge } from './ReportStateBadge';
import { getParticipationKey } from './getParticipationKey';

export const MonthRow = memo(function MonthRowContent({
  summary,
}: {
  summary: MonthSummary;
}): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const { formatHours, formatMonth } = useFormatters();
  const navigation = useNavigation();
  const prefetchEntries = logEntryEndpoints.usePrefetch('listMonthEntries');
  const { month, countedMinutes } = summary;
  const { returnVisits, studies } = getCountedFigures(summary);
  const figures = [
    countedMinutes > 0
      ? formatHours(countedMinutes / MINUTES_PER_HOUR)
      : t(`participation.${getParticipationKey(summary)}`),
    returnVisits > 0 && t('common:figures.visitCount', { count: returnVisits }),
    studies > 0 && t('common:figures.studyCount', { count: studies }),
  ];
  return (
    <ListRow
      title={capitalizeText(formatMonth(month))}
      subtitle={joinDetails(figures)}
      trailing={<ReportStateBadge summary={summary} />}
      onPressIn={() => prefetchEntries(month)}
      onPress={() => navigation.navigate('MonthDetail', { month })}
    />
  );
});
