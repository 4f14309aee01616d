import type { TFunction } from 'i18next';
import moment from 'moment-timezone';
import { useSyncExternalStore } from 'react';
import { countDaysBetween, getFirstDate } from '../domain/calendar';
import { getWholeHours, MINUTES_PER_HOUR } from '../domain/duration';
import type { CalendarDate, Instant, Month } from '../domain/records';
import { getFirstDayOfWeek } from './firstDayOfWeek';
import { i18n } from '.';

// The examples are for en-GB.
const DATE_STYLES = {
  day: { day: 'numeric' }, // 14
  weekdayShort: { weekday: 'short' }, // Thu
  weekdayNarrow: { weekday: 'narrow' }, // T
  weekdayDay: { weekday: 'long', day: 'numeric' }, // Thursday 14
  weekdayDayShort: { weekday: 'short', day: 'numeric' }, // Thu 14
  dayMonth: { day: 'numeric', month: 'long' }, // 14 January
  dayMonthShort: { day: 'numeric', month: 'short' }, // 14 Jan
  dayMonthYear: { day: 'numeric', month: 'long', year: 'numeric' }, // 14 January 2027
  dayMonthYearShort: { day: 'numeric', month: 'short', year: 'numeric' }, // 14 Jan 2027
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' }, // Thursday 14 January
  weekdayDayMonthMedium: { weekday: 'short', day: 'numeric', month: 'long' }, // Thu 14 January
  weekdayDayMonthShort: { weekday: 'short', day: 'numeric', month: 'short' }, // Thu 14 Jan
  full: { weekday: 'short', day: 'numeric', month: 'long', year: 'numeric' }, // Thu, 14 January 2027
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const MONTH_STYLES = {
  month: { month: 'long' }, // January
  monthShort: { month: 'short' }, // Jan
  monthNarrow: { month: 'narrow' }, // J
  monthYear: { month: 'long', year: 'numeric' }, // January 2027
  monthYearShort: { month: 'short', year: 'numeric' }, // Jan 2027
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const TIME_STYLES = {
  time: { hour: 'numeric', minute: '2-digit' }, // 18:00
  dateTime: { ...DATE_STYLES.weekdayDayMonthShort, hour: 'numeric', minute: '2-digit' }, // Thu 14 Jan, 18:00
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const INSTANT_STYLES = { ...DATE_STYLES, ...MONTH_STYLES, ...TIME_STYLES };

export type DateStyle = keyof typeof DATE_STYLES;
export type MonthStyle = keyof typeof MONTH_STYLES;
export type InstantStyle = keyof typeof INSTANT_STYLES;

const RELATIVE_UNITS = [
  { name: 'year', dayCount: 365 },
  { name: 'month', dayCount: 30 },
  { name: 'week', dayCount: 7 },
  { name: 'day', dayCount: 1 },
] as const;

/** Results have mid-sentence case ("enero", "today"). Use `capitalizeText` for one that stands alone. */
export interface Formatters {
  /** 0 for Sunday, 1 for Monday. */
  firstDayOfWeek: 0 | 1;
  formatDate(date: CalendarDate, style: DateStyle): string;
  formatMonth(month: Month, style?: MonthStyle): string;
  /** `time` is `HH:mm`. */
  formatTime(time: string): string;
  formatInstant(instant: Instant | Date, timeZone: string, style: InstantStyle): string;
  /** "today", "in 2 days", "3 weeks ago" */
  formatRelativeDate(date: CalendarDate, today: CalendarDate): string;
  formatNumber(value: number, maximumFractionDigits?: number): string;
  /** "23.5 h" */
  formatHours(hours: number, maximumFractionDigits?: number): string;
  /** "2 h 30 min", "2 h", "45 min" */
  formatDuration(totalMinutes: number): string;
  /** "Ana, Ben and Eva" */
  formatList(items: string[]): string;
  /** "2026–27" for the service year that starts in September 2026. */
  formatServiceYear(startYear: number): string;
  /** "New York" for `America/New_York`. */
  formatTimeZone(timeZone: string): string;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the non-empty `details` with a middle dot. */
export function joinDetails(details: (string | false | 0 | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

function memoizeByKey<Key, Value>(createValue: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return key => {
    const value = cache.get(key) ?? createValue(key);
    cache.set(key, value);
    return value;
  };
}

function formatDayOffset(t: TFunction, dayOffset: number): string {
  const dayCount = Math.abs(dayOffset);
  // A unit applies from two of it on, because "1 week ago" is too vague for 13 days.
  const unit = RELATIVE_UNITS.find(candidate => dayCount >= 2 * candidate.dayCount);
  if (unit) {
    const count = Math.floor(dayCount / unit.dayCount);
    return t(`relativeDate.${dayOffset > 0 ? 'future' : 'past'}.${unit.name}`, { count });
  }
  if (dayOffset === 0) {
    return t('relativeDate.today');
  }
  return dayOffset > 0 ? t('relativeDate.tomorrow') : t('relativeDate.yesterday');
}

function formatDuration(t: TFunction, totalMinutes: number): string {
  const hours = getWholeHours(totalMinutes);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (minutes === 0) {
    return t('units.hours', { hours });
  }
  return hours === 0
    ? t('units.minutes', { minutes })
    : t('units.hoursAndMinutes', { hours, minutes });
}

function formatList(t: TFunction, items: string[]): string {
  if (items.length < 2) {
    return items.join('');
  }
  return t('list', { leadingItems: items.slice(0, -1).join(', '), lastItem: items.at(-1) });
}

/** Without a month, Intl's American English puts the day first: "8 Friday". */
function getDateLocale(locale: string, style: InstantStyle): string {
  const isWeekdayAndDay = style === 'weekdayDay' || style === 'weekdayDayShort';
  return isWeekdayAndDay && locale.startsWith('en') ? 'en-GB' : locale;
}

// Constructing an Intl formatter takes milliseconds on Hermes, so each one is built once.
const getLocaleFormatters = memoizeByKey((locale: string): Formatters => {
  const t = i18n.getFixedT(locale);
  const getNumberFormat = memoizeByKey(
    (maximumFractionDigits: number) => new Intl.NumberFormat(locale, { maximumFractionDigits }),
  );
  // Every value is written into a Date as UTC and read back as UTC, so no zone can shift it.
  const getDateFormat = memoizeByKey(
    (style: InstantStyle) =>
      new Intl.DateTimeFormat(getDateLocale(locale, style), {
        ...INSTANT_STYLES[style],
        timeZone: 'UTC',
      }),
  );
  // On Hermes each `format` call crosses into Java or Objective-C, and screens repeat few dates.
  const getDateFormatter = memoizeByKey((style: DateStyle | MonthStyle) =>
    memoizeByKey((date: CalendarDate) => getDateFormat(style).format(new Date(date))),
  );
  const formatNumber = (value: number, maximumFractionDigits = 2): string =>
    getNumberFormat(maximumFractionDigits).format(value);
  const addHourUnit = memoizeByKey((hours: string) => t('units.hours', { hours }));

  return {
    firstDayOfWeek: getFirstDayOfWeek(locale),
    formatDate: (date, style) => getDateFormatter(style)(date),
    formatMonth: (month, style = 'month') => getDateFormatter(style)(getFirstDate(month)),
    formatTime: time => getDateFormat('time').format(new Date(`2000-01-01T${time}:00Z`)),
    formatInstant: (instant, timeZone, style) =>
      getDateFormat(style).format(moment.utc(instant).tz(timeZone).utc(true).toDate()),
    formatRelativeDate: (date, today) => formatDayOffset(t, countDaysBetween(today, date)),
    formatNumber,
    formatHours: (hours, maximumFractionDigits) =>
      addHourUnit(formatNumber(hours, maximumFractionDigits)),
    formatDuration: memoizeByKey(totalMinutes => formatDuration(t, totalMinutes)),
    formatList: items => formatList(t, items),
    formatServiceYear: startYear => `${startYear}–${String(startYear + 1).slice(2)}`,
    formatTimeZone: timeZone => timeZone.replace(/^.*\//, '').replaceAll('_', ' '),
  };
});

/** The current language's formatters, for code outside components. */
export function getFormatters(): Formatters {
  return getLocaleFormatters(i18n.language);
}

function subscribeToLanguage(onChange: () => void): () => void {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

/** The current language's formatters. The component renders again when the language changes. */
export function useFormatters(): Formatters {
  // `useTranslation` would also subscribe, but it copies the i18next instance on every mount.
  return useSyncExternalStore(subscribeToLanguage, getFormatters);
}
