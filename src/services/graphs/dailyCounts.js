import sumBy from 'lodash/sumBy';

import {PROMPTS} from '~/services/constants';

const COUNT_FIELDS = [
  'trialCount',
  'correctCount',
  'independentCorrectCount',
  'correctionCount',
];

/** Adds up results of `countTrials`. */
export const sumTrialCounts = countsList => ({
  ...Object.fromEntries(
    COUNT_FIELDS.map(field => [field, sumBy(countsList, field)]),
  ),
  promptCounts: Object.fromEntries(
    PROMPTS.map(prompt => [
      prompt,
      sumBy(countsList, counts => counts.promptCounts[prompt] ?? 0),
    ]),
  ),
});

export const getBaselineSessionIds = aggregates =>
  new Set(
    aggregates.flatMap(aggregate =>
      aggregate.sessions
        .filter(session => session.type === 'baseline')
        .map(session => session.id),
    ),
  );

/** Returns {sessionId, counts} for each session of the day `aggregate` and each of its cards in the Set `cardIds`. */
export const listCardCounts = (aggregate, cardIds) =>
  Object.entries(aggregate.trialCounts).flatMap(([sessionId, countsByCardId]) =>
    Object.entries(countsByCardId)
      .filter(([cardId]) => cardIds.has(cardId))
      .map(([, counts]) => ({sessionId, counts})),
  );

const getDayPhase = (baselineEntries, entries) => {
  if (baselineEntries.length === 0) {
    return 'teaching';
  }
  return baselineEntries.length === entries.length ? 'baseline' : 'mixed';
};

const sumEntries = entries => sumTrialCounts(entries.map(({counts}) => counts));

/**
 * Pools each day's trials of the Set `cardIds`. A day without such trials is left out.
 * `phase` is `baseline`, `mixed` or `teaching` when all, some or none of them belong to `baselineSessionIds`.
 * `baselineCounts` is the baseline part of a mixed day, and otherwise null.
 */
export const poolDailyCounts = (aggregates, cardIds, baselineSessionIds) =>
  aggregates.flatMap(aggregate => {
    const entries = listCardCounts(aggregate, cardIds);
    if (entries.length === 0) {
      return [];
    }
    const baselineEntries = entries.filter(({sessionId}) =>
      baselineSessionIds.has(sessionId),
    );
    const phase = getDayPhase(baselineEntries, entries);
    return {
      localDate: aggregate.localDate,
      phase,
      baselineCounts: phase === 'mixed' ? sumEntries(baselineEntries) : null,
      ...sumEntries(entries),
    };
  });
