import { waitFor } from '@testing-library/react-native';
import type { RecordType } from '../src/domain/syncedRecords';
import type { InMemoryServer } from './server/InMemoryServer';

/** Waits until the server's records of `type` match `expected`, in number and order. */
export function expectServerRecords(server: InMemoryServer, type: RecordType, expected: object[]) {
  return waitFor(() => expect(server.records.listRecords(type)).toMatchObject(expected));
}
