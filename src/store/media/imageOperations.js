import {differenceInDays} from 'date-fns/differenceInDays';
import difference from 'lodash/difference';
import partition from 'lodash/partition';
import union from 'lodash/union';
import uniq from 'lodash/uniq';

import {getCardImageKeys} from '~/services/program';

/** The ids of images whose file must be looked up on the server once their record is there. */
export const UNVERIFIED_IMAGE_IDS_KEY = 'unverifiedImageIds';

/** A removal writes two keys, and a transaction at most 500. */
const MAX_REMOVALS_PER_TRANSACTION = 200;

/** An offline device's later edit of the same card or child wins, and brings a replaced picture back. */
const REPLACED_IMAGE_RETENTION_DAYS = 30;

const IMAGE_KEY_GETTERS = {
  card: getCardImageKeys,
  child: child => (child.photoKey ? [child.photoKey] : []),
};

const updateUnverifiedIds = (transaction, update) =>
  transaction.setValue(
    UNVERIFIED_IMAGE_IDS_KEY,
    update(transaction.getValue(UNVERIFIED_IMAGE_IDS_KEY) ?? []).filter(id =>
      transaction.getRecord('image', id),
    ),
  );

const saveImage = async (transaction, image) => {
  await transaction.save('image', image);
  if (image.storageKey !== null) {
    updateUnverifiedIds(transaction, ids => union(ids, [image.id]));
  }
};

/** Returns [archivedCards, activeCards]. The cards of an archived skill count as archived. */
const partitionCards = transaction =>
  partition(
    transaction.listRecords('card'),
    card =>
      card.archivedAt ||
      transaction.getRecord('skill', card.skillId)?.archivedAt,
  );

/** Removes the image records among `imageKeys` that no child and no active card references. */
const removeUnreferencedImages = async (transaction, imageKeys) => {
  const [, activeCards] = partitionCards(transaction);
  const unreferencedImages = difference(
    uniq(imageKeys),
    activeCards.flatMap(IMAGE_KEY_GETTERS.card),
    transaction.listRecords('child').flatMap(IMAGE_KEY_GETTERS.child),
  ).flatMap(imageKey => transaction.getRecord('image', imageKey) ?? []);
  for (const image of unreferencedImages.slice(
    0,
    MAX_REMOVALS_PER_TRANSACTION,
  )) {
    await transaction.remove('image', image);
  }
};

/**
 * Stores a card or child with `storeOwner(transaction, fields)`, saves the record of each of `drafts` that it now
 * references, and starts the retention of those it dropped. Returns the stored card or child.
 */
export const storeImageOwner = async (
  transaction,
  {entity, storeOwner, fields, drafts},
) => {
  const getImageKeys = IMAGE_KEY_GETTERS[entity];
  const previousOwner = transaction.getRecord(entity, fields.id);
  const owner = await storeOwner(transaction, fields);
  const childId = entity === 'child' ? owner.id : owner.childId;
  for (const imageKey of getImageKeys(owner)) {
    if (drafts[imageKey] && !transaction.getRecord('image', imageKey)) {
      await saveImage(transaction, {...drafts[imageKey].image, childId});
    }
  }
  const droppedImages = difference(
    previousOwner ? getImageKeys(previousOwner) : [],
    getImageKeys(owner),
  ).flatMap(imageKey => transaction.getRecord('image', imageKey) ?? []);
  for (const image of droppedImages) {
    // Saving sets `updatedAt`, from which the retention counts.
    await transaction.save('image', image);
  }
  return owner;
};

/** Removes images that only archived cards reference, at most MAX_REMOVALS_PER_TRANSACTION in one call. */
export const removeArchivedImages = transaction => {
  const [archivedCards] = partitionCards(transaction);
  return removeUnreferencedImages(
    transaction,
    archivedCards.flatMap(IMAGE_KEY_GETTERS.card),
  );
};

/** Removes the unreferenced images whose retention has ended. Call it only after a complete pull. */
export const removeExpiredImages = transaction =>
  removeUnreferencedImages(
    transaction,
    transaction
      .listRecords('image')
      .filter(
        ({updatedAt}) =>
          differenceInDays(Date.now(), updatedAt) >=
          REPLACED_IMAGE_RETENTION_DAYS,
      )
      .map(image => image.id),
  );

/** Stores the `storageKey` of an upload, unless the image was deleted meanwhile. */
export const storeUploadResult = async (transaction, {id, storageKey}) => {
  const image = transaction.getRecord('image', id);
  if (image) {
    await saveImage(transaction, {...image, storageKey});
  }
};

/** Ends the verification of an image. If the server lacks the file of `storageKey`, the image is uploaded again. */
export const storeVerificationResult = async (
  transaction,
  {id, storageKey, exists},
) => {
  const image = transaction.getRecord('image', id);
  updateUnverifiedIds(transaction, ids => difference(ids, [id]));
  if (!exists && image?.storageKey === storageKey) {
    await transaction.save('image', {...image, storageKey: null});
  }
};

export const markAllImagesUnverified = transaction =>
  updateUnverifiedIds(transaction, () =>
    transaction.listRecords('image').map(image => image.id),
  );
