import groupBy from 'lodash/groupBy';

import {getCardProgress} from './cardProgress';
import {countTrials} from './dayAggregate';
import {getCountedSessions, meetsPercent} from './mastery';

const getTeachingOutcome = ({session, card, criteria, counts, history}) => {
  if (card.statusSetBy === 'manual') {
    return 'manual';
  }
  if (counts.trialCount < criteria.minTrialsPerSession) {
    return 'too_few_trials';
  }
  const hasSession = sessions =>
    sessions.some(({sessionId}) => sessionId === session.id);
  if (!hasSession(history)) {
    return 'reopened';
  }
  return hasSession(getCountedSessions(history, criteria))
    ? 'counted'
    : 'same_day';
};

const getOutcome = options => {
  const {session, criteria, counts} = options;
  if (counts.trialCount === 0) {
    return 'no_trials';
  }
  if (session.type === 'maintenance') {
    return meetsPercent(counts, criteria, criteria.masteredPct)
      ? 'maintained'
      : 'needs_review';
  }
  return session.type === 'baseline' ? 'baseline' : getTeachingOutcome(options);
};

/**
 * Describes what an ended `session` did for each of `entries` ({card, skill, criteria}).
 *
 * @returns {object[]} Each entry with `counts`, `progress`, `earnedStatus` (acquired, mastered or null) and `outcome`:
 * counted, too_few_trials, same_day, manual, reopened, no_trials, baseline, maintained or needs_review.
 */
export const summarizeCards = ({
  session,
  trials,
  statusChanges,
  entries,
  getSessionAggregates,
}) => {
  const trialsByCardId = groupBy(trials, 'cardId');
  return entries.map(entry => {
    const {card, criteria} = entry;
    const counts = countTrials(trialsByCardId[card.id] ?? []);
    const history = getSessionAggregates(card);
    const promotion = statusChanges.findLast(
      change => change.cardId === card.id && change.toStatus !== 'in_training',
    );
    return {
      ...entry,
      counts,
      progress: getCardProgress({card, criteria, sessionAggregates: history}),
      earnedStatus: promotion?.toStatus ?? null,
      outcome: getOutcome({session, card, criteria, counts, history}),
    };
  });
};
