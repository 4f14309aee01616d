// One suite for both servers, so that the in-memory one cannot drift from the real one.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createApiClient } from '../../src/api/client';
import {
  buildContact,
  buildLogEntry,
  buildMonthSetting,
  buildReport,
  buildTalk,
  buildVisit,
} from '../builders';
import { SERVERS } from './contractServers';

const LATER = '2026-03-02T12:00:00.000Z';

describe.each(SERVERS)('$name', ({ createMember }) => {
  let server;
  let api;

  async function signIn(role) {
    server = await createMember(role);
    const { data } = await createApiClient(server.url).post('/auth/login', server.account);
    api = createApiClient(server.url, { token: data.token });
  }

  async function pushRecords(body) {
    return (await api.post('/sync/push', body)).data;
  }

  async function pullRecords(since = 0) {
    return (await api.get('/sync/pull', { params: { since } })).data;
  }

  async function sendReport(instant, overrides = {}) {
    const report = buildReport({
      status: 'submitted',
      submittedAt: instant,
      updatedAt: instant,
      ...overrides,
    });
    return (await api.post('/reports', report)).data;
  }

  function unsubmitReport(instant) {
    return sendReport(instant, { status: 'draft', submittedAt: null });
  }

  function uploadPhoto(id) {
    const form = new FormData();
    form.append('id', id);
    form.append('file', new Blob([readFileSync('assets/images/logo.png')]), 'photo.png');
    return api.post('/photos', form);
  }

  beforeEach(() => signIn('regular'));

  describe('sessions', () => {
    test('a wrong password is refused', async () => {
      const login = api.post('/auth/login', { ...server.account, password: 'wrong password' });

      await expect(login).rejects.toMatchObject({ status: 401, code: 'invalid_credentials' });
    });

    test('an account that is no member is refused', async () => {
      await expect(signIn(null)).rejects.toMatchObject({ status: 403, code: 'not_a_member' });
    });

    test('signing out revokes the token', async () => {
      await api.post('/auth/logout');

      await expect(pullRecords()).rejects.toMatchObject({ status: 401, code: 'invalid_token' });
    });

    test('a sign-in link works once', async () => {
      await api.post('/auth/magic', server.account);
      const token = await server.readSignInToken();
      await api.post('/auth/verify', { token });

      await expect(api.post('/auth/verify', { token })).rejects.toMatchObject({
        status: 401,
        code: 'invalid_link',
      });
    });

    test("a deleted member's token gets member_deleted", async () => {
      await api.post('/deletion-requests');

      await expect(pullRecords()).rejects.toMatchObject({ status: 401, code: 'member_deleted' });
    });

    test('a changed language is pulled', async () => {
      await api.patch('/me', { language: 'pt' });

      expect((await pullRecords()).member.language).toBe('pt');
    });
  });

  describe('sync', () => {
    test('pushed records are pulled unchanged', async () => {
      const contact = buildContact({ topics: ['Prayer'] });
      const records = {
        logEntries: [buildLogEntry({ note: 'São João 🌾' })],
        contacts: [contact],
        visits: [buildVisit({ contactId: contact.id })],
        monthSettings: [buildMonthSetting({ priorHours: 40 })],
      };

      await pushRecords(records);

      expect(await pullRecords()).toMatchObject({ ...records, hasMore: false });
    });

    test('a pull from nextSince holds only later writes', async () => {
      await pushRecords({ logEntries: [buildLogEntry()] });
      const { nextSince } = await pullRecords();
      const laterEntry = buildLogEntry();

      await pushRecords({ logEntries: [laterEntry] });

      expect((await pullRecords(nextSince)).logEntries).toEqual([laterEntry]);
    });

    test.each([
      ['a later edit', { minutes: 90, updatedAt: '2026-03-03T12:00:00.000Z' }, 'applied'],
      ['a retry', {}, 'applied'],
      ['a different edit at the same instant', { minutes: 90 }, 'superseded'],
      ['an earlier edit', { minutes: 90, updatedAt: '2026-03-01T12:00:00.000Z' }, 'superseded'],
    ])('%s has its outcome', async (_name, edit, outcome) => {
      const entry = buildLogEntry({ updatedAt: LATER });
      await pushRecords({ logEntries: [entry] });

      const response = await pushRecords({ logEntries: [{ ...entry, ...edit }] });

      expect(response).toMatchObject({
        results: [{ id: entry.id, outcome, code: null }],
        logEntries: outcome === 'superseded' ? [entry] : [],
      });
    });

    test('an entry past the daily limit is rejected', async () => {
      await pushRecords({ logEntries: [buildLogEntry({ minutes: 24 * 60 })] });

      const { results } = await pushRecords({ logEntries: [buildLogEntry({ minutes: 15 })] });

      expect(results).toMatchObject([{ outcome: 'rejected', code: 'daily_limit_exceeded' }]);
    });

    test('a visit without its contact is rejected', async () => {
      const { results } = await pushRecords({ visits: [buildVisit({ contactId: randomUUID() })] });

      expect(results).toMatchObject([{ outcome: 'rejected', code: 'contact_not_found' }]);
    });

    test("deleting a contact blanks the contact's visits", async () => {
      const contact = buildContact();
      await pushRecords({
        contacts: [contact],
        visits: [buildVisit({ contactId: contact.id, note: 'Private' })],
      });

      await pushRecords({ contacts: [{ ...contact, deleted: true, updatedAt: LATER }] });

      expect((await pullRecords()).visits).toMatchObject([
        { deleted: true, topic: '', note: null, updatedAt: LATER },
      ]);
    });
  });

  describe('reports', () => {
    const IN_TIME = '2026-04-02T12:00:00.000Z';
    const LATE = '2026-04-22T12:00:00.000Z';

    test('a report that has not opened is refused', async () => {
      await expect(sendReport(IN_TIME, { month: '2026-04' })).rejects.toMatchObject({
        status: 409,
        code: 'report_not_open',
      });
    });

    test.each([
      ['2026-04-21T03:59:30.000Z', 'received'],
      ['2026-04-21T04:00:00.000Z', 'late'],
    ])('a report submitted at %s is %s', async (submittedAt, status) => {
      await server.setNow(LATE);

      expect((await sendReport(submittedAt)).report).toMatchObject({
        status,
        submittedAt,
        receivedAt: LATE,
      });
    });

    test('two submissions keep the latest figures and the earliest time', async () => {
      await server.setNow(LATE);
      await sendReport(LATE, { hours: 12 });

      await sendReport(IN_TIME, { hours: 10 });

      expect((await pullRecords()).reports).toMatchObject([
        { hours: 12, submittedAt: IN_TIME, status: 'received' },
      ]);
    });

    test('an Unsubmit before the deadline leaves a draft', async () => {
      await sendReport(IN_TIME);

      const response = await unsubmitReport('2026-04-03T12:00:00.000Z');

      expect(response).toMatchObject({
        outcome: 'applied',
        report: { status: 'draft', submittedAt: null },
      });
    });

    test('an Unsubmit that arrives after the deadline is superseded', async () => {
      await sendReport(IN_TIME);
      await server.setNow(LATE);

      const response = await unsubmitReport('2026-04-03T12:00:00.000Z');

      expect(response).toMatchObject({ outcome: 'superseded', report: { status: 'received' } });
    });
  });

  describe('talks', () => {
    test('only a secretary can write a talk', async () => {
      const talk = buildTalk();

      await expect(api.put(`/talks/${talk.id}`, talk)).rejects.toMatchObject({
        status: 403,
        code: 'secretary_required',
      });
    });

    test('a deleted talk is pulled as a tombstone', async () => {
      await signIn('secretary');
      const talk = buildTalk();
      await api.put(`/talks/${talk.id}`, talk);

      await api.delete(`/talks/${talk.id}`, { params: { updatedAt: LATER } });

      expect((await pullRecords()).talks).toMatchObject([{ id: talk.id, deleted: true }]);
    });
  });

  describe('photos', () => {
    test('a photo that no contact references is refused', async () => {
      await expect(uploadPhoto(randomUUID())).rejects.toMatchObject({
        status: 404,
        code: 'contact_not_found',
      });
    });

    test("a contact's photo can be downloaded", async () => {
      const photoId = randomUUID();
      await pushRecords({ contacts: [buildContact({ photoId })] });

      await uploadPhoto(photoId);

      expect((await api.get(`/photos/${photoId}`)).status).toBe(200);
    });
  });
});
