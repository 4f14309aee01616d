import {
  getNonEntryRecords,
  listEntryTotals,
  listStudyNames,
  type NonEntryRecords,
} from '../database/monthRepository';
import { updateMonthSettings, type MonthSettingChange } from '../database/monthSettingRepository';
import type { EntryTotals } from '../domain/monthSummary';
import type { Month } from '../domain/records';
import { localApi, readDatabase, writeDatabase } from './localApi';

/** Screens read the first two queries through the hooks in `monthSummaryHooks.ts`. */
export const monthEndpoints = localApi.injectEndpoints({
  endpoints: build => ({
    listEntryTotals: build.query<EntryTotals[], void>({
      queryFn: readDatabase(listEntryTotals),
      providesTags: ['logEntries'],
    }),
    getNonEntryRecords: build.query<NonEntryRecords, void>({
      queryFn: readDatabase(getNonEntryRecords),
      providesTags: ['contacts', 'visits', 'reports', 'monthSettings'],
    }),
    listStudyNames: build.query<string[], Month>({
      queryFn: readDatabase(listStudyNames),
      providesTags: ['contacts', 'visits'],
    }),
    updateMonthSettings: build.mutation<void, MonthSettingChange[]>({
      queryFn: writeDatabase(['monthSettings'], updateMonthSettings),
    }),
  }),
});

export const {
  useListEntryTotalsQuery,
  useGetNonEntryRecordsQuery,
  useListStudyNamesQuery,
  useUpdateMonthSettingsMutation,
} = monthEndpoints;
