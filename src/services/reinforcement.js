import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import {isIntervalSchedule} from './constants';
import {shuffleValues} from './random';

const SERIES_LENGTH = 12;
const WINDOW_SIZE = 10;
const MIN_WINDOW_SIZE = 5;
const OVER_RATE_FACTOR = 1.5;
const UNDER_GAP_FACTOR = 2;

const multiplyByLog = value => (value === 0 ? 0 : value * Math.log(value));

/** Returns the 12 intervals of Fleshler and Hoffman (1962) whose mean is `meanSec`, shortest first. */
export const getIntervalSeries = meanSec =>
  range(SERIES_LENGTH, 0).map(
    remainingCount =>
      meanSec *
      (1 +
        Math.log(SERIES_LENGTH) +
        multiplyByLog(remainingCount - 1) -
        multiplyByLog(remainingCount)),
  );

/**
 * Returns the correct trials or seconds that earn the reinforcer after `reinforcerCount` earlier ones.
 * A variable schedule uses each of its values once, in random order, before it repeats any.
 */
export const getScheduleTarget = ({type, value}, seed, reinforcerCount) => {
  if (type !== 'VR' && type !== 'VI') {
    return value;
  }
  const values = type === 'VR' ? range(1, 2 * value) : getIntervalSeries(value);
  const blockIndex = Math.floor(reinforcerCount / values.length);
  return shuffleValues(values, [seed, 'schedule', blockIndex])[
    reinforcerCount % values.length
  ];
};

/** Returns the `trials` with their reinforcers, and the `period` since the last reinforcer. */
const replayEvents = (schedule, seed, events) => {
  const startPeriod = (index, startSec) => ({
    index,
    startSec,
    target: getScheduleTarget(schedule, seed, index),
    correctCount: 0,
    isDue: false,
    hasTrialWhileDue: false,
  });
  const trials = [];
  let period = startPeriod(0, 0);

  for (const {type, result, elapsedSec} of events) {
    if (type === 'reinforcement') {
      const lastTrial = trials.at(-1);
      if (lastTrial) {
        lastTrial.isReinforced = true;
        lastTrial.dueReinforcerCount += Number(period.isDue);
      }
      period = startPeriod(period.index + 1, elapsedSec);
      continue;
    }
    const isCorrect = result === 'correct';
    trials.push({
      isCorrect,
      elapsedSec,
      isReinforced: false,
      dueReinforcerCount: 0,
    });
    period.hasTrialWhileDue = period.isDue;
    if (isCorrect) {
      period.correctCount += 1;
      const progress = isIntervalSchedule(schedule)
        ? elapsedSec - period.startSec
        : period.correctCount;
      period.isDue ||= progress >= period.target;
    }
  }
  return {trials, period};
};

const getUnderReinforcement = (schedule, {trials, period}) => {
  if (!period.hasTrialWhileDue) {
    return null;
  }
  const gap = isIntervalSchedule(schedule)
    ? trials.at(-1).elapsedSec - period.startSec
    : period.correctCount;
  const expectedGap = isIntervalSchedule(schedule)
    ? Math.max(schedule.value, period.target)
    : schedule.value;
  return gap > UNDER_GAP_FACTOR * expectedGap
    ? {type: 'under_reinforcing', gap}
    : null;
};

const getOverReinforcement = (schedule, {trials}) => {
  if (trials.length < MIN_WINDOW_SIZE) {
    return null;
  }
  const window = trials.slice(-WINDOW_SIZE);
  const windowStartSec = trials.at(-WINDOW_SIZE - 1)?.elapsedSec ?? 0;
  const progress = isIntervalSchedule(schedule)
    ? window.at(-1).elapsedSec - windowStartSec
    : window.filter(trial => trial.isCorrect).length;
  const expectedCount = Math.max(
    progress / schedule.value,
    sumBy(window, 'dueReinforcerCount'),
  );
  const reinforcedCount = window.filter(trial => trial.isReinforced).length;
  return reinforcedCount > OVER_RATE_FACTOR * expectedCount
    ? {type: 'over_reinforcing', reinforcedCount, trialCount: window.length}
    : null;
};

/**
 * Compares a session's reinforcers with its `schedule`. `seed` fixes the draws of a variable schedule.
 *
 * @param {object[]} options.events Oldest first, with pauses left out of `elapsedSec`:
 * {type: 'trial', result, elapsedSec} or {type: 'reinforcement', elapsedSec}.
 * @returns {?object} null, {type: 'due'}, {type: 'over_reinforcing', reinforcedCount, trialCount} or
 * {type: 'under_reinforcing', gap}, where `gap` is the correct trials or seconds since the last reinforcer.
 */
export const getReinforcementFeedback = ({schedule, seed, events}) => {
  const state = replayEvents(schedule, seed, events);
  return (
    getUnderReinforcement(schedule, state) ??
    (state.period.isDue ? {type: 'due'} : getOverReinforcement(schedule, state))
  );
};
