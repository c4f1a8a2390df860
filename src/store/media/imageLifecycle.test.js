import {addDays} from 'date-fns/addDays';

import {deleteChild, saveChild} from '~/store/children/childrenActions';
import {archiveCard, archiveSkill} from '~/store/program/programActions';
import {createCard, createChild} from '~testing/factories';
import {
  addCardPhoto,
  createMediaServer,
  getImagePath,
  importPhoto,
  saveCardImage,
  startMediaDevice,
  waitForFileRemoval,
} from '~testing/media';
import {waitForState} from '~testing/startApp';
import {CARD, CHILD, PROGRAM, SKILL} from '~testing/teaching';

import {draftsReleased, saveCardWithImages} from './mediaSlice';

let device;

beforeEach(async () => {
  device = await startMediaDevice(createMediaServer(), {
    records: PROGRAM,
    isOnline: false,
  });
});

const listFilePaths = () => [...device.platform.files.contents.keys()];

describe('an image record', () => {
  it('is saved in the same write as its card', async () => {
    const imageId = await importPhoto(device);
    const setMany = jest.spyOn(device.storage, 'setMany');

    await saveCardImage(device, imageId);

    expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual(
      [
        [
          `record/card/${CARD.id}`,
          `record/image/${imageId}`,
          'outbox/000000000002',
        ],
      ],
    );
  });

  it('is saved with a new child’s photo', async () => {
    const child = createChild();
    const photoKey = await importPhoto(device, child.id);

    await device.dispatch(saveChild({...child, photoKey}));

    expect(device.getRecord('image', photoKey)).toMatchObject({
      childId: child.id,
      storageKey: null,
      source: 'camera',
      width: 1600,
      height: 1200,
    });
  });

  it('is saved by a second attempt after a failed write', async () => {
    const imageId = await importPhoto(device);
    jest
      .spyOn(device.storage, 'setMany')
      .mockRejectedValueOnce(new Error('Disk full'));
    await expect(saveCardImage(device, imageId)).rejects.toThrow('Disk full');

    await saveCardImage(device, imageId);

    expect(device.getRecord('image', imageId)).not.toBeNull();
  });
});

describe('a replaced picture', () => {
  /** Makes the first sync of this launch `dayCount` days from now. */
  const syncAfterDays = async dayCount => {
    jest
      .spyOn(Date, 'now')
      .mockReturnValue(addDays(new Date(), dayCount).getTime());
    device.network.isOnline = true;
    await device.sync();
    await device.sync();
  };

  afterEach(() => jest.restoreAllMocks());

  it('is kept for 29 days', async () => {
    const imageId = await addCardPhoto(device);
    await saveCardImage(device, null);

    await syncAfterDays(29);

    expect(device.getRecord('image', imageId)).not.toBeNull();
  });

  it('is removed with its file after 31 days', async () => {
    const oldImageId = await addCardPhoto(device);
    const newImageId = await addCardPhoto(device);

    await syncAfterDays(31);
    await waitForFileRemoval(device, oldImageId);

    expect(device.getRecord('image', oldImageId)).toBeNull();
    expect(listFilePaths()).toEqual([getImagePath(newImageId)]);
  });

  it('stays while another card references it', async () => {
    const imageId = await addCardPhoto(device);
    const otherCard = createCard({skillId: SKILL.id, imageKey: imageId});
    await device.dispatch(saveCardWithImages(otherCard));
    await saveCardImage(device, null);

    await syncAfterDays(31);

    expect(device.getRecord('image', imageId)).not.toBeNull();
  });

  it('of a child is removed after 31 days', async () => {
    const photoKey = await importPhoto(device, CHILD.id);
    await device.dispatch(saveChild({id: CHILD.id, photoKey}));
    await device.dispatch(saveChild({id: CHILD.id, photoKey: null}));

    await syncAfterDays(31);

    expect(device.getRecord('image', photoKey)).toBeNull();
  });
});

describe('an image file', () => {
  it.each([
    ['card', archiveCard(CARD.id)],
    ['skill', archiveSkill(SKILL.id)],
    ['child', deleteChild(CHILD.id)],
  ])('is removed when its %s is deleted', async (_entity, command) => {
    const imageId = await addCardPhoto(device);

    await device.dispatch(command);
    await waitForFileRemoval(device, imageId);

    expect(listFilePaths()).toEqual([]);
  });

  it('of a discarded form is removed, and that of an open form stays', async () => {
    const openImageId = await importPhoto(device, CHILD.id);
    const discardedImageId = await importPhoto(device, CARD.id);

    device.dispatch(draftsReleased(CARD.id));
    await waitForFileRemoval(device, discardedImageId);

    expect(listFilePaths()).toEqual([getImagePath(openImageId)]);
  });

  it('of a form that was open at a kill is removed by the next launch', async () => {
    const savedImageId = await addCardPhoto(device);
    await importPhoto(device);
    device.stop();

    const {store} = await startMediaDevice(createMediaServer(), {
      platform: device.platform,
      isOnline: false,
    });
    await waitForState(
      store,
      state => Object.keys(state.media.sources).length === 1,
    );

    expect(listFilePaths()).toEqual([getImagePath(savedImageId)]);
  });
});
