import {formatPointValue} from './formatGraph';

describe('formatPointValue', () => {
  it('states the baseline part of a mixed day', () => {
    const point = {
      values: [{count: 5}],
      total: 10,
      baselineCounts: {independentCorrectCount: 0, trialCount: 5},
    };
    expect(formatPointValue(point, 'percent_independent')).toBe(
      '50% · 5 of 10\nincludes baseline 0 of 5',
    );
  });
});
