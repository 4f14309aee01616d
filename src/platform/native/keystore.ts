import * as Keychain from 'react-native-keychain';
import type { Keystore, SecretName } from '../services';

/** The keychain holds one password for each service. */
function getServiceName(name: SecretName): string {
  return `org.sheaf.app.${name}`;
}

export const keystore: Keystore = {
  async getSecret(name) {
    const credentials = await Keychain.getGenericPassword({ service: getServiceName(name) });
    return credentials ? credentials.password : null;
  },

  async setSecret(name, value) {
    const result = await Keychain.setGenericPassword(name, value, {
      service: getServiceName(name),
      // The widget reads the database key while the phone is locked, so no prompt may guard it.
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keystore did not store the secret ${name}.`);
    }
  },

  async deleteSecret(name) {
    await Keychain.resetGenericPassword({ service: getServiceName(name) });
  },
};
