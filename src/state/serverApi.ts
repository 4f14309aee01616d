// The base of every endpoint that needs a connection. It is separate from `localApi` because RTK
// Query delays an API's invalidations while any of its requests is pending.
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { ApiClient } from '../api/client';
import type { Failure } from '../domain/errors';
import { createQueryFunction, type QueryFunction } from './queryFunction';
import { getSessionClient } from './sessionClient';

export const serverApi = createApi({
  reducerPath: 'serverApi',
  baseQuery: fakeBaseQuery<Failure>(),
  // The secretary's queries provide `admin`, which a change notification or a reconnect invalidates.
  tagTypes: ['admin'],
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

/** Calls the API with the session's token. The endpoint's result is the response's `data`. */
export function requestServer<Result, Argument>(
  request: (api: ApiClient, argument: Argument) => Promise<{ data: Result }>,
): QueryFunction<Result, Argument> {
  return createQueryFunction(argument => async dispatch => {
    const response = await request(dispatch(getSessionClient()), argument);
    return response.data;
  });
}
