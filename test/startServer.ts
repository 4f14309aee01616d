import { randomUUID } from 'node:crypto';
import type { Congregation, Member } from '../src/domain/records';
import { RECORD_TYPES, type RecordByType, type RecordType } from '../src/domain/syncedRecords';
import { buildCongregation, buildMember, DEFAULT_NOW } from './builders';
import { addCleanupTask } from './cleanup';
import { InMemoryServer } from './server/InMemoryServer';

export type ServerOptions = { [Type in RecordType]?: RecordByType[Type][] } & {
  now?: string;
  member?: Partial<Member>;
  congregation?: Partial<Congregation>;
};

/** Starts an in-memory server that holds the given records and stops with the test. */
export async function startServer(options: ServerOptions = {}): Promise<InMemoryServer> {
  const server = new InMemoryServer();
  server.clock.setNow(options.now ?? DEFAULT_NOW);
  server.member = buildMember(options.member);
  server.congregation = buildCongregation(options.congregation);
  const reports = options.reports?.map(report => ({ id: randomUUID(), ...report }));
  for (const type of RECORD_TYPES) {
    for (const record of { ...options, reports }[type] ?? []) {
      server.records.saveRecord(type, record);
    }
  }
  await server.startListening();
  addCleanupTask(() => server.stopListening());
  return server;
}
