import {SECRET_KEY} from '../settingKeys';

export const keychain = {
  readSecret: async () => localStorage.getItem(SECRET_KEY),
  writeSecret: async secret => localStorage.setItem(SECRET_KEY, secret),
  clearSecret: async () => localStorage.removeItem(SECRET_KEY),
};
