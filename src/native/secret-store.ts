import {
  ERROR_CODE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecretStore } from '../services/authorization';
import { ServiceError } from '../services/service-error';

export const secretStore: SecretStore = {
  async getSecret(alias) {
    try {
      const credentials = await getGenericPassword({ service: alias });
      return credentials ? credentials.password : null;
    } catch (error) {
      const { code, message } = error as Error & { code?: string };
      // An unreachable Keystore can recover; a failed decryption cannot.
      if (code === ERROR_CODE.STORAGE_ACCESS_ERROR) {
        throw new ServiceError('unavailable', message);
      }
      return null;
    }
  },
  async setSecret(alias, secret) {
    await setGenericPassword(alias, secret, {
      service: alias,
      // The background sync reads the secret while nobody can authenticate.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async removeSecret(alias) {
    await resetGenericPassword({ service: alias });
  },
};
