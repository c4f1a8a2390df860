// Android reads a row through a 2 MB cursor window, and SQLite before 3.32
// binds at most 999 variables in one statement.
export const MAX_VALUE_BYTES = 2 * 1024 * 1024;
export const MAX_KEYS_PER_CALL = 999;

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

const checkKeyCount = keys => {
  if (keys.length > MAX_KEYS_PER_CALL) {
    throw new Error(
      `The call has ${keys.length} keys; the limit is ${MAX_KEYS_PER_CALL}`,
    );
  }
};

const checkValue = (key, value) => {
  if (typeof value !== 'string') {
    throw new TypeError(`The value of key "${key}" is not a string`);
  }
  const canExceedLimit =
    value.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES;
  if (
    canExceedLimit &&
    new TextEncoder().encode(value).length > MAX_VALUE_BYTES
  ) {
    throw new Error(
      `The value of key "${key}" exceeds ${MAX_VALUE_BYTES} bytes`,
    );
  }
};

/** Wraps an AsyncStorage instance so that calls past a device's limits reject. */
export const enforceStorageLimits = storage => ({
  getItem: key => storage.getItem(key),
  removeItem: key => storage.removeItem(key),
  getAllKeys: () => storage.getAllKeys(),
  clear: () => storage.clear(),
  setItem: async (key, value) => {
    checkValue(key, value);
    return storage.setItem(key, value);
  },
  getMany: async keys => {
    checkKeyCount(keys);
    return storage.getMany(keys);
  },
  setMany: async entries => {
    checkKeyCount(Object.keys(entries));
    Object.entries(entries).forEach(([key, value]) => checkValue(key, value));
    return storage.setMany(entries);
  },
  removeMany: async keys => {
    checkKeyCount(keys);
    return storage.removeMany(keys);
  },
});
