import pick from 'lodash/pick';
import sumBy from 'lodash/sumBy';
import union from 'lodash/union';

import {PROMPTS} from '~/services/constants';
import {isInRange} from '~/services/dateRange';
import {isSameText} from '~/utils/text';

import {getBaselineSessionIds, poolDailyCounts} from './dailyCounts';
import {getMasteryDates} from './masteryDates';

/** The metrics of a skill or a card. A behavior has only `behavior_frequency`. */
export const TRIAL_METRICS = [
  'percent_correct',
  'percent_independent',
  'trial_count',
  'prompt_levels',
  'cumulative_mastered',
];

const PHASE_FIELDS = ['phase', 'baselineCounts'];

const createCountPoint = (localDate, count) => ({
  localDate,
  values: [{value: count, count}],
});

const createPercentPoints = (days, getCounts, totalField) =>
  days
    .filter(day => day[totalField] > 0)
    .map(day => ({
      localDate: day.localDate,
      ...pick(day, PHASE_FIELDS),
      total: day[totalField],
      values: getCounts(day).map(count => ({
        value: (count * 100) / day[totalField],
        count,
      })),
    }));

const createMasteredPoints = ({days, cards, aggregates, dateRange}) => {
  const masteryDates = [...getMasteryDates(cards, aggregates).values()];
  return union(
    days.map(day => day.localDate),
    masteryDates.filter(date => isInRange(date, dateRange)),
  )
    .sort()
    .map(localDate =>
      createCountPoint(
        localDate,
        masteryDates.filter(date => date <= localDate).length,
      ),
    );
};

const POINT_BUILDERS = {
  percent_correct: ({days}) =>
    createPercentPoints(days, day => [day.correctCount], 'trialCount'),
  percent_independent: ({days}) =>
    createPercentPoints(
      days,
      day => [day.independentCorrectCount],
      'trialCount',
    ),
  prompt_levels: ({days}) =>
    createPercentPoints(
      days,
      day => PROMPTS.map(prompt => day.promptCounts[prompt]),
      'correctCount',
    ),
  trial_count: ({days}) =>
    days.map(day => ({
      ...createCountPoint(day.localDate, day.trialCount + day.correctionCount),
      ...pick(day, PHASE_FIELDS),
    })),
  cumulative_mastered: createMasteredPoints,
};

const hasObservations = aggregate =>
  aggregate.totalTrialCount > 0 ||
  aggregate.sessions.length > 0 ||
  aggregate.behaviorCounts.length > 0;

const createBehaviorPoints = (aggregates, targetBehavior) => {
  const isTarget = ({behavior}) =>
    targetBehavior === null || isSameText(behavior, targetBehavior);
  return aggregates
    .filter(hasObservations)
    .map(({localDate, behaviorCounts}) =>
      createCountPoint(
        localDate,
        sumBy(behaviorCounts.filter(isTarget), 'count'),
      ),
    );
};

const isTargetCard = (card, {targetType, targetId}) =>
  targetId === null ||
  targetId === (targetType === 'card' ? card.id : card.skillId);

/**
 * Returns a graph's points, oldest first: {localDate, values: [{value, count}], total?, phase?, baselineCounts?}.
 * `values` has one entry, or for `prompt_levels` one per prompt level. `total` is a percentage's denominator.
 * `cards` are the child's, archived ones included.
 */
export const computeGraphPoints = ({config, dateRange, aggregates, cards}) => {
  const aggregatesInRange = aggregates.filter(aggregate =>
    isInRange(aggregate.localDate, dateRange),
  );
  if (config.targetType === 'behavior') {
    return createBehaviorPoints(aggregatesInRange, config.targetId);
  }
  const targetCards = cards.filter(card => isTargetCard(card, config));
  const days = poolDailyCounts(
    aggregatesInRange,
    new Set(targetCards.map(card => card.id)),
    getBaselineSessionIds(aggregates),
  );
  return POINT_BUILDERS[config.metric]({
    days,
    cards: targetCards,
    aggregates,
    dateRange,
  });
};
