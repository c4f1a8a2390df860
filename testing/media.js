import {createDownloadError} from '~/platform/createDownloadError';
import {
  draftsReleased,
  importDeviceImage,
  saveCardWithImages,
} from '~/store/media/mediaSlice';
import {selectImageSource} from '~/store/media/mediaSelectors';

import {createMemoryServer} from './createMemoryServer';
import {
  createSignedInPlatform,
  TEST_CREDENTIALS,
  waitForState,
} from './startApp';
import {startDevice} from './startDevice';
import {CARD} from './teaching';

export const getImagePath = id =>
  `images/${TEST_CREDENTIALS.account.id}/${id}.jpg`;

/** A memory server with the media routes. `storageKeys` holds the keys of its files: key-1, key-2 and so on. */
export const createMediaServer = () => {
  const server = createMemoryServer();
  const storageKeys = new Set();
  let storedCount = 0;
  const storeFile = () => {
    storedCount += 1;
    const storageKey = `key-${storedCount}`;
    storageKeys.add(storageKey);
    server.addRoute(`HEAD /media/${storageKey}`, () => ({
      status: storageKeys.has(storageKey) ? 200 : 404,
    }));
    return {data: {storageKey, width: 800, height: 600}};
  };
  server.addRoute('POST /media', storeFile);
  server.addRoute('POST /media/from-url', storeFile);
  return {...server, storageKeys};
};

/** Like `startDevice`, with downloads that fail when `server` lacks the file. */
export const startMediaDevice = async (server, options = {}) => {
  const platform = options.platform ?? (await createSignedInPlatform());
  platform.files.download.mockImplementation(async ({url, path}) => {
    if (!server.storageKeys.has(url.split('/').at(-1))) {
      throw createDownloadError(url, 404);
    }
    platform.files.contents.set(path, url);
  });
  return startDevice(server, {...options, platform});
};

export const importPhoto = (device, ownerId = CARD.id) =>
  device.dispatch(importDeviceImage({ownerId, source: 'camera'}));

/** Saves `imageKey` on CARD and closes its form. */
export const saveCardImage = async (device, imageKey) => {
  await device.dispatch(saveCardWithImages({id: CARD.id, imageKey}));
  device.dispatch(draftsReleased(CARD.id));
};

/** Takes a photo for CARD, saves it, and resolves to its image id. */
export const addCardPhoto = async device => {
  const imageId = await importPhoto(device);
  await saveCardImage(device, imageId);
  return imageId;
};

export const waitForFile = (device, imageId) =>
  waitForState(device.store, state => selectImageSource(state, imageId));

export const waitForFileRemoval = (device, imageId) =>
  waitForState(device.store, state => !selectImageSource(state, imageId));

export const waitForStorageKey = (device, imageId, storageKey) =>
  waitForState(
    device.store,
    state => state.records.image[imageId]?.storageKey === storageKey,
  );
