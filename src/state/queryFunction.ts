import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import { toFailure, type Failure } from '../domain/errors';
import type { AppDispatch, AppThunk } from './store';

export type QueryFunction<Result, Argument> = (
  argument: Argument,
  api: BaseQueryApi,
) => Promise<{ data: Result } | { error: Failure }>;

/** Turns a thunk into an RTK Query `queryFn` whose error is a `Failure`. */
export function createQueryFunction<Result, Argument>(
  createThunk: (argument: Argument) => AppThunk<Promise<Result>>,
): QueryFunction<Result, Argument> {
  return async (argument, { dispatch }) => {
    try {
      const result = await (dispatch as AppDispatch)(createThunk(argument));
      // RTK Query does not accept undefined, which is what a write without a result resolves.
      return { data: (result ?? null) as Result };
    } catch (error) {
      return { error: toFailure(error) };
    }
  };
}
