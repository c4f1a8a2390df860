import {createSelector} from '@reduxjs/toolkit';

import librarySources from '~/assets/library/imageSources';
import {getLibraryImageName} from '~/services/imageKeys';
import {selectRecordsById} from '~/store/records/recordsSelectors';
import {selectValue} from '~/store/values/valuesSlice';

import {UNVERIFIED_IMAGE_IDS_KEY} from './imageOperations';
import {selectImageSources} from './mediaSlice';

const selectImagesById = state => selectRecordsById(state, 'image');

/** Selects the source of a bundled picture or a stored file, or null. The result is referentially stable. */
export const selectImageSource = (state, imageKey) =>
  librarySources[getLibraryImageName(imageKey)]?.() ??
  selectImageSources(state)[imageKey] ??
  null;

/** Selects the images whose file is on this device and not on the server. */
export const selectPendingUploads = createSelector(
  [selectImagesById, selectImageSources],
  (imagesById, sources) =>
    Object.values(imagesById).filter(
      image => image.storageKey === null && image.id in sources,
    ),
);

/** Selects the images whose file is on the server and not on this device. */
export const selectPendingDownloads = createSelector(
  [selectImagesById, selectImageSources],
  (imagesById, sources) =>
    Object.values(imagesById).filter(
      image => image.storageKey !== null && !(image.id in sources),
    ),
);

/** Selects the uploaded images whose file this device holds and the server may have lost. */
export const selectPendingVerifications = createSelector(
  [
    state => selectValue(state, UNVERIFIED_IMAGE_IDS_KEY),
    selectImagesById,
    selectImageSources,
  ],
  (ids, imagesById, sources) =>
    (ids ?? [])
      .map(id => imagesById[id])
      .filter(image => image?.storageKey && image.id in sources),
);
