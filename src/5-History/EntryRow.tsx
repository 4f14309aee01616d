import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Badge } from '../components/Badge';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { useSyncStateBadge } from '../components/records/useSyncStateBadge';
import { getDayOfMonth } from '../domain/calendar';
import type { LogEntry, Stored } from '../domain/records';
import { capitalizeText, joinDetails, useFormatters } from '../i18n/formatters';
import { getToneColorName, SPACING } from '../theme';

const DATE_COLUMN_WIDTH = 34;
const MAX_LINE_COUNT = 2;

interface EntryRowProps {
  entry: Stored<LogEntry>;
  /** Omitted while the month is locked. The row then shows the whole note. */
  onEdit?(entry: LogEntry): void;
}

export const EntryRow = memo(function EntryRowContent({
  entry,
  onEdit,
}: EntryRowProps): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const { formatDate, formatDuration } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const syncBadge = useSyncStateBadge(entry.syncState);
  const { date, minutes, returnVisits, note, isCredit } = entry;
  const returnVisitText = t('entries.returnVisitCount', { count: returnVisits });
  const title = minutes > 0 ? formatDuration(minutes) : returnVisitText;
  const details = [minutes > 0 && returnVisits > 0 && returnVisitText, note];
  const accessibleParts = [
    formatDate(date, 'weekdayDay'),
    title,
    ...details,
    isCredit && t('common:figures.credit'),
    syncBadge?.label,
  ];

  return (
    <ListRow
      aria-label={accessibleParts.filter(Boolean).join(', ')}
      title={title}
      subtitle={joinDetails(details)}
      numberOfLines={onEdit && MAX_LINE_COUNT}
      hasChevron={Boolean(onEdit)}
      onPress={onEdit && (() => onEdit(entry))}
      leading={
        <View style={[styles.date, { minWidth: DATE_COLUMN_WIDTH * fontScale }]}>
          <AppText variant="title" style={styles.day}>
            {getDayOfMonth(date)}
          </AppText>
          <AppText variant="label" color="textMuted">
            {capitalizeText(formatDate(date, 'weekdayShort'))}
          </AppText>
        </View>
      }
      trailing={
        <>
          {isCredit && (
            <Badge tone="accent" icon="ribbon-outline" label={t('common:figures.credit')} />
          )}
          {syncBadge && (
            <Icon name={syncBadge.icon} size={20} color={getToneColorName(syncBadge.tone)} />
          )}
        </>
      }
    />
  );
});

const styles = StyleSheet.create({
  date: { alignItems: 'center' },
  day: { marginVertical: -SPACING.xs / 2 },
});
