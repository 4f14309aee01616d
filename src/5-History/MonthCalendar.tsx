import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../components/AppText';
import { getMonthOfDate } from '../domain/calendar';
import type { CalendarDate, LogEntry, Month } from '../domain/records';
import { useFormatters } from '../i18n/formatters';
import { SPACING } from '../theme';
import { CalendarDay, DAY_GAP } from './CalendarDay';
import { listCalendarWeeks } from './listCalendarWeeks';

// On a narrower screen, or with larger text, a day has no room for "3.25 h".
const NARROW_WIDTH = 360;

interface MonthCalendarProps {
  month: Month;
  today: CalendarDate;
  entriesByDate: Map<CalendarDate, LogEntry[]>;
  /** Without it the calendar is read-only. */
  onSelect?(date: CalendarDate): void;
}

export function MonthCalendar({
  month,
  today,
  entriesByDate,
  onSelect,
}: MonthCalendarProps): ReactElement {
  const { t } = useTranslation('history');
  const { firstDayOfWeek, formatDate } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const weeks = listCalendarWeeks(month, firstDayOfWeek);
  return (
    <View style={styles.calendar}>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map(date => (
          <AppText key={date} variant="label" color="textMuted" isCentered style={styles.column}>
            {formatDate(date, 'weekdayNarrow')}
          </AppText>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.week}>
          {week.map(date =>
            getMonthOfDate(date) === month ? (
              <CalendarDay
                key={date}
                date={date}
                today={today}
                entries={entriesByDate.get(date) ?? []}
                isNarrow={width / fontScale < NARROW_WIDTH}
                t={t}
                onSelect={onSelect}
              />
            ) : (
              <View key={date} style={styles.column} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin widens the days' touch targets into the card's padding.
  calendar: { gap: DAY_GAP, marginHorizontal: -SPACING.xs, marginBottom: -SPACING.xs },
  week: { flexDirection: 'row', gap: DAY_GAP },
  column: { flex: 1 },
});
