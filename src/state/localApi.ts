// The base of every endpoint over the local database.
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { Transaction } from '../database/Database';
import type { Failure } from '../domain/errors';
import type { Profile } from '../domain/records';
import { CHANGE_TYPES, RECORD_TYPES } from '../domain/syncedRecords';
import { getDatabase } from './AppContext';
import { createQueryFunction, type QueryFunction } from './queryFunction';
import { selectProfile } from './sessionSlice';

/** A query provides the tags of the tables that it reads. A write or a pull invalidates them. */
const TABLE_TAGS = [...CHANGE_TYPES, 'timer'] as const;

export type TableTag = (typeof TABLE_TAGS)[number];

export const localApi = createApi({
  reducerPath: 'localApi',
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: TABLE_TAGS,
  endpoints: () => ({}),
});

export const tablesChanged = localApi.util.invalidateTags;

export function readDatabase<Result, Argument>(
  read: (transaction: Transaction, argument: Argument) => Promise<Result>,
): QueryFunction<Result, Argument> {
  return createQueryFunction(
    argument => (_dispatch, _getState, context) =>
      getDatabase(context).runQuery(transaction => read(transaction, argument)),
  );
}

/** Runs `write` in one transaction, refreshes the queries on `tables`, and syncs their records. */
export function writeDatabase<Result, Argument>(
  tables: TableTag[],
  write: (
    transaction: Transaction,
    argument: Argument,
    now: Date,
    profile: Profile,
  ) => Promise<Result>,
): QueryFunction<Result, Argument> {
  return createQueryFunction(argument => async (dispatch, getState, context) => {
    const now = context.services.clock.getNow();
    const profile = selectProfile(getState());
    const result = await getDatabase(context).runTransaction(transaction =>
      write(transaction, argument, now, profile),
    );
    dispatch(tablesChanged(tables));
    if (RECORD_TYPES.some(type => tables.includes(type))) {
      context.syncScheduler.requestSync();
    }
    return result;
  });
}
