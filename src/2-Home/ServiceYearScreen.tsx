import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/AppText';
import { Badge } from '../components/Badge';
import { Banner } from '../components/Banner';
import { Card } from '../components/Card';
import { ListGroup } from '../components/ListGroup';
import { LocalErrorState } from '../components/LocalErrorState';
import { Notice } from '../components/Notice';
import { ScreenScroll } from '../components/ScreenScroll';
import { SectionHeader } from '../components/SectionHeader';
import { StackScreen } from '../components/StackScreen';
import { YearSwitcher } from '../components/YearSwitcher';
import { getMonthOfDate } from '../domain/calendar';
import { CREDIT_CAP_HOURS, getCreditHours } from '../domain/credit';
import { getHistoryRange, type SummaryInput } from '../domain/monthSummary';
import { getServiceYear, summarizeServiceYear } from '../domain/serviceYear';
import { useFormatters } from '../i18n/formatters';
import { useSummaryInput } from '../state/monthSummaryHooks';
import { HoursFigure } from './HoursFigure';
import { PriorHoursSheet } from './PriorHoursSheet';
import { ServiceYearMonthRow } from './ServiceYearMonthRow';
import { ServiceYearProgress } from './ServiceYearProgress';

export function ServiceYearScreen(): ReactElement {
  const { t } = useTranslation('home');
  const { data: input, error, refetch } = useSummaryInput();
  return (
    <StackScreen title={t('year.title')}>
      <ScreenScroll>
        {error ? (
          <LocalErrorState failure={error} onRetry={refetch} />
        ) : (
          input && <ServiceYearContent input={input} />
        )}
      </ScreenScroll>
    </StackScreen>
  );
}

function ServiceYearContent({ input }: { input: SummaryInput }): ReactElement {
  const { t } = useTranslation('home');
  const { formatHours, formatServiceYear } = useFormatters();
  const firstYear = getServiceYear(getHistoryRange(input).firstMonth);
  const currentYear = getServiceYear(getMonthOfDate(input.today));
  const [startYear, setStartYear] = useState(currentYear);
  const [isEditingPriorHours, setIsEditingPriorHours] = useState(false);
  const year = useMemo(() => summarizeServiceYear(input, startYear), [input, startYear]);
  const priorMonths = year.months.filter(month => month.acceptsPriorHours);

  return (
    <>
      <Card>
        <YearSwitcher
          value={startYear}
          minYear={firstYear}
          maxYear={currentYear}
          onChange={setStartYear}
        >
          <AppText role="heading" variant="title" isCentered>
            {formatServiceYear(startYear)}
          </AppText>
        </YearSwitcher>
        <HoursFigure
          minutes={year.totalMinutes}
          badge={
            year.goalHours > 0 && (
              <Badge
                icon="flag-outline"
                label={t('year.goal', { goal: formatHours(year.goalHours) })}
              />
            )
          }
        />
        <ServiceYearProgress year={year} />
      </Card>
      {priorMonths.length > 0 && (
        <Banner
          icon="create-outline"
          tone="accent"
          title={t('priorHours.title')}
          message={t('priorHours.invitation')}
          action={{ label: t('priorHours.open'), onPress: () => setIsEditingPriorHours(true) }}
        />
      )}
      <SectionHeader title={t('year.months')} />
      <ListGroup>
        {year.months.map(month => (
          <ServiceYearMonthRow key={month.month} summary={month} />
        ))}
      </ListGroup>
      {year.months.some(month => getCreditHours(month) > 0) && (
        <Notice
          tone="neutral"
          message={t('year.creditRule', { hours: formatHours(CREDIT_CAP_HOURS) })}
        />
      )}
      {isEditingPriorHours && (
        <PriorHoursSheet months={priorMonths} onClose={() => setIsEditingPriorHours(false)} />
      )}
    </>
  );
}
