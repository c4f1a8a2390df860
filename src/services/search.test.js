import {createSearch} from './search';

const LABELS = ['Baby', 'Café', 'Fire truck', 'Glasses', 'Mouse', 'S', 'Truck'];

const searchLabels = query =>
  createSearch(
    LABELS.map(label => ({label})),
    {label: 1},
  )(query).map(({label}) => label);

test.each([
  ['case and spaces', '  MOUSE ', ['Mouse']],
  ['an accent in the text', 'cafe', ['Café']],
  ['an accent in the query', 'bäby', ['Baby']],
  ['a regular plural', 'babies', ['Baby']],
  ['an irregular plural', 'mice', ['Mouse']],
  ['a plural in the text', 'glass', ['Glasses']],
  ['the order of words', 'trucks, fire', ['Fire truck']],
])('ignores %s', (_description, query, expectedLabels) => {
  expect(searchLabels(query)).toEqual(expectedLabels);
});

test('finds a word from its first letters', () => {
  expect(searchLabels('glasse')).toEqual(['Glasses']);
});

test('does not take the letter S for a plural ending', () => {
  expect(searchLabels('s')).toEqual(['S']);
});

test('ranks the closest match first', () => {
  expect(searchLabels('truck')).toEqual(['Truck', 'Fire truck']);
});

test('returns every item for a blank query', () => {
  expect(searchLabels('  ')).toEqual(LABELS);
});

test.each(['(*', '__proto__', 'constructor'])('finds nothing for %s', query => {
  expect(searchLabels(query)).toEqual([]);
});

test('finds an item beyond the batches indexed so far', () => {
  const items = Array.from({length: 250}, (_item, index) => ({
    label: `w${index}`,
  }));
  const searchItems = createSearch(items, {label: 1});
  searchItems.indexNextBatch();

  expect(searchItems('w249')).toEqual([{label: 'w249'}]);
});
