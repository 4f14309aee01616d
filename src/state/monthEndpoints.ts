import { getMonthRecords, listStudyNames } from '../database/monthRepository';
import { updateMonthSettings, type MonthSettingChange } from '../database/monthSettingRepository';
import type { MonthRecords } from '../domain/monthSummary';
import type { Month } from '../domain/records';
import { localApi, readDatabase, writeDatabase } from './localApi';

/** Screens read `getMonthRecords` through the hooks in `monthSummaryHooks.ts`. */
export const monthEndpoints = localApi.injectEndpoints({
  endpoints: build => ({
    getMonthRecords: build.query<MonthRecords, void>({
      queryFn: readDatabase(getMonthRecords),
      providesTags: ['logEntries', 'contacts', 'visits', 'reports', 'monthSettings'],
    }),
    listStudyNames: build.query<string[], Month>({
      queryFn: readDatabase(listStudyNames),
      providesTags: ['contacts', 'visits'],
    }),
    updateMonthSettings: build.mutation<void, MonthSettingChange[]>({
      queryFn: writeDatabase(['monthSettings'], (transaction, changes, { now }) =>
        updateMonthSettings(transaction, changes, now),
      ),
    }),
  }),
});

export const { useGetMonthRecordsQuery, useListStudyNamesQuery, useUpdateMonthSettingsMutation } =
  monthEndpoints;
