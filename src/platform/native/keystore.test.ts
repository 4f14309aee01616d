import * as Keychain from 'react-native-keychain';
import { keystore } from './keystore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const keychain = jest.mocked(Keychain);

beforeEach(() => {
  const entries = new Map<string | undefined, Keychain.UserCredentials>();
  keychain.setGenericPassword.mockImplementation(async (username, password, options) => {
    const entry = { username, password, service: options!.service!, storage: options!.storage! };
    entries.set(entry.service, entry);
    return entry;
  });
  keychain.getGenericPassword.mockImplementation(
    async options => entries.get(options?.service) ?? false,
  );
  keychain.resetGenericPassword.mockImplementation(async options =>
    entries.delete(options?.service),
  );
});

test('resolves null for a missing secret', async () => {
  expect(await keystore.getSecret('databaseKey')).toBeNull();
});

test('deleting one secret keeps the others', async () => {
  await keystore.setSecret('databaseKey', 'key');
  await keystore.setSecret('sessionToken', 'token');

  await keystore.deleteSecret('sessionToken');

  expect(await keystore.getSecret('sessionToken')).toBeNull();
  expect(await keystore.getSecret('databaseKey')).toBe('key');
});

test('rejects when the keystore is locked, so that no caller replaces the key', async () => {
  keychain.getGenericPassword.mockRejectedValue(new Error('User interaction is not allowed.'));

  await expect(keystore.getSecret('databaseKey')).rejects.toThrow('not allowed');
});

test('rejects when a secret was not stored', async () => {
  keychain.setGenericPassword.mockResolvedValue(false);

  await expect(keystore.setSecret('databaseKey', 'key')).rejects.toThrow('did not store');
});
