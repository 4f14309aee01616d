import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { getDayOfMonth } from '../domain/calendar';
import { MINUTES_PER_HOUR } from '../domain/duration';
import type { CalendarDate, LogEntry } from '../domain/records';
import { useFormatters } from '../i18n/formatters';
import { createThemedStyles, RADIUS, stateStyles, TOUCH_TARGET, type ColorName } from '../theme';

export const DAY_GAP = 4;
// Seven days share the width, so their text grows less than other text.
const MAX_FONT_SCALE = 1.3;
// In a narrow day, a figure with more characters than this drops its unit.
const MAX_NARROW_LENGTH = 3;

interface CalendarDayProps {
  date: CalendarDate;
  today: CalendarDate;
  entries: LogEntry[];
  isNarrow: boolean;
  /** A prop, because mounting `useTranslation` 31 times would delay the screen. */
  t: TFunction<'history'>;
  onSelect?(date: CalendarDate): void;
}

function getTextColor({ date, today, entries }: CalendarDayProps): ColorName {
  if (date === today) {
    return 'onAccent';
  }
  if (entries.length > 0) {
    return 'accent';
  }
  return date > today ? 'textMuted' : 'text';
}

export function CalendarDay(props: CalendarDayProps): ReactElement {
  const { date, today, entries, isNarrow, t, onSelect } = props;
  const { formatDate, formatDuration, formatHours, formatNumber } = useFormatters();
  const styles = useStyles();
  const color = getTextColor(props);
  const isActive = entries.length > 0;
  const minutes = entries.reduce((sum, entry) => sum + entry.minutes, 0);
  const hours = minutes / MINUTES_PER_HOUR;

  function getLabel(): string {
    const dateText = formatDate(date, 'weekdayDayMonth');
    if (!isActive) {
      return t('calendar.emptyDay', { date: dateText });
    }
    const count = entries.reduce((sum, entry) => sum + entry.returnVisits, 0);
    const activity =
      minutes > 0 ? formatDuration(minutes) : t('entries.returnVisitCount', { count });
    return t('calendar.activeDay', { date: dateText, activity });
  }

  return (
    <Pressable
      role="button"
      aria-label={getLabel()}
      disabled={!onSelect || date > today}
      hitSlop={DAY_GAP / 2}
      onPress={() => onSelect?.(date)}
      style={({ pressed }) => [
        styles.day,
        isActive && styles.active,
        date === today && styles.today,
        pressed && stateStyles.pressed,
      ]}
    >
      <AppText
        variant={isActive ? 'action' : 'secondary'}
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {getDayOfMonth(date)}
      </AppText>
      {minutes > 0 && (
        <AppText
          variant="caption"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {isNarrow && formatNumber(hours).length > MAX_NARROW_LENGTH
            ? formatNumber(hours)
            : formatHours(hours)}
        </AppText>
      )}
      {isActive && minutes === 0 && <Icon name="people" size={14} color={color} />}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  day: {
    flex: 1,
    minHeight: TOUCH_TARGET - DAY_GAP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  active: { backgroundColor: colors.accentSurface },
  today: { backgroundColor: colors.accent },
}));
