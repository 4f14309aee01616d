import { getMonthOfDate } from './calendar';
import type { CalendarDate } from './records';

// The server refuses input past these limits, so forms and sync enforce them first.

export const MAX_REQUEST_BYTES = 2_000_000;
export const MAX_PHOTO_DIMENSION = 1280;
export const MAX_RECORDS_PER_PUSH = 500;

/** Applies to a name, a label, a topic and a title. */
export const MAX_LABEL_LENGTH = 200;
export const MAX_ADDRESS_LENGTH = 500;
/** Applies to a note and to a report's comments. */
export const MAX_NOTE_LENGTH = 2000;
export const MAX_TOPICS_PER_CONTACT = 50;

export const MIN_DATE: CalendarDate = '2000-01-01';
export const MAX_DATE: CalendarDate = '2100-12-31';
export const MIN_MONTH = getMonthOfDate(MIN_DATE);
export const MAX_MONTH = getMonthOfDate(MAX_DATE);

export const MAX_DEADLINE_DAY = 28;
export const MAX_MINUTES_PER_DAY = 24 * 60;
export const MAX_HOURS_PER_MONTH = 31 * 24;
/** Applies to a count of return visits or studies. */
export const MAX_COUNT = 999;
