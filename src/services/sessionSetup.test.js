import {createCard, createSkill} from '~testing/factories';

import {
  createDueSelection,
  getDefaultCardIds,
  listSetupSkills,
  restoreSelection,
} from './sessionSetup';

const STATUSES = {
  n: 'not_started',
  t: 'in_training',
  a: 'acquired',
  m: 'mastered',
};

/** Each card's id is its status letter and its index, such as "n0". */
const createCards = pattern =>
  [...pattern].map((letter, index) =>
    createCard({
      id: `${letter}${index}`,
      status: STATUSES[letter],
      statusChangedAt: '2027-01-05T09:00:00.000Z',
    }),
  );

const PROGRAM = [
  {skill: createSkill({id: 'empty'}), cards: []},
  {skill: createSkill({id: 'animals'}), cards: createCards('nnm')},
  {skill: createSkill({id: 'fruit'}), cards: createCards('nn')},
];

it('preselects five cards, those under way first', () => {
  expect(getDefaultCardIds(createCards('mnnnnat'))).toEqual([
    'a5',
    't6',
    'n1',
    'n2',
    'n3',
  ]);
});

it('preselects mastered cards only if there are no others', () => {
  expect(getDefaultCardIds(createCards('mm'))).toEqual(['m0', 'm1']);
});

it.each([
  ['the first skill with cards at first', {}, {animals: null}],
  ['the last skills', {fruit: null}, {fruit: null}],
  ['hand-picked cards', {fruit: ['n1', 'deleted']}, {fruit: ['n1']}],
  [
    'the first skill when the last ones are deleted',
    {deleted: null},
    {animals: null},
  ],
  [
    'the default cards when the hand-picked ones were mastered since',
    {animals: ['m2']},
    {animals: null},
  ],
])('restores %s', (_name, selection, expected) => {
  expect(
    restoreSelection(PROGRAM, {selection, savedAt: '2027-01-01T09:00:00.000Z'}),
  ).toEqual(expected);
});

it('lists only mastered cards for maintenance', () => {
  expect(listSetupSkills(PROGRAM, 'maintenance', {})).toMatchObject([
    {skill: {id: 'animals'}, cards: [{id: 'm2'}], selectedCards: []},
  ]);
});

it('preselects the first skill with pictures for a first session', () => {
  const pictureEntry = {
    skill: createSkill({id: 'clothes'}),
    cards: [createCard({imageKey: 'library:sock_noto'})],
  };
  expect(restoreSelection([...PROGRAM, pictureEntry])).toEqual({clothes: null});
});

it('preselects cards that are due or need review for maintenance', () => {
  const states = ['due', 'scheduled', 'needs_review', 'complete'].map(type => ({
    type,
    card: createCard({id: type, skillId: 'animals'}),
  }));
  expect(createDueSelection(states)).toEqual({
    animals: ['due', 'needs_review'],
  });
});
