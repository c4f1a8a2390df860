import chunk from 'lodash/chunk';
import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';

import {evaluateCards} from '~/store/mastery/masteryOperations';

import {PENDING_EVALUATION_PREFIX} from './syncKeys';

/** A card writes its own key, and a day and an aggregate for each of up to three promotions. */
const CARDS_PER_TRANSACTION = 60;

const getPendingKey = childId => `${PENDING_EVALUATION_PREFIX}${childId}`;

/** A card that is missing or becomes promotable later is queued when its own record arrives. */
const isPromotable = card =>
  card?.statusSetBy === 'auto' && card.status !== 'mastered';

/** A running session does not count toward mastery. Its end arrives later and names its cards. */
const listAffectedCardIds = async (transaction, {entity, record}) => {
  switch (entity) {
    case 'card':
      return [record.id];
    case 'session':
      return record.endedAt ? record.cardIds : [];
    case 'trial': {
      const session = await transaction.findRecord('session', {
        ...record,
        id: record.sessionId,
      });
      return session?.endedAt === null ? [] : [record.cardId];
    }
    default:
      return [];
  }
};

/** Stores the cards whose mastery the pulled `changedRecords` ({entity, record}) can affect. */
export const queueEvaluation = async (transaction, changedRecords) => {
  for (const [childId, childRecords] of Object.entries(
    groupBy(changedRecords, 'record.childId'),
  )) {
    const storedIds = transaction.getValue(getPendingKey(childId))?.cardIds;
    const cardIds = new Set(storedIds);
    for (const changedRecord of childRecords) {
      const affectedIds = await listAffectedCardIds(transaction, changedRecord);
      affectedIds
        .filter(cardId => isPromotable(transaction.getRecord('card', cardId)))
        .forEach(cardId => cardIds.add(cardId));
    }
    if (cardIds.size > (storedIds?.length ?? 0)) {
      transaction.setValue(getPendingKey(childId), {
        childId,
        cardIds: [...cardIds],
      });
    }
  }
};

const evaluateBatch = async (transaction, childId, cardIds) => {
  const pending = transaction.getValue(getPendingKey(childId));
  // The child can be deleted between two batches.
  if (pending) {
    await evaluateCards(transaction, {childId, cardIds});
    const remainingIds = difference(pending.cardIds, cardIds);
    transaction.setValue(
      getPendingKey(childId),
      remainingIds.length > 0 ? {childId, cardIds: remainingIds} : null,
    );
  }
};

/** Evaluates the queued cards. Call it after a pull's last page, when their history is complete. */
export const evaluatePendingCards = async database => {
  const pendingEvaluations = await database.runTransaction(transaction =>
    transaction.listValues(PENDING_EVALUATION_PREFIX),
  );
  for (const {childId, cardIds} of pendingEvaluations) {
    for (const batch of chunk(cardIds, CARDS_PER_TRANSACTION)) {
      await database.runTransaction(transaction =>
        evaluateBatch(transaction, childId, batch),
      );
    }
  }
};
