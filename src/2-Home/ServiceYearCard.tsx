import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { SplitRow } from '../components/SplitRow';
import { getMonthOfDate } from '../domain/calendar';
import { MINUTES_PER_HOUR } from '../domain/duration';
import type { SummaryInput } from '../domain/monthSummary';
import { getServiceYear, summarizeServiceYear } from '../domain/serviceYear';
import { useFormatters } from '../i18n/formatters';
import { SPACING } from '../theme';
import { ServiceYearProgress } from './ServiceYearProgress';

export function ServiceYearCard({ input }: { input: SummaryInput }): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { formatHours, formatNumber } = useFormatters();
  const navigation = useNavigation();
  const year = useMemo(
    () => summarizeServiceYear(input, getServiceYear(getMonthOfDate(input.today))),
    [input],
  );
  const hours = year.totalMinutes / MINUTES_PER_HOUR;

  return (
    <Card onPress={() => navigation.navigate('ServiceYear')}>
      <SplitRow>
        <AppText variant="bodyStrong">{t('year.title')}</AppText>
        <View style={styles.total}>
          <AppText variant="secondary" color="textMuted">
            {year.goalHours > 0
              ? t('common:figures.hoursOfGoal', {
                  hours: formatNumber(hours),
                  goal: formatHours(year.goalHours),
                })
              : formatHours(hours)}
          </AppText>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </View>
      </SplitRow>
      <ServiceYearProgress year={year} />
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
