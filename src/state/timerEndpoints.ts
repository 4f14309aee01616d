import { saveLogEntry } from '../database/logEntryRepository';
import { findTimer, updateTimer } from '../database/timerRepository';
import type { LogEntryInput } from '../domain/logEntries';
import type { CalendarDate } from '../domain/records';
import { getTimerRemainder, pauseTimer, startTimer, type Timer } from '../domain/timer';
import { localApi, readDatabase, writeDatabase } from './localApi';

const timerEndpoints = localApi.injectEndpoints({
  endpoints: build => ({
    findTimer: build.query<Timer | null, void>({
      queryFn: readDatabase(findTimer),
      providesTags: ['timer'],
    }),
    startTimer: build.mutation<Timer | null, CalendarDate>({
      queryFn: writeDatabase(['timer'], (transaction, today, now) =>
        updateTimer(transaction, timer => startTimer(timer, now, today)),
      ),
    }),
    pauseTimer: build.mutation<Timer | null, void>({
      queryFn: writeDatabase(['timer'], (transaction, _argument, now) =>
        updateTimer(transaction, timer => timer && pauseTimer(timer, now)),
      ),
    }),
    discardTimer: build.mutation<Timer | null, void>({
      queryFn: writeDatabase(['timer'], transaction => updateTimer(transaction, () => null)),
    }),
    // One transaction, so that the time is never both in the log and on the timer, or in neither.
    saveTimerEntry: build.mutation<void, LogEntryInput>({
      queryFn: writeDatabase(['logEntries', 'timer'], async (transaction, entry, now) => {
        await saveLogEntry(transaction, entry, now);
        await updateTimer(
          transaction,
          timer => timer && getTimerRemainder(timer, entry.minutes, now),
        );
      }),
    }),
  }),
});

export const {
  useFindTimerQuery,
  useStartTimerMutation,
  usePauseTimerMutation,
  useDiscardTimerMutation,
  useSaveTimerEntryMutation,
} = timerEndpoints;
