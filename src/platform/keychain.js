import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const SERVICE = 'app.cardlark.session';

export const keychain = {
  readSecret: async () => {
    const credentials = await getGenericPassword({service: SERVICE});
    return credentials ? credentials.password : null;
  },

  writeSecret: async secret => {
    await setGenericPassword('session', secret, {
      service: SERVICE,
      // The secret stays out of backups, and reading it shows no prompt.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  clearSecret: async () => {
    await resetGenericPassword({service: SERVICE});
  },
};
