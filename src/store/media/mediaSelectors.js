import {createSelector} from '@reduxjs/toolkit';

import librarySources from '~/assets/library/imageSources';
import {getLibraryImageName} from '~/services/imageKeys';
import {getCardImageKeys} from '~/services/program';
import {selectRecordsById} from '~/store/records/recordsSelectors';
import {selectValue} from '~/store/values/valuesSlice';

import {UNVERIFIED_IMAGE_IDS_KEY} from './imageOperations';
import {selectImageSources, selectUploadErrorCodes} from './mediaSlice';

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

/** Selects the number of pending uploads that have no reported failure. */
export const selectActiveUploadCount = createSelector(
  [selectPendingUploads, selectUploadErrorCodes],
  (images, errorCodes) => images.filter(({id}) => !(id in errorCodes)).length,
);

/**
 * Selects {id, code, child, card} for each failed upload. `card` is undefined for a child's photo.
 * An image that its card or child no longer references is omitted.
 */
export const selectFailedUploads = createSelector(
  [
    selectPendingUploads,
    selectUploadErrorCodes,
    state => selectRecordsById(state, 'child'),
    state => selectRecordsById(state, 'card'),
  ],
  (images, errorCodes, childrenById, cardsById) =>
    images
      .filter(({id}) => id in errorCodes)
      .map(({id, childId}) => ({
        id,
        code: errorCodes[id],
        child: childrenById[childId],
        card: Object.values(cardsById).find(
          card => !card.archivedAt && getCardImageKeys(card).includes(id),
        ),
      }))
      .filter(({id, child, card}) => child && (card || child.photoKey === id)),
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
