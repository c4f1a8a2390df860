import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import orderBy from 'lodash/orderBy';

import {foldText} from '~/utils/text';

import {isInRange} from './dateRange';
import {
  getBaselineSessionIds,
  listCardCounts,
  sumTrialCounts,
} from './graphs/dailyCounts';
import {computeGraph, getCriteriaMetric} from './graphs/graph';
import {getMasteryDates} from './graphs/masteryDates';
import {getCriteria} from './program';

/** The current level pools this many of the last days with teaching or maintenance trials. */
export const CURRENT_LEVEL_DAY_COUNT = 3;
const COMMON_TEXT_COUNT = 3;

/** Groups `events` by the text in `field`, ignoring case and accents, most frequent first. */
const groupByText = (events, field) =>
  orderBy(
    Object.values(
      groupBy(
        events.filter(event => event[field]),
        event => foldText(event[field]),
      ),
    ).map(group => ({text: group[0][field], events: group})),
    'events.length',
    'desc',
  );

const listCommonTexts = (events, field) =>
  groupByText(events, field)
    .slice(0, COMMON_TEXT_COUNT)
    .map(group => ({text: group.text, count: group.events.length}));

const summarizeBehaviors = abcEvents =>
  groupByText(abcEvents, 'behavior').map(({text, events}) => ({
    behavior: text,
    count: events.length,
    antecedents: listCommonTexts(events, 'antecedent'),
    consequences: listCommonTexts(events, 'consequence'),
  }));

const sumDays = days => sumTrialCounts(days.flat().map(({counts}) => counts));

const summarizeSkill = (skill, dateRange, source) => {
  const cards = source.cards.filter(card => card.skillId === skill.id);
  const cardIds = new Set(cards.map(card => card.id));
  const baselineSessionIds = getBaselineSessionIds(source.aggregates);
  const isBaseline = ({sessionId}) => baselineSessionIds.has(sessionId);
  const aggregatesToEnd = source.aggregates.filter(
    ({localDate}) => localDate <= dateRange.endDate,
  );
  const listDays = aggregates =>
    aggregates.map(aggregate => listCardCounts(aggregate, cardIds));
  const daysInRange = listDays(
    aggregatesToEnd.filter(({localDate}) => isInRange(localDate, dateRange)),
  );
  const nonBaselineDays = daysInRange
    .map(day => day.filter(entry => !isBaseline(entry)))
    .filter(day => day.length > 0);
  const criteria = getCriteria(source.child, skill);
  const metric = getCriteriaMetric(criteria);
  const masteryDates = getMasteryDates(cards, aggregatesToEnd);

  return {
    skill,
    criteria,
    totalCounts: sumDays(daysInRange),
    baselineCounts: sumDays(
      listDays(aggregatesToEnd).map(day => day.filter(isBaseline)),
    ),
    currentCounts: sumDays(nonBaselineDays.slice(-CURRENT_LEVEL_DAY_COUNT)),
    graph: computeGraph(
      {targetType: 'skill', targetId: skill.id, metric, chartType: 'line'},
      dateRange,
      source,
    ),
    masteredCards: orderBy(
      cards
        .filter(card => masteryDates.has(card.id))
        .map(card => ({card, localDate: masteryDates.get(card.id)})),
      'localDate',
    ),
  };
};

/** Returns a lookup of the day aggregates that a skill's summary depends on, so that no skill scans the whole history. */
const indexSkillDays = ({cards, aggregates}) => {
  const cardsById = keyBy(cards, 'id');
  const days = aggregates.map(aggregate => ({
    aggregate,
    // Its trials can be on the next day.
    hasBaselineSession: getBaselineSessionIds([aggregate]).size > 0,
    skillIds: new Set(
      [
        ...Object.values(aggregate.trialCounts).flatMap(Object.keys),
        ...aggregate.statusChanges.map(({cardId}) => cardId),
      ].map(cardId => cardsById[cardId]?.skillId),
    ),
  }));
  return skill =>
    days
      .filter(day => day.hasBaselineSession || day.skillIds.has(skill.id))
      .map(day => day.aggregate);
};

/**
 * Summarizes `dateRange` for a supervisor: each skill with trials in it, then the behaviors in `abcEvents`.
 * Baselines and mastery dates also reach back before the range. `source` is as for `computeGraph`.
 */
export const computeProgressReport = ({dateRange, source, abcEvents}) => {
  const getSkillDays = indexSkillDays(source);
  const skills = source.skills
    .map(skill =>
      summarizeSkill(skill, dateRange, {
        ...source,
        aggregates: getSkillDays(skill),
      }),
    )
    .filter(
      ({totalCounts}) =>
        totalCounts.trialCount + totalCounts.correctionCount > 0,
    );
  return {
    child: source.child,
    dateRange,
    totalCounts: sumTrialCounts(skills.map(({totalCounts}) => totalCounts)),
    masteredCardCount: skills
      .flatMap(({masteredCards}) => masteredCards)
      .filter(({localDate}) => isInRange(localDate, dateRange)).length,
    abcEventCount: abcEvents.length,
    skills,
    behaviors: summarizeBehaviors(abcEvents),
  };
};
