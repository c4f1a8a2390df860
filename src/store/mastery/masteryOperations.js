import {indexCardHistory} from '~/services/cardHistory';
import {evaluateMastery} from '~/services/mastery';
import {getCriteria} from '~/services/program';
import {createEventTime} from '~/utils/dates';
import {createId, deriveId} from '~/utils/ids';

/**
 * Saves `card` with `toStatus` and logs the change. Returns the StatusChange, or null if the status is the same.
 * `setBy` names who caused this change. It leaves `card.statusSetBy` as given.
 */
export const changeCardStatus = async (
  transaction,
  card,
  {
    toStatus,
    setBy,
    sessionId = null,
    time = createEventTime(),
    id = createId(),
    isLogged = true,
  },
) => {
  const options = {isAutomatic: setBy === 'auto'};
  if (toStatus === card.status) {
    await transaction.save('card', card, options);
    return null;
  }
  await transaction.save(
    'card',
    {...card, status: toStatus, statusChangedAt: time.at},
    options,
  );
  const statusChange = {
    id,
    childId: card.childId,
    cardId: card.id,
    sessionId,
    fromStatus: card.status,
    toStatus,
    setBy,
    ...time,
  };
  return isLogged
    ? transaction.save('statusChange', statusChange)
    : statusChange;
};

/** Returns the criteria that apply to `card`, or null while its skill or child has not been pulled. */
export const getCardCriteria = (transaction, card) => {
  const child = transaction.getRecord('child', card.childId);
  const skill = transaction.getRecord('skill', card.skillId);
  return child && skill && getCriteria(child, skill);
};

/**
 * Promotes each automatic card in `cardIds` as far as its history earns, and returns the StatusChanges.
 * A promotion carries its session's end time and a derived id, so two devices log it once.
 */
export const evaluateCards = async (transaction, {childId, cardIds}) => {
  const aggregates = await transaction.readAggregates(childId);
  const getSessionAggregates = indexCardHistory(aggregates);
  const loggedChanges = aggregates.flatMap(
    aggregate => aggregate.statusChanges,
  );
  const statusChanges = [];

  for (const cardId of cardIds) {
    const card = transaction.getRecord('card', cardId);
    const criteria = card && getCardCriteria(transaction, card);
    if (!criteria || card.statusSetBy === 'manual') {
      continue;
    }
    const sessionAggregates = getSessionAggregates(card);
    const {transitions} = evaluateMastery({
      status: card.status,
      criteria,
      sessionAggregates,
    });
    for (const {toStatus, sessionId} of transitions) {
      const session = sessionAggregates.find(
        candidate => candidate.sessionId === sessionId,
      );
      // A stale edit from another device can revert a promotion that is already in the log.
      const isAlreadyLogged = loggedChanges.some(
        change =>
          change.cardId === cardId &&
          change.sessionId === sessionId &&
          change.toStatus === toStatus,
      );
      statusChanges.push(
        await changeCardStatus(
          transaction,
          transaction.getRecord('card', cardId),
          {
            toStatus,
            setBy: 'auto',
            sessionId,
            time: createEventTime(
              new Date(session.endedAt),
              session.utcOffsetMin,
            ),
            id: deriveId('statusChange', cardId, sessionId, toStatus),
            isLogged: !isAlreadyLogged,
          },
        ),
      );
    }
  }
  return statusChanges;
};
