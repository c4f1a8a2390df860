import {formatFeedback} from './formatFeedback';

const DUE = {type: 'due'};
const FR3 = {type: 'FR', value: 3};

it.each([
  ['Due: reward every correct answer (CRF)', DUE, {type: 'CRF', value: 1}],
  ['Due: reinforce now (FR3)', DUE, FR3],
  ['Due: reinforce now (VI 30 sec)', DUE, {type: 'VI', value: 30}],
  [
    'Under-reinforcing: no reward for 7 correct',
    {type: 'under_reinforcing', gap: 7},
    FR3,
  ],
  [
    'Over-reinforcing: 6 of last 6',
    {type: 'over_reinforcing', reinforcedCount: 6, trialCount: 6},
    FR3,
  ],
])('formats "%s"', (expectedText, feedback, schedule) => {
  expect(formatFeedback(feedback, schedule)).toBe(expectedText);
});
