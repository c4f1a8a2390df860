import {createId} from '~/utils/ids';

const DEVICE_STORAGE_NAME = 'cardlark-device';
const DEVICE_ID_KEY = 'deviceId';

export const openAccountStorage = (platform, accountId) =>
  platform.openStorage(`cardlark-account-${accountId}`);

export const getImageDirectory = accountId => `images/${accountId}`;

/** Erases the records and image files that this device holds for `accountId`. Close its database first. */
export const eraseAccountData = async (platform, accountId) => {
  await platform.files.remove(getImageDirectory(accountId));
  await openAccountStorage(platform, accountId).clear();
};

/**
 * Returns this installation's id, and creates it at the first launch.
 * The iOS keychain outlives an uninstall, so a new installation first discards any token found there.
 */
export const loadDeviceId = async platform => {
  const storage = platform.openStorage(DEVICE_STORAGE_NAME);
  const storedDeviceId = await storage.getItem(DEVICE_ID_KEY);
  if (storedDeviceId) {
    return storedDeviceId;
  }
  await platform.keychain.clearSecret();
  const deviceId = createId();
  await storage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
};
