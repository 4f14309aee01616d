import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { getYear } from '../domain/calendar';
import type { Visit } from '../domain/records';
import { capitalizeText, useFormatters } from '../i18n/formatters';
import { useToday } from '../state/hooks';
import { createThemedStyles, RADIUS, SPACING, stateStyles } from '../theme';

const DOT_SIZE = 10;

interface VisitRowProps {
  visit: Visit;
  isLast: boolean;
  onPress(): void;
}

/** One visit on a contact's timeline. */
export function VisitRow({
  visit: { date, topic, note },
  isLast,
  onPress,
}: VisitRowProps): ReactElement {
  const { t } = useTranslation('visits');
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const isCurrentYear = getYear(date) === getYear(useToday());
  return (
    <Pressable
      role="button"
      accessibilityHint={t('visit.edit')}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && stateStyles.pressed]}
    >
      <View style={styles.timeline}>
        <View style={styles.dot} />
        <View style={[styles.line, isLast && styles.lastLine]} />
      </View>
      <View style={styles.text}>
        <AppText variant="label" color="textMuted">
          {capitalizeText(formatDate(date, isCurrentYear ? 'weekdayDayMonthMedium' : 'full'))}
        </AppText>
        <AppText variant="bodyStrong">{topic || t('visit.untitled')}</AppText>
        {Boolean(note) && (
          <AppText variant="secondary" color="textMuted">
            {note}
          </AppText>
        )}
      </View>
      <View style={styles.chevron}>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.md },
  timeline: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.xs, paddingHorizontal: 2 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  lastLine: { marginBottom: SPACING.lg },
  text: { flex: 1, gap: 1, paddingBottom: SPACING.lg },
  chevron: { paddingTop: SPACING.md, paddingRight: SPACING.lg },
}));
