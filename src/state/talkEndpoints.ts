import { findRecord } from '../database/recordRepository';
import {
  deleteTalk,
  findLatestTalkDate,
  listTalks,
  saveTalk,
  type TalkFilter,
} from '../database/talkRepository';
import type { Instant, Stored, Talk } from '../domain/records';
import type { TalkInput } from '../domain/talks';
import { localApi, readDatabase, writeDatabase } from './localApi';

export interface TalkFormData {
  /** Null for a new talk. */
  talk: Stored<Talk> | null;
  latestTalkDate: Instant | null;
}

const talkEndpoints = localApi.injectEndpoints({
  endpoints: build => ({
    listTalks: build.query<Stored<Talk>[], TalkFilter>({
      queryFn: readDatabase(listTalks),
      providesTags: ['talks'],
    }),
    getTalkFormData: build.query<TalkFormData, string>({
      queryFn: readDatabase(async (transaction, talkId) => ({
        talk: await findRecord(transaction, 'talks', talkId),
        latestTalkDate: await findLatestTalkDate(transaction),
      })),
      providesTags: ['talks'],
    }),
    saveTalk: build.mutation<void, TalkInput>({
      queryFn: writeDatabase(['talks'], saveTalk),
    }),
    deleteTalk: build.mutation<void, string>({
      queryFn: writeDatabase(['talks'], deleteTalk),
    }),
  }),
});

export const {
  useListTalksQuery,
  useGetTalkFormDataQuery,
  useSaveTalkMutation,
  useDeleteTalkMutation,
} = talkEndpoints;
