import chunk from 'lodash/chunk';

import {getKeyKind} from './keys';

/** SQLite binds at most 999 variables in a statement on older Android versions. */
export const MAX_KEYS_PER_CALL = 500;

/** Android writes a larger value but cannot read it back (2 MB cursor window). */
const MAX_VALUE_BYTES = 2_000_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

const serializeValue = (key, value) => {
  const text = JSON.stringify(value);
  if (
    text.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES &&
    new TextEncoder().encode(text).length > MAX_VALUE_BYTES
  ) {
    throw new RangeError(
      `Value of key ${key} exceeds ${MAX_VALUE_BYTES} bytes.`,
    );
  }
  return text;
};

/** JSON values in an AsyncStorage database, within the device's limits and with an in-memory index of the keys. */
export class JsonStorage {
  #asyncStorage;
  #keysByKind = {
    record: new Set(),
    day: new Set(),
    aggregate: new Set(),
    outbox: new Set(),
    tombstone: new Set(),
    value: new Set(),
  };

  static async open(asyncStorage) {
    return new JsonStorage(asyncStorage, await asyncStorage.getAllKeys());
  }

  constructor(asyncStorage, keys) {
    this.#asyncStorage = asyncStorage;
    keys.forEach(key => this.#getKeySet(key).add(key));
  }

  hasKey(key) {
    return this.#getKeySet(key).has(key);
  }

  countKeys(kind) {
    return this.#keysByKind[kind].size;
  }

  /** Returns the sorted keys of `kind` that contain `substring`. */
  listKeys(kind, substring = '') {
    return [...this.#keysByKind[kind]]
      .filter(key => key.includes(substring))
      .sort();
  }

  /** Returns the values of existing `keys`, in order. A missing value is an error, never an empty one. */
  async readMany(keys) {
    const values = [];
    for (const batch of chunk(keys, MAX_KEYS_PER_CALL)) {
      const textByKey = await this.#asyncStorage.getMany(batch);
      for (const key of batch) {
        if (typeof textByKey[key] !== 'string') {
          throw new Error(`Storage returned no value for existing key ${key}.`);
        }
        values.push(JSON.parse(textByKey[key]));
      }
    }
    return values;
  }

  /** Returns the value of `key`, or null if it was never written. */
  async read(key) {
    return this.hasKey(key) ? (await this.readMany([key]))[0] : null;
  }

  /** Writes every entry of the Map `valuesByKey`, or none. */
  async writeAtomically(valuesByKey) {
    if (valuesByKey.size > MAX_KEYS_PER_CALL) {
      throw new RangeError(
        `A transaction writes at most ${MAX_KEYS_PER_CALL} keys; valuesByKey has ${valuesByKey.size}.`,
      );
    }
    await this.#asyncStorage.setMany(
      Object.fromEntries(
        [...valuesByKey].map(([key, value]) => [
          key,
          serializeValue(key, value),
        ]),
      ),
    );
    valuesByKey.forEach((_value, key) => this.#getKeySet(key).add(key));
  }

  async removeMany(keys) {
    for (const batch of chunk(keys, MAX_KEYS_PER_CALL)) {
      await this.#asyncStorage.removeMany(batch);
      batch.forEach(key => this.#getKeySet(key).delete(key));
    }
  }

  #getKeySet(key) {
    return this.#keysByKind[getKeyKind(key)];
  }
}
