import {enforceStorageLimits} from './enforceStorageLimits';

/** Returns an in-memory AsyncStorage instance with a device's limits. */
export const createMemoryStorage = (initialEntries = {}) => {
  const values = new Map(Object.entries(initialEntries));
  const getValue = key => values.get(key) ?? null;

  return enforceStorageLimits({
    getItem: async key => getValue(key),
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async key => {
      values.delete(key);
    },
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, getValue(key)])),
    setMany: async entries => {
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    removeMany: async keys => {
      keys.forEach(key => values.delete(key));
    },
    getAllKeys: async () => [...values.keys()],
    clear: async () => values.clear(),
  });
};
