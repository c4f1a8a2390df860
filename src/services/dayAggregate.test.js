import {mergeAggregates} from './dayAggregate';

const createAggregates = (days, totalTrialCount) =>
  days.map(day => ({localDate: `2027-01-0${day}`, totalTrialCount}));

it.each([
  ['nothing', [], ['2027-01-02: 0', '2027-01-04: 0']],
  ['the last day', [4], ['2027-01-02: 0', '2027-01-04: 1']],
  [
    'unsorted new days',
    [5, 3],
    ['2027-01-02: 0', '2027-01-03: 1', '2027-01-04: 0', '2027-01-05: 1'],
  ],
])('merges a change of %s', (_name, changedDays, expected) => {
  const aggregates = mergeAggregates(
    createAggregates([2, 4], 0),
    createAggregates(changedDays, 1),
  );
  expect(
    aggregates.map(day => `${day.localDate}: ${day.totalTrialCount}`),
  ).toEqual(expected);
});
