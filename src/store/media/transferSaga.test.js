import {archiveCard} from '~/store/program/programActions';
import {selectSyncStatus, selectUnsentCount} from '~/store/sync/syncSelectors';
import {selectValue} from '~/store/values/valuesSlice';
import {
  addCardPhoto,
  createMediaServer,
  getImagePath,
  importPhoto,
  saveCardImage,
  startMediaDevice,
  waitForFile,
  waitForStorageKey,
} from '~testing/media';
import {waitForState} from '~testing/startApp';
import {CARD, PROGRAM} from '~testing/teaching';

import {UNVERIFIED_IMAGE_IDS_KEY} from './imageOperations';
import {selectFailedUploads, selectImageSource} from './mediaSelectors';
import {saveCardWithImages} from './mediaSlice';

let server;
let device;

beforeEach(async () => {
  server = createMediaServer();
  device = await startMediaDevice(server, {records: PROGRAM});
  await device.sync();
});

const getUri = (source, imageId) =>
  source.select(state => selectImageSource(state, imageId))?.uri;

const waitForVerification = () =>
  waitForState(
    device.store,
    state => selectValue(state, UNVERIFIED_IMAGE_IDS_KEY).length === 0,
  );

/** Resolves to the ids of two photos on CARD. */
const addTwoPhotos = async () => {
  const ids = [await importPhoto(device), await importPhoto(device)];
  await device.dispatch(
    saveCardWithImages({
      id: CARD.id,
      imageKey: ids[0],
      extraImageKeys: [ids[1]],
    }),
  );
  return ids;
};

/** Resolves once the server holds the record and the file of a new photo. */
const addSyncedPhoto = async () => {
  const imageId = await addCardPhoto(device);
  await device.sync();
  await waitForStorageKey(device, imageId, 'key-1');
  await device.sync();
  await waitForVerification();
  return imageId;
};

describe('an upload', () => {
  it('is not sent for a photo that was removed offline', async () => {
    device.network.isOnline = false;
    await addCardPhoto(device);
    await saveCardImage(device, null);
    const keptImageId = await addCardPhoto(device);

    device.network.isOnline = true;
    await device.sync();
    await waitForStorageKey(device, keptImageId, 'key-1');

    expect(server.storageKeys.size).toBe(1);
  });

  it('waits offline while the local file shows, and runs on reconnection', async () => {
    device.network.isOnline = false;
    const imageId = await addCardPhoto(device);
    expect(getUri(device, imageId)).toBe(
      `file:///documents/${getImagePath(imageId)}`,
    );

    device.network.isOnline = true;
    await device.sync();
    await waitForStorageKey(device, imageId, 'key-1');
    await device.sync();

    expect(server.account.listRecords('image')).toMatchObject([
      {id: imageId, storageKey: 'key-1'},
    ]);
  });

  it('shows and uploads after the documents directory moved and temporary files were purged', async () => {
    device.network.isOnline = false;
    const imageId = await addCardPhoto(device);
    device.stop();
    const {files} = device.platform;
    files.getUri.mockImplementation(async path => `file:///moved/${path}`);

    const relaunched = await startMediaDevice(server, {
      platform: device.platform,
    });
    await waitForStorageKey(relaunched, imageId, 'key-1');

    expect(getUri(relaunched, imageId)).toBe(
      `file:///moved/${getImagePath(imageId)}`,
    );
    expect(files.createUploadPart.mock.calls).toEqual([
      [getImagePath(imageId)],
    ]);
  });

  it.each([
    ['is refused', () => ({status: 422})],
    ['times out', () => Promise.reject(new Error('Timeout'))],
  ])('that always %s does not block the next', async (_name, fail) => {
    const [failingId, nextId] = await addTwoPhotos();
    const {createUploadPart} = device.platform.files;
    device.network.intercept = ({route}, handle) =>
      route === 'POST /media' &&
      createUploadPart.mock.lastCall[0] === getImagePath(failingId)
        ? fail()
        : handle();

    await device.sync();
    await device.sync();
    await waitForStorageKey(device, nextId, 'key-1');

    expect(device.getRecord('image', failingId).storageKey).toBeNull();
  });

  it('does not restore an image that was removed meanwhile', async () => {
    const imageId = await addCardPhoto(device);
    const uploadFinished = new Promise(resolve => {
      device.network.intercept = async ({route}, handle) => {
        if (route === 'POST /media') {
          await device.dispatch(archiveCard(CARD.id));
          await waitForState(
            device.store,
            state => !state.records.image[imageId],
          );
          resolve();
        }
        return handle();
      };
    });

    await device.sync();
    await uploadFinished;
    await device.sync();

    expect(device.getRecord('image', imageId)).toBeNull();
  });

  it('is repeated if the server dropped the file before the record arrived', async () => {
    const imageId = await addCardPhoto(device);
    device.network.intercept = ({route}, handle) => {
      device.network.isOnline = route !== 'POST /media';
      return handle();
    };
    await device.sync();
    await waitForStorageKey(device, imageId, 'key-1');
    server.storageKeys.clear();

    device.network.intercept = (_request, handle) => handle();
    device.network.isOnline = true;
    await device.sync();
    await waitForStorageKey(device, imageId, 'key-2');

    expect([...server.storageKeys]).toEqual(['key-2']);
  });
});

describe('a failing upload', () => {
  const failUploads = getResponse => {
    device.network.intercept = ({route}, handle) =>
      route === 'POST /media' ? getResponse() : handle();
  };

  /** Runs `attemptCount` syncs, each followed by the upload pass and its longest possible backoff. */
  const runAttempts = async attemptCount => {
    for (let index = 0; index < attemptCount; index += 1) {
      await device.sync();
      await jest.advanceTimersByTimeAsync(10_000);
    }
  };

  const rejectFile = () => ({
    status: 422,
    data: {error: {code: 'corrupt_image'}},
  });

  beforeEach(() => {
    jest.useFakeTimers();
  });

  afterEach(() => {
    jest.useRealTimers();
  });

  it.each([
    ['corrupt_image', 1, rejectFile],
    ['image_too_large', 1, () => ({status: 413})],
    ['repeated_failure', 3, () => ({status: 500})],
    ['repeated_failure', 3, () => Promise.reject(new Error('Timeout'))],
  ])(
    'is reported as %s after %i attempts',
    async (code, attemptCount, getResponse) => {
      failUploads(getResponse);
      const id = await addCardPhoto(device);

      await runAttempts(attemptCount);

      expect(device.select(selectFailedUploads)).toMatchObject([
        {id, code, card: {id: CARD.id}},
      ]);
      expect(device.select(selectSyncStatus)).toBe('problems');
    },
  );

  it.each([
    ['one server error', 1, {status: 500}],
    ['a rate limit', 4, {status: 429, headers: {'retry-after': '1'}}],
  ])('is not reported after %s', async (_name, attemptCount, response) => {
    failUploads(() => response);
    await addCardPhoto(device);

    await runAttempts(attemptCount);

    expect(device.select(selectSyncStatus)).toBe('syncing');
  });

  it('is cleared when a retry succeeds', async () => {
    failUploads(rejectFile);
    await addCardPhoto(device);
    await runAttempts(1);

    device.network.intercept = (_request, handle) => handle();
    await runAttempts(2);

    expect(device.select(selectSyncStatus)).toBe('synced');
  });

  it('is cleared when its picture is replaced', async () => {
    failUploads(rejectFile);
    await addCardPhoto(device);
    await runAttempts(1);

    await saveCardImage(device, 'library:cow_noto');
    await runAttempts(1);

    expect(device.select(selectSyncStatus)).toBe('synced');
    expect(device.select(selectUnsentCount)).toBe(0);
  });
});

describe('a download', () => {
  it('runs ahead of use, so the picture shows after an offline relaunch', async () => {
    const imageId = await addSyncedPhoto();
    const otherDevice = await startMediaDevice(server);
    await waitForFile(otherDevice, imageId);
    otherDevice.stop();

    const relaunched = await startMediaDevice(server, {
      platform: otherDevice.platform,
      isOnline: false,
    });
    await waitForFile(relaunched, imageId);

    expect(getUri(relaunched, imageId)).toBe(
      `file:///documents/${getImagePath(imageId)}`,
    );
  });

  it('of a missing file does not block the next', async () => {
    const [missingId, nextId] = await addTwoPhotos();
    await device.sync();
    await waitForStorageKey(device, nextId, 'key-2');
    await device.sync();
    await waitForVerification();
    server.storageKeys.delete('key-1');

    const otherDevice = await startMediaDevice(server);
    await waitForFile(otherDevice, nextId);

    expect(getUri(otherDevice, missingId)).toBeUndefined();
  });
});

describe('after a restore from backup', () => {
  it('a file that the server lost is uploaded again', async () => {
    const restoreBackup = server.account.createBackup();
    const imageId = await addSyncedPhoto();
    restoreBackup();
    server.storageKeys.clear();

    await device.sync();
    await waitForStorageKey(device, imageId, 'key-2');
    await device.sync();

    expect(server.account.listRecords('image')).toMatchObject([
      {storageKey: 'key-2'},
    ]);
  });

  it('a file that the server still has is only looked up', async () => {
    await addSyncedPhoto();
    server.account.createBackup()();

    await device.sync();
    await waitForVerification();

    expect(
      server.requests
        .map(request => request.route)
        .filter(route => route.includes('/media')),
    ).toEqual(['POST /media', 'HEAD /media/key-1', 'HEAD /media/key-1']);
  });
});
