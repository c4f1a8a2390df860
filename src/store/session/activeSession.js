import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import {createEventTime} from '~/utils/dates';

import {ACTIVE_SESSION_KEY} from './sessionKeys';

export const getActiveSession = transaction => {
  const activeSession = transaction.getValue(ACTIVE_SESSION_KEY);
  if (!activeSession) {
    throw new Error(`The value ${ACTIVE_SESSION_KEY} is not set.`);
  }
  return activeSession;
};

export const updateActiveSession = (transaction, fields) =>
  transaction.setValue(ACTIVE_SESSION_KEY, {
    ...getActiveSession(transaction),
    ...fields,
  });

/** Returns the time fields of the active session's next event: after its last one, even if the clock was set back. */
export const allocateEventTime = (transaction, timeMs = Date.now()) => {
  const {lastEventAt, localDates} = getActiveSession(transaction);
  const time = createEventTime(
    new Date(Math.max(timeMs, Date.parse(lastEventAt) + 1)),
  );
  updateActiveSession(transaction, {
    lastEventAt: time.at,
    localDates: union(localDates, [time.localDate]),
  });
  return time;
};

/** Returns the active session's record, or null if it was deleted. */
export const readActiveSessionRecord = transaction => {
  const {childId, sessionId, localDates} = getActiveSession(transaction);
  return transaction.findRecord('session', {
    childId,
    id: sessionId,
    localDate: localDates[0],
  });
};

/** Returns the active session's events in a day's `collection`, such as `trials`, oldest first. */
export const readActiveSessionEvents = async (transaction, collection) => {
  const {childId, sessionId, localDates} = getActiveSession(transaction);
  const events = [];
  for (const localDate of localDates) {
    const day = await transaction.readDay(childId, localDate);
    events.push(
      ...day[collection].filter(event => event.sessionId === sessionId),
    );
  }
  return sortBy(events, 'at');
};
