import type { Keystore, SecretName, SettingsStorage } from '../../src/platform/services';

export class FakeKeystore implements Keystore {
  isLocked = false;

  constructor(private readonly storage: SettingsStorage) {}

  async getSecret(name: SecretName): Promise<string | null> {
    if (this.isLocked) {
      throw new Error('The keystore is locked.');
    }
    return this.storage.getItem(name);
  }

  setSecret(name: SecretName, value: string): Promise<void> {
    return this.storage.setItem(name, value);
  }

  deleteSecret(name: SecretName): Promise<void> {
    return this.storage.removeItem(name);
  }
}
