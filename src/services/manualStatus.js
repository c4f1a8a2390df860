import pick from 'lodash/pick';

const STATUS_FIELDS = [
  'status',
  'statusSetBy',
  'statusChangedAt',
  'reopenedAt',
];

/** Returns when a person last overrode or reopened `card`, or null. */
const getDecisionTime = card =>
  card.statusSetBy === 'manual' ? card.statusChangedAt : card.reopenedAt;

/** Tells whether `pulledCard` was written by a device that had not seen the override or reopening of `localCard`. */
const predatesDecision = (pulledCard, localCard) => {
  const decidedAt = getDecisionTime(localCard);
  if (decidedAt === null) {
    return false;
  }
  // A reset to automatic leaves no decision time, so against an override any later status change counts.
  const pulledAt =
    localCard.statusSetBy === 'manual'
      ? pulledCard.statusChangedAt
      : getDecisionTime(pulledCard);
  // The server clamps `updatedAt`, which bounds a `decidedAt` from a fast clock.
  return (
    pulledAt === null ||
    (pulledAt < decidedAt && pulledAt < localCard.updatedAt)
  );
};

/**
 * The last write replaces a whole card, so a stale edit of its text or order also carries a stale status.
 * Returns `pulledCard` with the status that a person gave `localCard`, or null if `pulledCard` stands as it is.
 */
export const restoreManualStatus = (pulledCard, localCard) =>
  predatesDecision(pulledCard, localCard)
    ? {...pulledCard, ...pick(localCard, STATUS_FIELDS)}
    : null;
