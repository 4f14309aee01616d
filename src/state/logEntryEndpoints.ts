import {
  deleteLogEntry,
  findLogEntry,
  getDayTotals,
  listMonthEntries,
  saveLogEntry,
  type DayTotalsQuery,
} from '../database/logEntryRepository';
import type { DayTotals, LogEntryInput } from '../domain/logEntries';
import type { LogEntry, Month, Stored } from '../domain/records';
import { localApi, readDatabase, writeDatabase } from './localApi';

export const logEntryEndpoints = localApi.injectEndpoints({
  endpoints: build => ({
    listMonthEntries: build.query<Stored<LogEntry>[], Month>({
      queryFn: readDatabase(listMonthEntries),
      providesTags: ['logEntries'],
    }),
    findLogEntry: build.query<Stored<LogEntry> | null, string>({
      queryFn: readDatabase(findLogEntry),
      providesTags: ['logEntries'],
    }),
    getDayTotals: build.query<DayTotals, DayTotalsQuery>({
      queryFn: readDatabase(getDayTotals),
      providesTags: ['logEntries', 'visits'],
    }),
    saveLogEntry: build.mutation<void, LogEntryInput>({
      queryFn: writeDatabase(['logEntries'], saveLogEntry),
    }),
    deleteLogEntry: build.mutation<LogEntry | null, string>({
      queryFn: writeDatabase(['logEntries'], deleteLogEntry),
    }),
  }),
});

export const {
  useListMonthEntriesQuery,
  useFindLogEntryQuery,
  useGetDayTotalsQuery,
  useSaveLogEntryMutation,
  useDeleteLogEntryMutation,
} = logEntryEndpoints;
