import {
  addVisit,
  deleteVisit,
  editVisit,
  findContactWithVisits,
  restoreVisit,
  type ContactWithVisits,
  type NewVisit,
  type VisitEdit,
} from '../database/visitRepository';
import type { Visit } from '../domain/records';
import { localApi, readDatabase, writeDatabase } from './localApi';

const visitEndpoints = localApi.injectEndpoints({
  endpoints: build => ({
    findContactWithVisits: build.query<ContactWithVisits | null, string>({
      queryFn: readDatabase(findContactWithVisits),
      providesTags: ['contacts', 'visits'],
    }),
    addVisit: build.mutation<void, NewVisit>({
      queryFn: writeDatabase(['contacts', 'visits'], (transaction, visit, { now }) =>
        addVisit(transaction, visit, now),
      ),
    }),
    editVisit: build.mutation<void, VisitEdit>({
      queryFn: writeDatabase(['contacts', 'visits'], (transaction, edit, { now }) =>
        editVisit(transaction, edit, now),
      ),
    }),
    deleteVisit: build.mutation<Visit, string>({
      queryFn: writeDatabase(['visits'], (transaction, id, { now }) =>
        deleteVisit(transaction, id, now),
      ),
    }),
    restoreVisit: build.mutation<void, Visit>({
      queryFn: writeDatabase(['visits'], (transaction, visit, { now }) =>
        restoreVisit(transaction, visit, now),
      ),
    }),
  }),
});

export const {
  useFindContactWithVisitsQuery,
  useAddVisitMutation,
  useEditVisitMutation,
  useDeleteVisitMutation,
  useRestoreVisitMutation,
} = visitEndpoints;
