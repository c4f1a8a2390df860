import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';

import {moveRecord} from './sortOrder';

const createRecords = (...sortOrders) =>
  sortOrders.map((sortOrder, index) => ({id: 'abcdefgh'[index], sortOrder}));

test.each([
  ['c', 0, 0],
  ['a', 1, 2560],
  ['a', 2, 4096],
])(
  'moving %s to index %i rewrites that record alone',
  (id, index, sortOrder) => {
    expect(moveRecord(createRecords(1024, 2048, 3072), id, index)).toEqual([
      {id, sortOrder},
    ]);
  },
);

test.each([
  ['to its own index', 'b', 1],
  ['past the end when it is last', 'c', 7],
  ['that is not in the list', 'z', 0],
])('a record moved %s changes nothing', (_description, id, index) => {
  expect(moveRecord(createRecords(1, 2, 3), id, index)).toEqual([]);
});

test('renumbers when the new neighbors have no integer between them', () => {
  expect(moveRecord(createRecords(1024, 1025, 5000), 'c', 1)).toEqual([
    {id: 'c', sortOrder: 2048},
    {id: 'b', sortOrder: 3072},
  ]);
});

test('any move gives the requested order, even among equal values', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({min: -3, max: 3}), {minLength: 2, maxLength: 8}),
      fc.nat(),
      fc.nat(),
      (sortOrders, fromSeed, toSeed) => {
        const records = createRecords(...sortBy(sortOrders));
        const toIndex = toSeed % records.length;
        const expectedIds = records.map(record => record.id);
        const [id] = expectedIds.splice(fromSeed % records.length, 1);
        expectedIds.splice(toIndex, 0, id);

        const moved = unionBy(moveRecord(records, id, toIndex), records, 'id');

        expect(
          sortBy(moved, ['sortOrder', 'id']).map(record => record.id),
        ).toEqual(expectedIds);
      },
    ),
    {seed: 20270110},
  );
});
