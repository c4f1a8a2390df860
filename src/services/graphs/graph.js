import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import {isInRange} from '~/services/dateRange';
import {getCriteria} from '~/services/program';
import {foldText} from '~/utils/text';

import {computeGraphPoints} from './graphPoints';

const PERCENT_METRICS = [
  'percent_correct',
  'percent_independent',
  'prompt_levels',
];

/** Returns the metric that the percentages of `criteria` refer to. */
export const getCriteriaMetric = criteria =>
  criteria.requireIndependent ? 'percent_independent' : 'percent_correct';

/** Returns the skill that `config` graphs, or whose card it graphs, or null. */
export const getTargetSkill = ({targetType, targetId}, {skills, cards}) => {
  const skillId =
    targetType === 'card'
      ? cards.find(card => card.id === targetId)?.skillId
      : targetId;
  return skills.find(skill => skill.id === skillId) ?? null;
};

/** Returns each recorded behavior once, in its latest spelling. */
export const listBehaviors = aggregates =>
  sortBy(
    uniqBy(
      uniqBy(
        aggregates.flatMap(({behaviorCounts}) => behaviorCounts).reverse(),
        'behavior',
      ).map(({behavior}) => behavior),
      foldText,
    ),
    foldText,
  );

const getPhase = point => point?.phase ?? 'teaching';

/** A phase starts wherever `phase` changes between points. An initial baseline has a label but no line. */
const listSessionPhases = points =>
  points
    .filter((point, index) => getPhase(point) !== getPhase(points[index - 1]))
    .map(point => ({
      date: point.localDate,
      type: 'phase',
      phase: point.phase,
      isLabelOnly: point === points[0] && point.phase === 'baseline',
    }));

/**
 * Computes everything that a chart of `config` over `dateRange` shows.
 * `source` holds one child's {child, skills, cards, annotations, aggregates}.
 */
export const computeGraph = (config, dateRange, source) => {
  const {child, cards, annotations, aggregates} = source;
  const points = computeGraphPoints({config, dateRange, aggregates, cards});
  const skill = getTargetSkill(config, source);
  const criteria = skill ? getCriteria(child, skill) : child.criteria;
  const shownAnnotations = annotations.filter(
    ({date, skillId}) =>
      isInRange(date, dateRange) && (skillId === null || skillId === skill?.id),
  );
  return {
    metric: config.metric,
    chartType: config.chartType,
    dateRange,
    points,
    isPercent: PERCENT_METRICS.includes(config.metric),
    goal:
      config.metric === getCriteriaMetric(criteria)
        ? {percent: criteria.masteredPct}
        : null,
    markers: sortBy(
      [...listSessionPhases(points), ...shownAnnotations],
      'date',
    ),
  };
};

/** Splits the points of `graph` into the runs that a line joins. A phase line ends a run; an event line does not. */
export const splitPointsAtPhases = ({points, markers}) => {
  const phaseDates = markers
    .filter(marker => marker.type === 'phase')
    .map(marker => marker.date);
  const runs = [];
  points.forEach((point, index) => {
    const previousDate = points[index - 1]?.localDate;
    if (
      index === 0 ||
      phaseDates.some(date => date > previousDate && date <= point.localDate)
    ) {
      runs.push([]);
    }
    runs.at(-1).push(point);
  });
  return runs;
};
