import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';

import {countTrials} from './dayAggregate';

/** Keys are UUIDs or "null", so the groups keep the order of their first trials. */
const groupTrials = (trials, idField) =>
  Object.values(groupBy(trials, idField));

const summarizeCard = trials => ({
  id: trials[0].cardId,
  label: trials[0].cardLabel,
  counts: countTrials(trials),
});

const summarizeSkill = trials => ({
  id: trials[0].skillId,
  label: trials[0].skillName,
  counts: countTrials(trials),
  cards: groupTrials(trials, 'cardId').map(summarizeCard),
});

/**
 * Summarizes a result of `listDayEvents`. Each `counts` is a result of `countTrials`.
 * The email's numbers, in the server's reports/summary.py, follow the same rules.
 */
export const summarizeDay = events => {
  const {
    session: sessions = [],
    trial: trials = [],
    reinforcementEvent: reinforcementEvents = [],
    abcEvent: abcEvents = [],
    statusChange: statusChanges = [],
  } = groupBy(events, 'entity');
  return {
    totalTrialCount: trials.length,
    sessionCount: uniqBy(trials, 'sessionId').length,
    counts: countTrials(trials),
    reinforcerCount: reinforcementEvents.length,
    behaviorCount: abcEvents.length,
    skills: groupTrials(trials, 'skillId').map(summarizeSkill),
    statusChanges,
    sessionsWithNotes: sessions.filter(session => session.notes),
    hasSeveralUtcOffsets: uniqBy(events, 'utcOffsetMin').length > 1,
  };
};
