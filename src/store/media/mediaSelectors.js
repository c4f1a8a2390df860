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

/**
 * Selects the images whose file is on this device and not on the server, each with the `child` and `card` that
 * reference it. `card` is undefined for a child's photo. An image that its card or child dropped is omitted.
 */
export const selectPendingUploads = createSelector(
  [
    selectImagesById,
    selectImageSources,
    state => selectRecordsById(state, 'child'),
    state => selectRecordsById(state, 'card'),
  ],
  (imagesById, sources, childrenById, cardsById) =>
    Object.values(imagesById)
      .filter(image => image.storageKey === null && image.id in sources)
      .map(image => ({
        ...image,
        child: childrenById[image.childId],
        card: Object.values(cardsById).find(
          card => !card.archivedAt && getCardImageKeys(card).includes(image.id),
        ),
      }))
      .filter(({id, child, card}) => child && (card || child.photoKey === id)),
);

/** Selects the number of pending uploads that have no reported failure. */
export const selectActiveUploadCount = createSelector(
  [selectPendingUploads, selectUploadErrorCodes],
  (images, errorCodes) => images.filter(({id}) => !(id in errorCodes)).length,
);

/** Selects {id, code, child, card} for each failed upload. */
export const selectFailedUploads = createSelector(
  [selectPendingUploads, selectUploadErrorCodes],
  (images, errorCodes) =>
    images
      .filter(({id}) => id in errorCodes)
      .map(({id, child, card}) => ({id, code: errorCodes[id], child, card})),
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
