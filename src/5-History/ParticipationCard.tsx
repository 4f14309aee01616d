import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { Divider } from '../components/Divider';
import { Icon } from '../components/Icon';
import { Statistic, StatisticRow } from '../components/Statistic';
import type { RecentMonths } from '../domain/history';
import type { MonthSummary } from '../domain/monthSummary';
import { capitalizeText, useFormatters } from '../i18n/formatters';
import { createThemedStyles, RADIUS, SPACING } from '../theme';
import { getParticipationKey } from './getParticipationKey';

const MARK_SIZE = 36;

export function ParticipationCard({ recentMonths }: { recentMonths: RecentMonths }): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const { months, participatedMonthCount, returnVisits } = recentMonths;
  return (
    <Card>
      <AppText role="heading" variant="bodyStrong">
        {t('common:titles.lastTwelveMonths')}
      </AppText>
      <View style={styles.grid}>
        {months.map(summary => (
          <ParticipationCell key={summary.month} summary={summary} />
        ))}
      </View>
      <Divider />
      <StatisticRow>
        <Statistic
          label={t('statistics.participatedMonths')}
          value={formatNumber(participatedMonthCount)}
        />
        <Statistic label={t('common:figures.returnVisits')} value={formatNumber(returnVisits)} />
      </StatisticRow>
    </Card>
  );
}

function ParticipationCell({ summary }: { summary: MonthSummary }): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const { formatMonth } = useFormatters();
  const styles = useStyles();
  const participationKey = getParticipationKey(summary);
  const hasParticipated = participationKey === 'yes';
  return (
    <View
      accessible
      role="img"
      aria-label={t('common:chartBar', {
        month: formatMonth(summary.month, 'monthYear'),
        value: t(`participation.${participationKey}`),
      })}
      style={styles.cell}
    >
      <View style={[styles.mark, hasParticipated && styles.checkedMark]}>
        {hasParticipated && <Icon name="checkmark" size={20} color="onAccent" />}
        {participationKey === 'no' && <Icon name="remove" size={18} color="textMuted" />}
      </View>
      <AppText
        variant="caption"
        color={hasParticipated ? 'text' : 'textMuted'}
        maxFontSizeMultiplier={1.4}
      >
        {capitalizeText(formatMonth(summary.month, 'monthShort'))}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    marginHorizontal: -SPACING.sm,
  },
  // Six cells fit in a row.
  cell: { flexBasis: '16%', flexGrow: 1, alignItems: 'center', gap: SPACING.xs },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceRaised,
  },
  checkedMark: { backgroundColor: colors.accent },
}));
