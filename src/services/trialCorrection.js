import {evaluateMastery, isHigherStatus} from './mastery';

/** Returns the status that a card's `sessionAggregates` earn by themselves. A reopened card starts in training. */
export const getEarnedStatus = ({card, criteria, sessionAggregates}) =>
  evaluateMastery({
    status: card.reopenedAt ? 'in_training' : 'not_started',
    criteria,
    sessionAggregates,
  }).status;

/**
 * Returns an automatic card's status after one of its trials was edited or deleted.
 * It falls only if the history earned `status` before: a status earned under older criteria stays.
 */
export const getCorrectedStatus = ({status, earnedBefore, earnedAfter}) =>
  isHigherStatus(status, earnedBefore) && isHigherStatus(status, earnedAfter)
    ? status
    : earnedAfter;
