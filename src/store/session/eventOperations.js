import {ABC_LISTS} from '~/services/quickFill';
import {changeCardStatus} from '~/store/mastery/masteryOperations';
import {countItemUse} from '~/store/quickFill/quickFillOperations';
import {createEventTime} from '~/utils/dates';
import {createId} from '~/utils/ids';

import {
  allocateEventTime,
  getActiveSession,
  readActiveSessionEvents,
  updateActiveSession,
} from './activeSession';
import {getLastReinforcerKey} from './sessionKeys';

const saveSessionEvent = (transaction, entity, fields, timeMs) => {
  const {childId, sessionId} = getActiveSession(transaction);
  return transaction.save(entity, {
    id: createId(),
    childId,
    sessionId,
    ...fields,
    ...allocateEventTime(transaction, timeMs),
  });
};

const isAutomaticStatus = (card, status) =>
  card?.statusSetBy === 'auto' && card.status === status;

export const storeTrial = async (transaction, fields) => {
  const trial = await saveSessionEvent(transaction, 'trial', {
    ...fields,
    replacesTrialId: null,
  });
  const card = transaction.getRecord('card', trial.cardId);
  const startsTraining =
    getActiveSession(transaction).type === 'teaching' &&
    isAutomaticStatus(card, 'not_started');
  if (!startsTraining) {
    return {trial, statusChange: null};
  }
  const statusChange = await changeCardStatus(transaction, card, {
    toStatus: 'in_training',
    setBy: 'auto',
    sessionId: trial.sessionId,
    time: allocateEventTime(transaction),
  });
  return {trial, statusChange, previousStatusChangedAt: card.statusChangedAt};
};

export const removeTrial = async (
  transaction,
  {trial, statusChange, previousStatusChangedAt},
) => {
  await transaction.remove('trial', trial);
  for (const event of await readActiveSessionEvents(
    transaction,
    'reinforcementEvents',
  )) {
    if (event.trialId === trial.id) {
      await transaction.remove('reinforcementEvent', event);
    }
  }
  updateActiveSession(transaction, {
    skips: getActiveSession(transaction).skips.filter(
      skip => skip.at < trial.at,
    ),
  });
  if (!statusChange) {
    return;
  }
  await transaction.remove('statusChange', statusChange);
  const card = transaction.getRecord('card', trial.cardId);
  if (isAutomaticStatus(card, 'in_training')) {
    await transaction.save(
      'card',
      {
        ...card,
        status: statusChange.fromStatus,
        statusChangedAt: previousStatusChangedAt,
      },
      {isAutomatic: true},
    );
  }
};

export const storeSkip = (transaction, cardId) => {
  const {at} = allocateEventTime(transaction);
  updateActiveSession(transaction, {
    skips: [...getActiveSession(transaction).skips, {cardId, at}],
  });
};

export const storeReinforcementEvent = async (transaction, text) => {
  const trials = await readActiveSessionEvents(transaction, 'trials');
  const event = await saveSessionEvent(transaction, 'reinforcementEvent', {
    trialId: trials.at(-1)?.id ?? null,
    reinforcer: await countItemUse(transaction, 'reinforcer', text),
  });
  transaction.setValue(getLastReinforcerKey(event.childId), event.reinforcer);
};

export const storeAbcEvent = async (
  transaction,
  {isInSession, timeMs = Date.now(), ...fields},
) => {
  for (const list of ABC_LISTS) {
    fields[list] = await countItemUse(transaction, list, fields[list]);
  }
  return isInSession
    ? saveSessionEvent(transaction, 'abcEvent', fields, timeMs)
    : transaction.save('abcEvent', {
        id: createId(),
        sessionId: null,
        ...fields,
        ...createEventTime(new Date(timeMs)),
      });
};
