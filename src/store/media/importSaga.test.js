import {
  createMediaServer,
  getImagePath,
  importPhoto,
  saveCardImage,
  startMediaDevice,
} from '~testing/media';
import {CARD, PROGRAM} from '~testing/teaching';

import {importWebImage} from './mediaSlice';

const IMAGE_URL = 'https://pictures.test/cow.jpg';

let server;
let device;

beforeEach(async () => {
  server = createMediaServer();
  device = await startMediaDevice(server, {records: PROGRAM});
});

const importUrl = () =>
  device.dispatch(importWebImage({ownerId: CARD.id, url: IMAGE_URL}));

describe('a photo', () => {
  it('is downscaled and copied to the documents directory at once', async () => {
    const {files, imageResizer} = device.platform;

    const imageId = await importPhoto(device);

    expect(imageResizer.resizeToJpeg).toHaveBeenCalledWith(
      'file:///temporary/picked.jpg',
      1600,
    );
    expect([...files.contents]).toEqual([
      [getImagePath(imageId), 'file:///temporary/resized.jpg'],
    ]);
  });

  it('is not imported when the picker is cancelled', async () => {
    device.platform.imagePicker.pickImage.mockResolvedValue(null);

    expect(await importPhoto(device)).toBeNull();
  });

  it.each([
    ['denied', 'permission_denied'],
    ['unavailable', 'source_unavailable'],
  ])('does not open the camera when it is %s', async (permission, code) => {
    device.platform.permissions.request.mockResolvedValue(permission);

    await expect(importPhoto(device)).rejects.toMatchObject({code});
    expect(device.platform.imagePicker.pickImage).not.toHaveBeenCalled();
  });

  it('is refused over 10 MB', async () => {
    device.platform.imagePicker.pickImage.mockResolvedValue({
      uri: 'file:///temporary/large.jpg',
      fileSize: 10_485_761,
    });

    await expect(importPhoto(device)).rejects.toMatchObject({
      code: 'image_too_large',
    });
  });

  it.each([
    ['imagePicker', 'pickImage', 'picker_failed'],
    ['imageResizer', 'resizeToJpeg', 'corrupt_image'],
    ['files', 'importFile', 'storage_failed'],
  ])('reports a failure of %s.%s as %s', async (adapter, method, code) => {
    device.platform[adapter][method].mockRejectedValue(new Error('Failed'));

    await expect(importPhoto(device)).rejects.toMatchObject({code});
  });
});

describe('a web image', () => {
  it('is downloaded with the account’s token', async () => {
    const imageId = await importUrl();

    expect(device.platform.files.download).toHaveBeenCalledWith({
      url: 'https://api.cardlark.test/media/key-1',
      headers: {Authorization: 'Bearer test-token'},
      path: getImagePath(imageId),
    });
  });

  it('is recorded with its address and the server’s key', async () => {
    const imageId = await importUrl();

    await saveCardImage(device, imageId);

    expect(device.getRecord('image', imageId)).toMatchObject({
      storageKey: 'key-1',
      source: 'web',
      sourceUrl: IMAGE_URL,
      width: 800,
      height: 600,
    });
  });

  it('reports the server’s error code', async () => {
    server.addRoute('POST /media/from-url', () => ({
      status: 422,
      data: {error: {code: 'not_image'}},
    }));

    await expect(importUrl()).rejects.toMatchObject({code: 'not_image'});
  });

  it('reports a captive portal’s page as being offline', async () => {
    server.addRoute('POST /media/from-url', () => ({data: '<html>'}));

    await expect(importUrl()).rejects.toMatchObject({
      code: 'network_unavailable',
    });
  });
});
