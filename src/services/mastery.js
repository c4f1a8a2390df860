import takeRightWhile from 'lodash/takeRightWhile';
import uniqBy from 'lodash/uniqBy';

import {STATUSES} from './constants';

export const isHigherStatus = (status, otherStatus) =>
  STATUSES.indexOf(status) > STATUSES.indexOf(otherStatus);

/** Returns the number of trials in `counts` that are correct under `criteria`. */
export const getCreditedCount = (counts, criteria) =>
  criteria.requireIndependent
    ? counts.independentCorrectCount
    : counts.correctCount;

/** Compares in integers, so 17 of 19 fails 90%. */
export const meetsPercent = (counts, criteria, percent) =>
  getCreditedCount(counts, criteria) * 100 >= percent * counts.trialCount;

/** Returns the `sessionAggregates` that can extend or break a streak. */
export const getCountedSessions = (sessionAggregates, criteria) => {
  const sessions = sessionAggregates.filter(
    session => session.trialCount >= criteria.minTrialsPerSession,
  );
  return criteria.requireDifferentDays
    ? uniqBy(sessions, 'localDate')
    : sessions;
};

const getGoals = criteria => [
  {
    status: 'acquired',
    percent: criteria.acquiredPct,
    sessionCount: criteria.acquiredSessions,
  },
  {
    status: 'mastered',
    percent: criteria.masteredPct,
    sessionCount: criteria.masteredSessions,
  },
];

const getStreakLength = (sessions, criteria, percent) =>
  takeRightWhile(sessions, session => meetsPercent(session, criteria, percent))
    .length;

/**
 * Raises `status` as far as a card's history earns. It never lowers it.
 *
 * @param {object[]} options.sessionAggregates One per ended teaching session with trials of the card, oldest first:
 * {sessionId, localDate, trialCount, correctCount, independentCorrectCount}.
 * @returns {{status: string, transitions: {toStatus: string, sessionId: string}[]}}
 */
export const evaluateMastery = ({status, criteria, sessionAggregates}) => {
  const transitions = [];
  const getCurrentStatus = () => transitions.at(-1)?.toStatus ?? status;
  const promoteTo = (toStatus, {sessionId}) => {
    if (isHigherStatus(toStatus, getCurrentStatus())) {
      transitions.push({toStatus, sessionId});
    }
  };

  if (sessionAggregates.length > 0) {
    promoteTo('in_training', sessionAggregates[0]);
  }
  const goals = getGoals(criteria);
  const sessions = getCountedSessions(sessionAggregates, criteria);
  sessions.forEach((session, index) => {
    const highestGoal = goals.findLast(({percent, sessionCount}) => {
      const window = sessions.slice(
        Math.max(0, index + 1 - sessionCount),
        index + 1,
      );
      return getStreakLength(window, criteria, percent) === sessionCount;
    });
    if (highestGoal) {
      promoteTo(highestGoal.status, session);
    }
  });
  return {status: getCurrentStatus(), transitions};
};

/**
 * Returns the next status of a card and what it still takes, or null for a mastered card.
 *
 * @returns {{status: string, percent: number, streakLength: number, remainingSessionCount: number} | null}
 */
export const getNextGoal = ({status, criteria, sessionAggregates}) => {
  const goal = getGoals(criteria).find(candidate =>
    isHigherStatus(candidate.status, status),
  );
  if (!goal) {
    return null;
  }
  const sessions = getCountedSessions(sessionAggregates, criteria);
  const streakLength = getStreakLength(sessions, criteria, goal.percent);
  return {
    status: goal.status,
    percent: goal.percent,
    streakLength,
    // Lowered criteria can already be met; they apply when the next session ends.
    remainingSessionCount: Math.max(1, goal.sessionCount - streakLength),
  };
};
