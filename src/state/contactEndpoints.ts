import {
  createContact,
  deleteContact,
  editContact,
  listContacts,
  listTopics,
  updateContact,
  type ContactEdit,
} from '../database/contactRepository';
import { findPhoto } from '../database/photoRepository';
import type { ContactFields, ContactSummary } from '../domain/contacts';
import { localApi, readDatabase, writeDatabase } from './localApi';

const contactEndpoints = localApi.injectEndpoints({
  endpoints: build => ({
    listContacts: build.query<ContactSummary[], void>({
      queryFn: readDatabase(listContacts),
      providesTags: ['contacts', 'visits'],
    }),
    listTopics: build.query<string[], void>({
      queryFn: readDatabase(listTopics),
      providesTags: ['contacts'],
    }),
    findPhoto: build.query<string | null, string>({
      queryFn: readDatabase(findPhoto),
      // An image never changes, so only a missing one is read again.
      providesTags: base64 => (base64 ? [] : ['photos']),
    }),
    createContact: build.mutation<void, ContactEdit>({
      queryFn: writeDatabase(['contacts', 'photos'], createContact),
    }),
    editContact: build.mutation<void, ContactEdit>({
      queryFn: writeDatabase(['contacts', 'photos'], editContact),
    }),
    updateContact: build.mutation<void, { id: string; changes: Partial<ContactFields> }>({
      queryFn: writeDatabase(['contacts'], (transaction, { id, changes }, now) =>
        updateContact(transaction, id, changes, now),
      ),
    }),
    deleteContact: build.mutation<void, string>({
      queryFn: writeDatabase(['contacts', 'visits', 'photos'], deleteContact),
    }),
  }),
});

export const {
  useListContactsQuery,
  useListTopicsQuery,
  useFindPhotoQuery,
  useCreateContactMutation,
  useEditContactMutation,
  useUpdateContactMutation,
  useDeleteContactMutation,
} = contactEndpoints;
