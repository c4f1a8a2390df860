import {DAY_COLLECTIONS} from '~/store/persistence/entities';
import {openAccountStorage} from '~/store/persistence/deviceStorage';
import {selectRecord} from '~/store/records/recordsSelectors';
import {syncNow} from '~/store/sync/syncSlice';

import {seedAccount} from './seedAccount';
import {createSignedInPlatform, startApp, TEST_CREDENTIALS} from './startApp';

/** Resolves to the stored values whose keys start with `prefix`, in key order. */
export const readStoredValues = async (storage, prefix) => {
  const keys = (await storage.getAllKeys()).filter(key =>
    key.startsWith(prefix),
  );
  const texts = await Promise.all(keys.sort().map(key => storage.getItem(key)));
  return texts.map(text => JSON.parse(text));
};

/** Resolves to every stored record of a day `entity`, such as `trial`, oldest first. */
export const readStoredEvents = async (storage, entity) =>
  (await readStoredValues(storage, 'day/')).flatMap(
    day => day[DAY_COLLECTIONS[entity]],
  );

/**
 * Starts the real store as one device of a memory `server`. `records` are first stored as unsent local changes.
 * Pass a stopped device's `platform` to relaunch it.
 */
export const startDevice = async (
  server,
  {records, platform, isOnline = true, hasSocket = false, intercept} = {},
) => {
  const devicePlatform = platform ?? (await createSignedInPlatform());
  if (records) {
    await seedAccount(devicePlatform, records);
  }
  const network = server.createNetwork({hasSocket});
  network.isOnline = isOnline;
  network.intercept = intercept ?? network.intercept;
  const {store, stop} = await startApp({platform: devicePlatform, network});
  const storage = openAccountStorage(
    devicePlatform,
    TEST_CREDENTIALS.account.id,
  );
  return {
    store,
    stop,
    network,
    storage,
    platform: devicePlatform,
    dispatch: store.dispatch,
    select: selector => selector(store.getState()),
    sync: () => store.dispatch(syncNow()),
    getRecord: (entity, id) => selectRecord(store.getState(), entity, id),
    readEvents: entity => readStoredEvents(storage, entity),
  };
};

export const startSyncedDevice = async (server, options) => {
  const device = await startDevice(server, options);
  await device.sync();
  return device;
};

/** Syncs two devices three times each: to exchange their changes, to resolve conflicts and to exchange the results. */
export const syncInTurn = async (first, second) => {
  for (let roundIndex = 0; roundIndex < 3; roundIndex += 1) {
    await first.sync();
    await second.sync();
  }
};
