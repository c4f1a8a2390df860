import {isSessionPaused} from '~/services/sessionTime';
import {enqueueCards, evaluateNextBatch} from '~/store/mastery/evaluationQueue';
import {createEventTime} from '~/utils/dates';
import {createId} from '~/utils/ids';

import {
  allocateEventTime,
  getActiveSession,
  readActiveSessionEvents,
  readActiveSessionRecord,
} from './activeSession';
import {
  ACTIVE_SESSION_KEY,
  getLastPromptsKey,
  getSessionEvaluationKey,
  getSetupKey,
  INSTRUCTOR_NAME_KEY,
  SESSION_EVALUATION_PREFIX,
} from './sessionKeys';

const MAX_PAUSE_COUNT = 1000;

const startPause = (session, startedAt) =>
  isSessionPaused(session)
    ? session
    : {
        ...session,
        pauseIntervals: [
          ...session.pauseIntervals,
          {startedAt, endedAt: null},
        ].slice(-MAX_PAUSE_COUNT),
      };

const endPause = (session, endedAt) => ({
  ...session,
  pauseIntervals: session.pauseIntervals.map(interval => ({
    ...interval,
    endedAt: interval.endedAt ?? endedAt,
  })),
});

/** Saves `update(session)`, unless another device has deleted the active session. */
const updateSession = async (transaction, update) => {
  const session = await readActiveSessionRecord(transaction);
  return session && transaction.save('session', update(session));
};

const storeLastPrompts = async (transaction, childId) => {
  const key = getLastPromptsKey(childId);
  const trials = await readActiveSessionEvents(transaction, 'trials');
  transaction.setValue(key, {
    ...transaction.getValue(key),
    ...Object.fromEntries(trials.map(trial => [trial.cardId, trial.prompt])),
  });
};

const closeSession = async (transaction, endTimeMs) => {
  const {at: endedAt} = allocateEventTime(transaction, endTimeMs);
  const activeSession = getActiveSession(transaction);
  const session = await updateSession(transaction, openSession => ({
    ...endPause(openSession, endedAt),
    endedAt,
  }));
  if (session?.type === 'teaching') {
    await storeLastPrompts(transaction, session.childId);
    const queueKey = getSessionEvaluationKey(session.childId);
    enqueueCards(transaction, queueKey, session);
    await evaluateNextBatch(transaction, queueKey);
  }
  transaction.setValue(ACTIVE_SESSION_KEY, null);
  return activeSession;
};

/** Evaluates the next of the cards that did not fit in the transaction that ended their session. */
export const evaluateRemainingCards = async transaction => {
  const [queue] = transaction.listValues(SESSION_EVALUATION_PREFIX);
  if (queue) {
    await evaluateNextBatch(
      transaction,
      getSessionEvaluationKey(queue.childId),
    );
  }
};

export const closeSessionNow = transaction =>
  closeSession(transaction, Date.now());

export const closeSessionAtLastEvent = transaction =>
  closeSession(
    transaction,
    Date.parse(getActiveSession(transaction).lastEventAt),
  );

export const createSession = async (transaction, {selection, ...fields}) => {
  if (transaction.getValue(ACTIVE_SESSION_KEY)) {
    await closeSessionAtLastEvent(transaction);
  }
  const {childId, type, cardOrder, isErrorCorrectionEnabled} = fields;
  const {at: startedAt, localDate, utcOffsetMin} = createEventTime();
  const session = await transaction.save('session', {
    ...fields,
    id: createId(),
    startedAt,
    endedAt: null,
    localDate,
    utcOffsetMin,
    instructorName: transaction.getValue(INSTRUCTOR_NAME_KEY),
    notes: null,
    pauseIntervals: [],
    isErrorCorrectionEnabled: isErrorCorrectionEnabled && type === 'teaching',
    schedule: transaction.getRecord('child', childId).schedule,
  });
  if (selection) {
    transaction.setValue(getSetupKey(childId), {
      selection,
      cardOrder,
      isErrorCorrectionEnabled,
      savedAt: startedAt,
    });
  }
  transaction.setValue(ACTIVE_SESSION_KEY, {
    childId,
    sessionId: session.id,
    type,
    localDates: [localDate],
    lastEventAt: startedAt,
    skips: [],
  });
  return getActiveSession(transaction);
};

export const storePauseState = (transaction, isPaused) => {
  const {at} = allocateEventTime(transaction);
  return updateSession(transaction, session =>
    isPaused ? startPause(session, at) : endPause(session, at),
  );
};

export const storeInterruption = async transaction => {
  const {lastEventAt} = getActiveSession(transaction);
  const {at} = allocateEventTime(transaction);
  await updateSession(transaction, session =>
    endPause(startPause(session, lastEventAt), at),
  );
  return getActiveSession(transaction);
};

export const storeSessionNotes = async (
  transaction,
  {session, instructorName, notes},
) => {
  await transaction.save('session', {
    ...(await transaction.findRecord('session', session)),
    instructorName,
    notes,
  });
  transaction.setValue(INSTRUCTOR_NAME_KEY, instructorName);
};
