import { createSyncedPhone, signInPhone } from '../../test/TestPhone';
import { buildLogEntry, buildReport, buildTalk } from '../../test/builders';
import { startServer } from '../../test/startServer';
import { syncEndpoints } from '../state/syncEndpoints';

const { discardRecord, retryRecord } = syncEndpoints.endpoints;

describe('a pending entry', () => {
  let server;
  let phone;

  beforeEach(async () => {
    server = await startServer();
    phone = await signInPhone(server);
    await phone.saveRecord('logEntries', buildLogEntry({ note: 'first' }));
  });

  test.each([
    ['no connection', { isOffline: true }],
    ['a 500', { failure: { status: 500, code: 'internal_error' } }],
    ['a 429', { failure: { status: 429, code: 'rate_limited' } }],
    ['a 401', { failure: { status: 401, code: 'invalid_token' } }],
    ['not_a_member', { failure: { status: 403, code: 'not_a_member' } }],
  ])('stays pending after %s', async (_name, serverState) => {
    Object.assign(server, serverState);

    await phone.runSync();

    expect(await phone.listRecords('logEntries')).toMatchObject([{ syncState: 'pending' }]);
  });

  test("stays pending after a proxy's 403 page", async () => {
    server.interceptRoute(
      'POST /sync/push',
      () => new Response('<h1>Blocked</h1>', { status: 403 }),
    );

    await phone.runSync();

    expect(await phone.listRecords('logEntries')).toMatchObject([{ syncState: 'pending' }]);
  });

  test('is rejected after a 403 on the write', async () => {
    server.failure = { status: 403, code: 'not_owner' };

    await phone.runSync();

    expect(await phone.listRecords('logEntries')).toMatchObject([
      { note: 'first', syncState: 'rejected', rejectionCode: 'not_owner' },
    ]);
  });

  test('that a 422 names does not block the rest of its batch', async () => {
    phone.services.clock.setNow('2026-04-03T16:00:00Z');
    await phone.saveRecord('logEntries', buildLogEntry({ note: 'second' }));
    const removeInterceptor = server.interceptRoute('POST /sync/push', () => {
      removeInterceptor();
      const fieldErrors = [{ path: 'logEntries.0.note', message: 'invalid' }];
      return Response.json({ code: 'validation_failed', fieldErrors }, { status: 422 });
    });

    await phone.runSync();

    expect(await phone.listRecords('logEntries')).toMatchObject([
      { note: 'first', syncState: 'rejected' },
      { note: 'second', syncState: 'synced' },
    ]);
  });
});

test('a report sent before it opens is rejected with the reason', async () => {
  const phone = await createSyncedPhone();
  await phone.saveRecord('reports', buildReport({ month: '2026-04', status: 'submitted' }));

  await phone.runSync();

  expect(await phone.listRecords('reports')).toMatchObject([
    { syncState: 'rejected', rejectionCode: 'report_not_open' },
  ]);
});

describe("a demoted secretary's talk edit", () => {
  const talk = buildTalk({ title: 'Stored title' });
  const reference = { type: 'talks', key: talk.id };
  let server;
  let phone;

  beforeEach(async () => {
    server = await startServer({ member: { role: 'secretary' }, talks: [talk] });
    phone = await signInPhone(server);
    await phone.saveRecord('talks', { ...talk, title: 'Edited title' });
    await phone.saveRecord('logEntries', buildLogEntry());
    server.member = { ...server.member, role: 'publisher' };
    await phone.runSync();
  });

  test('is rejected', async () => {
    expect(await phone.listRecords('talks')).toMatchObject([
      { syncState: 'rejected', rejectionCode: 'secretary_required' },
    ]);
  });

  test('does not block their log entry', async () => {
    expect(await phone.listRecords('logEntries')).toMatchObject([{ syncState: 'synced' }]);
  });

  test('is not replaced by a pull', async () => {
    server.records.saveRecord('talks', {
      ...talk,
      title: 'Newer title',
      updatedAt: '2026-04-04T00:00:00.000Z',
    });

    await phone.runSync();

    expect(await phone.listRecords('talks')).toMatchObject([{ title: 'Edited title' }]);
  });

  test("gives way to the server's copy after Discard", async () => {
    await phone.store.dispatch(discardRecord.initiate(reference));
    await phone.runSync();

    expect(await phone.listRecords('talks')).toMatchObject([
      { title: 'Stored title', syncState: 'synced' },
    ]);
  });

  test('is applied by Retry once they are secretary again', async () => {
    server.member = { ...server.member, role: 'secretary' };

    await phone.store.dispatch(retryRecord.initiate(reference));
    await phone.runSync();

    expect(server.records.listRecords('talks')).toMatchObject([{ title: 'Edited title' }]);
  });
});
