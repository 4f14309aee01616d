import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/schemas';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ScreenScroll } from '../../components/ScreenScroll';
import { StackScreen } from '../../components/StackScreen';
import { showFailureToast } from '../../components/toast';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import { capitalizeText, useFormatters } from '../../i18n/formatters';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../platform/ServicesContext';
import { useGetAdminReportsQuery } from '../../state/adminReportEndpoints';
import { useProfile } from '../../state/hooks';
import { QueryStatus } from '../QueryStatus';
import { CloseMonthButton } from './CloseMonthButton';
import { ReopenMonthButton } from './ReopenMonthButton';
import { TotalsTable } from './TotalsTable';
import { TrendCard } from './TrendCard';
import { ROLE_FIGURES } from './figures';
import { formatTotalsText } from './formatTotalsText';

type Overview = Schemas['AdminReportsResponse'];

export function TotalsScreen({ route: { params: filter } }: ScreenProps<'Totals'>): ReactElement {
  const { t } = useTranslation('secretary');
  const { formatMonth } = useFormatters();
  const { shareSheet } = useServices();
  const { congregation } = useProfile();
  const query = useGetAdminReportsQuery(filter);
  const refreshProps = usePullToRefresh(query.refetch);
  const overview = query.currentData;
  const { month, groupName } = filter;

  function shareText(text: string): void {
    shareSheet.shareText(text).catch(showFailureToast);
  }

  return (
    <StackScreen
      title={capitalizeText(t('totals.title', { month: formatMonth(month, 'monthYear') }))}
      actions={
        overview && (
          <IconButton
            icon="share-outline"
            label={t('totals.share')}
            onPress={() => shareText(formatTotalsText(overview, congregation.name, groupName))}
          />
        )
      }
      footer={overview && !groupName && <ClosingAction overview={overview} />}
    >
      <ScreenScroll {...refreshProps}>
        <QueryStatus query={query} hasSummary rowCount={1} />
        {overview && (
          <>
            {groupName ? <Notice message={t('totals.groupOnly', { groupName })} /> : null}
            <TotalsSummary overview={overview} />
            <TrendCard filter={filter} />
          </>
        )}
      </ScreenScroll>
    </StackScreen>
  );
}

function ClosingAction({ overview }: { overview: Overview }): ReactElement {
  const { t } = useTranslation('secretary');
  if (!overview.closure) {
    return <CloseMonthButton overview={overview} />;
  }
  return overview.closure.canReopen ? (
    <ReopenMonthButton month={overview.month} />
  ) : (
    <AppText variant="secondary" color="textMuted" isCentered>
      {t('totals.reopen.latestOnly')}
    </AppText>
  );
}

function TotalsSummary({ overview }: { overview: Overview }): ReactElement {
  const { t } = useTranslation('secretary');
  const { formatInstant, formatNumber } = useFormatters();
  const { timezone } = useProfile().congregation;
  const { totals, closure, carriedReports } = overview;
  return (
    <>
      {closure && (
        <Notice
          tone="success"
          message={t('totals.sentOn', {
            date: formatInstant(closure.closedAt, timezone, 'dayMonthYear'),
          })}
        />
      )}
      {closure?.hasLaterChanges && <Notice tone="warning" message={t('totals.changedSinceSent')} />}
      <ListGroup>
        <Card>
          <TotalsTable totals={totals} figures={ROLE_FIGURES} hasTotalRow />
          {carriedReports.length > 0 && (
            <AppText variant="secondary" color="textMuted">
              {t('totals.carried', { count: carriedReports.length })}
            </AppText>
          )}
        </Card>
        <ListRow
          title={t('figures.activeMemberCount')}
          subtitle={t('totals.activeHint')}
          trailing={<AppText variant="statistic">{formatNumber(totals.activeMemberCount)}</AppText>}
        />
      </ListGroup>
    </>
  );
}
