import times from 'lodash/times';

import {createCard, createSession, createTrial} from '~testing/factories';

import {DEFAULT_CRITERIA} from './constants';
import {countTrials} from './dayAggregate';
import {summarizeCards} from './sessionSummary';

const getOutcome = ({
  type = 'teaching',
  trialCount = 3,
  result = 'correct',
  card: cardFields,
  criteria,
  earlierSessions = [],
}) => {
  const session = createSession({type});
  const card = createCard({status: 'in_training', ...cardFields});
  const trials = times(trialCount, () =>
    createTrial({cardId: card.id, result}),
  );
  const aggregate = {
    sessionId: session.id,
    localDate: session.localDate,
    ...countTrials(trials),
  };
  return summarizeCards({
    session,
    trials,
    statusChanges: [],
    entries: [{card, criteria: {...DEFAULT_CRITERIA, ...criteria}}],
    getSessionAggregates: () => [...earlierSessions, aggregate],
  })[0].outcome;
};

it.each([
  ['counted', {}],
  ['no_trials', {trialCount: 0}],
  ['too_few_trials', {trialCount: 2}],
  ['manual', {card: {statusSetBy: 'manual'}}],
  [
    'same_day',
    {
      criteria: {requireDifferentDays: true},
      earlierSessions: [
        {sessionId: 'earlier', localDate: '2027-01-10', trialCount: 3},
      ],
    },
  ],
  ['baseline', {type: 'baseline'}],
  ['maintained', {type: 'maintenance', trialCount: 1}],
  ['needs_review', {type: 'maintenance', result: 'incorrect'}],
])('reports the outcome %s', (expected, options) => {
  expect(getOutcome(options)).toBe(expected);
});
