import {max} from 'date-fns/max';

import {indexCardHistory} from '~/services/cardHistory';
import {evaluateMastery} from '~/services/mastery';
import {
  changeCardStatus,
  getCardCriteria,
} from '~/store/mastery/masteryOperations';
import {createEventTime} from '~/utils/dates';

// Each of these is a person's action, so it uses `setBy: 'manual'` and wins over automatic changes on other devices.

/** Never earlier than the card's last edit, so that a slow clock cannot make the action look stale. */
const createDecisionTime = card =>
  createEventTime(max([new Date(), card.updatedAt]));

export const storeManualStatus = (transaction, {cardId, status}) => {
  const card = transaction.getRecord('card', cardId);
  const time = createDecisionTime(card);
  return changeCardStatus(
    transaction,
    {...card, statusSetBy: 'manual', statusChangedAt: time.at},
    {toStatus: status, setBy: 'manual', time},
  );
};

export const storeEarnedStatus = async (transaction, cardId) => {
  const card = transaction.getRecord('card', cardId);
  const aggregates = await transaction.readAggregates(card.childId);
  const {status} = evaluateMastery({
    status: 'not_started',
    criteria: getCardCriteria(transaction, card),
    sessionAggregates: indexCardHistory(aggregates)(card),
  });
  return changeCardStatus(
    transaction,
    {...card, statusSetBy: 'auto'},
    {toStatus: status, setBy: 'manual', time: createDecisionTime(card)},
  );
};

export const storeReopenedCard = (transaction, cardId) => {
  const card = transaction.getRecord('card', cardId);
  const time = createDecisionTime(card);
  return changeCardStatus(
    transaction,
    {...card, statusSetBy: 'auto', reopenedAt: time.at},
    {toStatus: 'in_training', setBy: 'manual', time},
  );
};
