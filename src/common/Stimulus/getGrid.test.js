import {getGrid} from './getGrid';

it.each([
  [2, {width: 358, height: 400}],
  [3, {width: 1100, height: 500}],
])('puts three options in %i columns within %j', (columnCount, size) => {
  expect(getGrid({sample: null, options: [{}, {}, {}]}, size)).toMatchObject({
    columnCount,
  });
});
