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
      queryFn: writeDatabase(['contacts', 'visits'], addVisit),
    }),
    editVisit: build.mutation<void, VisitEdit>({
      queryFn: writeDatabase(['contacts', 'visits'], editVisit),
    }),
    deleteVisit: build.mutation<Visit, string>({
      queryFn: writeDatabase(['visits'], deleteVisit),
    }),
    restoreVisit: build.mutation<void, Visit>({
      queryFn: writeDatabase(['visits'], restoreVisit),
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
