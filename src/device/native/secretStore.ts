import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {SecretStore} from '../secretStore';
import {keyValueStorage} from './keyValueStorage';

const service = 'lu.heemfolio.app.session';
/** iOS keeps the keychain when the app is deleted. This marker goes with the app. */
const WRITTEN_BY_THIS_INSTALL = 'keychain-written';

export const secretStore: SecretStore = {
  async read() {
    if (!(await keyValueStorage.get(WRITTEN_BY_THIS_INSTALL))) {
      await secretStore.clear();
      return null;
    }
    const entry = await getGenericPassword({service});
    return entry ? entry.password : null;
  },

  async write(secret) {
    await setGenericPassword('session', secret, {
      service,
      // Readable on a locked phone, for background uploads; never copied to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    await keyValueStorage.set(WRITTEN_BY_THIS_INSTALL, 'yes');
  },

  async clear() {
    await resetGenericPassword({service});
  },
};
