import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import sortedIndexBy from 'lodash/sortedIndexBy';
import unionBy from 'lodash/unionBy';

export const RECENT_TOUCH_COUNT = 20;

/**
 * Counts `trials`. Correction trials appear in `correctionCount` only.
 * `promptCounts` holds the correct trials at each prompt level that occurs.
 */
export const countTrials = trials => {
  const scoredTrials = trials.filter(trial => !trial.isCorrection);
  const correctTrials = scoredTrials.filter(
    trial => trial.result === 'correct',
  );
  const promptCounts = countBy(correctTrials, 'prompt');
  return {
    trialCount: scoredTrials.length,
    correctCount: correctTrials.length,
    independentCorrectCount: promptCounts.independent ?? 0,
    correctionCount: trials.length - scoredTrials.length,
    promptCounts,
  };
};

/**
 * Reduces one child's `day` to what mastery and graphs read.
 * `trialCounts[sessionId][cardId]` also covers sessions that started on an earlier day,
 * while `sessions` lists only those that started on this one.
 */
export const computeDayAggregate = day => ({
  childId: day.childId,
  localDate: day.localDate,
  totalTrialCount: day.trials.length,
  reinforcerCount: day.reinforcementEvents.length,
  sessions: day.sessions.map(session =>
    pick(session, ['id', 'type', 'startedAt', 'endedAt', 'utcOffsetMin']),
  ),
  trialCounts: mapValues(groupBy(day.trials, 'sessionId'), sessionTrials =>
    mapValues(groupBy(sessionTrials, 'cardId'), countTrials),
  ),
  behaviorCounts: Object.values(groupBy(day.abcEvents, 'behavior')).map(
    events => ({behavior: events[0].behavior, count: events.length}),
  ),
  statusChanges: day.statusChanges.map(statusChange =>
    pick(statusChange, ['cardId', 'sessionId', 'toStatus', 'at']),
  ),
  recentTouches: day.trials
    .filter(trial => trial.selectedIndex !== null && !trial.isCorrection)
    .slice(-RECENT_TOUCH_COUNT)
    .map(trial => pick(trial, ['selectedIndex', 'choiceCount'])),
});

/** Returns `aggregates` of one child with `changedAggregates` added or replaced, oldest first. */
export const mergeAggregates = (aggregates, changedAggregates) => {
  // Only the days from the earliest change on are sorted, so a trial today sorts one day.
  const startIndex = Math.min(
    ...changedAggregates.map(aggregate =>
      sortedIndexBy(aggregates, aggregate, 'localDate'),
    ),
  );
  const laterAggregates = unionBy(
    changedAggregates,
    aggregates.slice(startIndex),
    'localDate',
  );
  return aggregates
    .slice(0, startIndex)
    .concat(sortBy(laterAggregates, 'localDate'));
};
