import { signInPhone, TestPhone } from '../../test/TestPhone';
import { buildLogEntry, buildMember, DEFAULT_NOW } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';
import { startServer } from '../../test/startServer';
import { selectSessionStatus } from './sessionSlice';
import { signOut, startSession } from './sessionThunks';
import { updateSettings } from './settingsSlice';

let server;
let phone;

beforeEach(async () => {
  server = await startServer({ logEntries: [buildLogEntry()] });
  phone = await signInPhone(server);
});

function getSessionStatus() {
  return selectSessionStatus(phone.store.getState());
}

describe('at launch', () => {
  test('a new phone is signed out', async () => {
    phone = new TestPhone(createTestServices(server.url, DEFAULT_NOW));

    await phone.restartApp();

    expect(getSessionStatus()).toBe('signedOut');
  });

  test('a signed-in phone opens without a connection', async () => {
    server.isOffline = true;

    await phone.restartApp();

    expect(getSessionStatus()).toBe('signedIn');
  });

  test('settings are restored', async () => {
    await phone.store.dispatch(updateSettings({ appearance: 'light' }));

    await phone.restartApp();

    expect(phone.store.getState().settings.appearance).toBe('light');
  });

  test('a token that outlived an uninstall is ignored', async () => {
    await phone.services.databaseDriver.deleteDatabase();

    await phone.restartApp();

    expect(phone.store.getState().session).toMatchObject({ token: null, profile: null });
  });

  test('a locked keystore erases nothing', async () => {
    phone.services.keystore.isLocked = true;
    await phone.restartApp();
    phone.services.keystore.isLocked = false;

    await phone.restartApp();

    expect(await phone.listRecords('logEntries')).toHaveLength(1);
  });

  test('a missing key is reported', async () => {
    await phone.services.keystore.deleteSecret('databaseKey');

    await phone.restartApp();

    expect(phone.store.getState().session.startupFailure).toEqual({ code: 'key_missing' });
  });

  test('a missing key is not regenerated', async () => {
    await phone.services.keystore.deleteSecret('databaseKey');

    await phone.restartApp();

    expect(await phone.services.keystore.getSecret('databaseKey')).toBeNull();
  });
});

describe('signing out', () => {
  test('deletes the database', async () => {
    await phone.store.dispatch(signOut());

    expect(await phone.services.databaseDriver.hasDatabase()).toBe(false);
  });

  test.each(['sessionToken', 'databaseKey', 'fieldKey'])('deletes %s', async name => {
    await phone.store.dispatch(signOut());

    expect(await phone.services.keystore.getSecret(name)).toBeNull();
  });

  test('during a pull leaves no cursor or setting behind', async () => {
    await phone.store.dispatch(updateSettings({ appearance: 'light' }));
    const signOutPromise = new Promise(resolve => {
      server.interceptRoute('GET /sync/pull', (_request, runRoute) => {
        resolve(phone.store.dispatch(signOut()));
        return runRoute();
      });
    });

    await Promise.all([phone.runSync(), signOutPromise]);

    expect(phone.services.settingsStorage.items).toEqual(new Map());
  });

  test('that cannot delete the database says so', async () => {
    phone.services.databaseDriver.deleteDatabase = () => Promise.reject(new Error('busy'));

    await expect(phone.store.dispatch(signOut())).rejects.toThrow();

    expect(phone.store.getState().session.startupFailure).toEqual({ code: 'erase_failed' });
  });
});

describe('after a 401', () => {
  beforeEach(async () => {
    await phone.saveRecord('logEntries', buildLogEntry());
    server.sessionTokens.clear();
    await phone.runSync();
  });

  test('the session stays expired across a restart', async () => {
    await phone.restartApp();

    expect(getSessionStatus()).toBe('expired');
  });

  test('the same member signs in and their pending entry syncs', async () => {
    await phone.store.dispatch(startSession(server.createSession()));
    await phone.runSync();

    expect(server.records.listRecords('logEntries')).toHaveLength(2);
  });

  test("another member signs in and the first member's entry is not synced", async () => {
    server.member = buildMember({ id: 'another-member' });

    await phone.store.dispatch(startSession(server.createSession()));
    await phone.runSync();

    expect(server.requestLog.filter(route => route === 'POST /sync/push')).toHaveLength(1);
    expect(server.records.listRecords('logEntries')).toHaveLength(1);
  });
});

describe('a removed member', () => {
  beforeEach(async () => {
    server.member = { ...server.member, active: false };
    await phone.runSync();
  });

  test('is denied access, also after a restart', async () => {
    await phone.restartApp();

    expect(getSessionStatus()).toBe('accessDenied');
  });

  test('has access again with the first sync after being restored', async () => {
    server.member = { ...server.member, active: true };

    await phone.runSync();

    expect(getSessionStatus()).toBe('signedIn');
  });
});

test('member_deleted erases the phone', async () => {
  server.failure = { status: 401, code: 'member_deleted' };

  await phone.runSync();
  await phone.stopApp();

  expect(await phone.services.databaseDriver.hasDatabase()).toBe(false);
});

test('a sync during a second sign-in does not delete the new token', async () => {
  const { keystore } = phone.services;
  const session = server.createSession();
  jest.spyOn(keystore, 'setSecret').mockImplementationOnce(async (name, value) => {
    await keystore.setSecret(name, value);
    await phone.runSync();
  });

  await phone.store.dispatch(startSession(session));

  expect(await keystore.getSecret('sessionToken')).toBe(session.token);
});
