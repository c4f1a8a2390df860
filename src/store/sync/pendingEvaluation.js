import groupBy from 'lodash/groupBy';

import {enqueueCards, evaluateNextBatch} from '~/store/mastery/evaluationQueue';

import {PENDING_EVALUATION_PREFIX} from './syncKeys';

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
    const cardIds = [];
    for (const changedRecord of childRecords) {
      cardIds.push(...(await listAffectedCardIds(transaction, changedRecord)));
    }
    enqueueCards(transaction, getPendingKey(childId), {
      childId,
      cardIds: cardIds.filter(cardId =>
        isPromotable(transaction.getRecord('card', cardId)),
      ),
    });
  }
};

/** Evaluates the queued cards. Call it after a pull's last page, when their history is complete. */
export const evaluatePendingCards = async database => {
  const pendingEvaluations = await database.runTransaction(transaction =>
    transaction.listValues(PENDING_EVALUATION_PREFIX),
  );
  for (const {childId} of pendingEvaluations) {
    let hasRemaining = true;
    while (hasRemaining) {
      hasRemaining = await database.runTransaction(transaction =>
        evaluateNextBatch(transaction, getPendingKey(childId)),
      );
    }
  }
};
