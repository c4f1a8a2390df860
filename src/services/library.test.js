import {findLibraryImageKeys, searchLibrary} from './library';

const findFarmAnimals = filters =>
  searchLibrary(filters).find(({skill}) => skill.id === 'naming-farm-animals');

test('finds a skill by one of its cards', () => {
  const {matchingCards} = findFarmAnimals({query: 'Cows'});

  expect(matchingCards.map(card => card.targetResponse)).toEqual(['Cow']);
});

test('matches every card of a skill found by name', () => {
  expect(findFarmAnimals({query: 'farm animal'}).matchingCards).toHaveLength(
    10,
  );
});

test('ranks a skill first for its exact name', () => {
  expect(searchLibrary({query: 'Farm animals'})[0].skill.name).toBe(
    'Farm animals',
  );
});

test('ranks a card’s label above a mention in other text', () => {
  const [{matchingCards}] = searchLibrary({query: 'cows'});

  expect(matchingCards[0].targetResponse).toBe('Cow');
});

test.each([
  ['Potty', 'self-care-toilet'],
  ['ABCs', 'letters-name-uppercase-a-m'],
  ['colours', 'matching-colors'],
  ['tshirt', 'listening-clothes'],
])('finds a skill for the alias %s', (query, expectedId) => {
  expect(searchLibrary({query}).map(({skill}) => skill.id)).toContain(
    expectedId,
  );
});

test('keeps only skills of the chosen domain and level', () => {
  const results = searchLibrary({domain: 'Naming', level: 1});

  expect(
    new Set(results.map(({skill}) => `${skill.domain} ${skill.level}`)),
  ).toEqual(new Set(['Naming 1']));
});

test('finds pictures by their whole label', () => {
  expect(findLibraryImageKeys(' COWS')).toContain('library:cow_noto');
});

test('finds no picture for part of a label', () => {
  expect(findLibraryImageKeys('eleph')).toEqual([]);
});

test('lists beginner skills that show something first', () => {
  const [{skill}] = searchLibrary({});

  expect(skill.level).toBe(1);
  expect(skill.presentation).not.toBe('instruction');
});
