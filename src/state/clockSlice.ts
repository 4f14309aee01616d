import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getLocalDate } from '../domain/calendar';
import type { Clock } from '../platform/services';

interface ClockState {
  epochMs: number;
  timeZone: string;
}

export function readClock(clock: Clock): ClockState {
  return { epochMs: clock.getNow().getTime(), timeZone: clock.getTimeZone() };
}

/** The time that screens render with. It advances each minute, so they follow midnight. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: { epochMs: 0, timeZone: 'UTC' },
  reducers: {
    clockTicked: (_state, action: PayloadAction<ClockState>) => action.payload,
  },
  selectors: {
    selectNow: createSelector([(state: ClockState) => state.epochMs], epochMs => new Date(epochMs)),
    selectToday: createSelector(
      [(state: ClockState) => state.epochMs, (state: ClockState) => state.timeZone],
      (epochMs, timeZone) => getLocalDate(new Date(epochMs), timeZone),
    ),
  },
});

export const { clockTicked } = clockSlice.actions;
export const { selectNow, selectToday } = clockSlice.selectors;
