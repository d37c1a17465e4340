import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenPair } from '@moonwren/core';
import type { CredentialStore } from '../types';
import { hasInstallationFlag, setInstallationFlag } from './installationFlags';

const service = 'app.moonwren.session';

export const credentials: CredentialStore = {
  async load() {
    // iOS keeps Keychain items after an uninstall; a new installation must start signed out.
    if (!(await hasInstallationFlag('credentialsSaved'))) {
      await credentials.clear();
      return undefined;
    }
    const item = await getGenericPassword({ service });
    if (!item) return undefined;
    const tokens: TokenPair = JSON.parse(item.password);
    return { ...tokens, userId: item.username };
  },

  async save({ userId, ...tokens }) {
    await setGenericPassword(userId, JSON.stringify(tokens), {
      service,
      // Readable by a notification action on a locked phone, and never restored to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    await setInstallationFlag('credentialsSaved');
  },

  async clear() {
    await resetGenericPassword({ service });
  },
};
