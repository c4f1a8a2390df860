// An evaluation queue is a device-only value, {childId, cardIds}, so a kill loses none of its cards.

import union from 'lodash/union';

import {evaluateCards} from './masteryOperations';

/** A card writes its own key, and a day and an aggregate for each of up to three promotions. */
const CARDS_PER_TRANSACTION = 60;

/** Adds `cardIds` to the queue stored under `key`. It writes nothing if all are already there. */
export const enqueueCards = (transaction, key, {childId, cardIds}) => {
  const queuedIds = transaction.getValue(key)?.cardIds ?? [];
  const allIds = union(queuedIds, cardIds);
  if (allIds.length > queuedIds.length) {
    transaction.setValue(key, {childId, cardIds: allIds});
  }
};

/** Evaluates and dequeues as many cards of the queue `key` as one transaction holds. Returns whether any remain. */
export const evaluateNextBatch = async (transaction, key) => {
  const queue = transaction.getValue(key);
  // The child can be deleted between two batches.
  if (!queue) {
    return false;
  }
  const {childId, cardIds} = queue;
  await evaluateCards(transaction, {
    childId,
    cardIds: cardIds.slice(0, CARDS_PER_TRANSACTION),
  });
  const remainingIds = cardIds.slice(CARDS_PER_TRANSACTION);
  const hasRemaining = remainingIds.length > 0;
  transaction.setValue(
    key,
    hasRemaining ? {childId, cardIds: remainingIds} : null,
  );
  return hasRemaining;
};
