import {createCard} from '~testing/factories';

import {createCardListSchema} from './cardListSchema';

const parseList = (values, existingCards = []) =>
  createCardListSchema(existingCards).safeParse({
    lineType: 'answer',
    instruction: 'What is it?',
    hasPictures: false,
    ...values,
  });

const parseCards = values => parseList(values).data.cards;

test('drops blank lines, bullets, numbering and stray spaces', () => {
  const list = '• Spoon\r\n\r\n 2. Big   cup \n- Bowl\r3.5\n-4';

  expect(parseCards({list}).map(card => card.targetResponse)).toEqual([
    'Spoon',
    'Big cup',
    'Bowl',
    '3.5',
    '-4',
  ]);
});

test('puts each line into the blank of the instruction as plain text', () => {
  expect(
    parseCards({list: '$& bill', instruction: 'Touch the ___.'}),
  ).toMatchObject([{sdText: 'Touch the $& bill.'}]);
});

test.each([
  ['Spoon', 'Touch the ___.', 'Touch the spoon.'],
  ['the big dish', 'Touch the ___.', 'Touch the big dish.'],
  ['TV', 'Touch the ___.', 'Touch the TV.'],
  ['Rosa', 'Find ___.', 'Find Rosa.'],
])('fits %s into %s', (list, instruction, sdText) => {
  expect(parseCards({list, instruction})).toMatchObject([{sdText}]);
});

test('makes one card of answers that differ only in case', () => {
  expect(parseCards({list: 'Spoon\n SPOON'})).toMatchObject([
    {targetResponse: 'Spoon'},
  ]);
});

test('keeps texts to show that differ only in case', () => {
  expect(parseCards({list: 'A\na\nA', lineType: 'displayText'})).toMatchObject([
    {displayText: 'A'},
    {displayText: 'a'},
  ]);
});

test('shows a text line on its card', () => {
  expect(parseCards({list: 'the', lineType: 'displayText'})).toMatchObject([
    {displayText: 'the', targetResponse: 'the'},
  ]);
});

test('splits an instruction from its answer at a bar or a tab', () => {
  const list = 'Clap | Claps\nWave\tWaves\nJump';

  expect(
    parseCards({list, lineType: 'instruction', instruction: ''}),
  ).toMatchObject([
    {sdText: 'Clap', targetResponse: 'Claps'},
    {sdText: 'Wave', targetResponse: 'Waves'},
    {sdText: 'Jump', targetResponse: null},
  ]);
});

test('adds pictures only where the library has that name', () => {
  expect(parseCards({list: 'cow\nAunt Rosa', hasPictures: true})).toMatchObject(
    [{imageKey: 'library:cow_noto'}, {imageKey: null, extraImageKeys: []}],
  );
});

test.each([
  [{list: ' \n'}, 'list', 'Type or paste at least one line.'],
  [
    {list: 'cup', instruction: ' '},
    'instruction',
    'Enter what you will say for these cards.',
  ],
  [
    {list: `a\n\n${'b'.repeat(101)}`, lineType: 'displayText'},
    'list',
    'Line 3 is too long. Use 100 characters or fewer.',
  ],
  [
    {list: '| Claps', lineType: 'instruction'},
    'list',
    'Line 1 has no instruction before its answer.',
  ],
])('names the cause of invalid input %#', (values, field, message) => {
  expect(parseList(values).error.issues).toMatchObject([
    {path: [field], message},
  ]);
});

test('refuses more lines than the skill has room for', () => {
  expect(
    parseList({list: 'a\nb\nc'}, Array(298).fill(createCard())).error.issues[0]
      .message,
  ).toBe(
    'A skill holds up to 300 cards, so this one has room for 2 more. This list has 3.',
  );
});

describe('a line that matches an existing card', () => {
  const existingCards = [
    createCard({targetResponse: 'Crème brûlée'}),
    createCard({targetResponse: 'A', displayText: 'A'}),
    createCard({sdText: 'Clap', targetResponse: 'Claps'}),
  ];

  test.each([
    ['answer', ' CREME   brulee\nPig', 'Pig'],
    ['displayText', 'A\na', 'a'],
    ['instruction', 'clap\nClap | Claps twice', 'Claps twice'],
  ])('is skipped as %s', (lineType, list, targetResponse) => {
    expect(parseList({lineType, list}, existingCards).data).toMatchObject({
      cards: [{targetResponse}],
      duplicateCards: [{}],
    });
  });

  test('is an error when no other line remains', () => {
    expect(
      parseList({list: 'claps'}, existingCards).error.issues,
    ).toMatchObject([
      {message: 'This skill already has a card for every line in this list.'},
    ]);
  });

  test('does not count toward the card limit', () => {
    expect(
      parseList({list: 'Cow\nPig'}, Array(299).fill(createCard())).success,
    ).toBe(true);
  });
});
