const {
  FILE_DATABASE_NAME,
  getPermissionKey,
} = require('../../dev/preview/settingKeys');

// Runs in the page. AsyncStorage keeps each database in an `entries` store.
const readDatabases = async ({keyPrefix, excludedName}) => {
  const awaitRequest = request =>
    new Promise((resolve, reject) => {
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });

  const readDatabase = async ({name}) => {
    const database = await awaitRequest(indexedDB.open(name));
    const store = database.transaction('entries').objectStore('entries');
    const range = IDBKeyRange.bound(keyPrefix, `${keyPrefix}\uffff`);
    const [keys, values] = await Promise.all(
      [store.getAllKeys(range), store.getAll(range)].map(awaitRequest),
    );
    database.close();
    return keys.map((key, index) => [key, values[index]]);
  };

  const databases = await indexedDB.databases();
  return Promise.all(
    databases.filter(({name}) => name !== excludedName).map(readDatabase),
  );
};

const readEntries = async (page, keyPrefix) => {
  const entriesByDatabase = await page.evaluate(readDatabases, {
    keyPrefix,
    excludedName: FILE_DATABASE_NAME,
  });
  return entriesByDatabase.flat();
};

/** Resolves to the device's stored keys that start with `keyPrefix`. */
const readStoredKeys = async (page, keyPrefix = '') =>
  (await readEntries(page, keyPrefix)).map(([key]) => key);

/** Resolves to the JSON values of the keys that start with `keyPrefix`. */
const readStoredValues = async (page, keyPrefix) =>
  (await readEntries(page, keyPrefix)).map(([, value]) => JSON.parse(value));

/** Sets the result of `platform.permissions.request(source)`. */
const setPermission = (page, source, result) =>
  page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [getPermissionKey(source), result],
  );

module.exports = {readStoredKeys, readStoredValues, setPermission};
