import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Badge } from '../components/Badge';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { useSyncStateBadge } from '../components/records/useSyncStateBadge';
import type { Stored, Talk } from '../domain/records';
import { capitalizeText, useFormatters } from '../i18n/formatters';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { SPACING } from '../theme';

// Wide enough for "10:00 AM", so that the titles of all cards line up.
const DATE_COLUMN_WIDTH = 58;
// With less room than this beside the date, the details wrap below it.
const MIN_DETAILS_WIDTH = 120;

interface TalkCardProps {
  talk: Stored<Talk>;
  timeZone: string;
  isNext: boolean;
  onPress?(): void;
}

export function TalkCard({ talk, timeZone, isNext, onPress }: TalkCardProps): ReactElement {
  const { t } = useTranslation('meetings');
  const { formatInstant } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const speaker = talk.speaker || t('speakerUnknown');
  const badge = useSyncStateBadge(talk.syncState);
  const rejectionReason =
    talk.syncState === 'rejected' ? getErrorMessage({ code: talk.rejectionCode }) : null;
  const accessibleParts = [
    talk.title,
    formatInstant(talk.date, timeZone, 'dateTime'),
    speaker,
    talk.originCongregation,
    badge?.label,
    rejectionReason,
  ];

  return (
    <Card
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={accessibleParts.filter(Boolean).join(', ')}
      isHighlighted={isNext}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.content}>
        <View style={[styles.date, { minWidth: DATE_COLUMN_WIDTH * fontScale }]}>
          <AppText variant="label" color="textMuted">
            {capitalizeText(formatInstant(talk.date, timeZone, 'weekdayShort'))}
          </AppText>
          <AppText variant="statistic" color={isNext ? 'accent' : 'text'} style={styles.day}>
            {formatInstant(talk.date, timeZone, 'day')}
          </AppText>
          <AppText variant="label" color="textMuted">
            {formatInstant(talk.date, timeZone, 'time')}
          </AppText>
        </View>
        <View style={[styles.details, { flexBasis: MIN_DETAILS_WIDTH * fontScale }]}>
          <AppText variant="title">{talk.title}</AppText>
          <AppText color={talk.speaker ? 'text' : 'textMuted'}>{speaker}</AppText>
          {Boolean(talk.originCongregation) && (
            <AppText variant="secondary" color="textMuted">
              {talk.originCongregation}
            </AppText>
          )}
          {badge && <Badge {...badge} style={styles.badge} />}
          {rejectionReason !== null && (
            <AppText variant="secondary" color="danger">
              {rejectionReason}
            </AppText>
          )}
        </View>
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  date: { alignItems: 'center', marginLeft: -SPACING.xs, paddingTop: 2 },
  day: { marginTop: -SPACING.xs },
  details: { flexGrow: 1, flexShrink: 1, gap: 2 },
  badge: { alignSelf: 'flex-start', marginTop: 6, marginBottom: 2 },
});
