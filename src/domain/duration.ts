export const MILLISECONDS_PER_MINUTE = 60_000;
export const MINUTES_PER_HOUR = 60;
/** Time is logged in multiples of this many minutes. */
export const MINUTE_STEP = 15;

export function getWholeHours(minutes: number): number {
  return Math.floor(minutes / MINUTES_PER_HOUR);
}

export function roundDownToStep(minutes: number): number {
  return Math.floor(minutes / MINUTE_STEP) * MINUTE_STEP;
}
