const {range} = require('lodash');

const {formatQuantity, getObjectWord} = require('../../drawings/objects');
const {
  COMPARISONS,
  COUNTING_OBJECT_IDS,
  TEEN_OBJECT_IDS,
  getComparisonPictureName,
  getCountPictureName,
} = require('../../drawings/quantities');
const {addResponseModeNote} = require('../../skillTables');

const createCountingCards = (objectIds, counts) =>
  counts.flatMap(count =>
    objectIds.map(objectId => ({
      key: `${objectId}-${count}`,
      sdText: `How many ${getObjectWord(objectId, 2)} are there?`,
      targetResponse: formatQuantity(count, objectId),
      imageRefs: [getCountPictureName(objectId, count)],
    })),
  );

const createQuantityChoiceCards = counts =>
  counts.map(count => ({
    key: String(count),
    sdText: `Touch the picture with ${formatQuantity(count, 'thing')}.`,
    targetResponse: formatQuantity(count, 'thing'),
    imageRefs: COUNTING_OBJECT_IDS.map(objectId =>
      getCountPictureName(objectId, count),
    ),
  }));

const createDotCards = (picturePrefix, counts) =>
  counts.map(count => ({
    key: String(count),
    sdText: 'How many dots are there?',
    targetResponse: formatQuantity(count, 'dot'),
    imageRefs: [`${picturePrefix}_${count}`],
  }));

const createComparisonCards = (word, selectCount) =>
  COMPARISONS.map(([objectId, left, right]) => {
    const count = selectCount(left, right);
    return {
      key: objectId,
      sdText: `Which side has ${word} ${getObjectWord(objectId, 2)}?`,
      targetResponse: `${formatQuantity(count, objectId)}, on the ${count === left ? 'left' : 'right'}`,
      imageRefs: [getComparisonPictureName([objectId, left, right])],
    };
  });

const createNumeralComparisonCards = (word, selectNumber, pairs) =>
  pairs.map(pair => ({
    key: `${word}-${pair.join('-')}`,
    sdText: `Which number is ${word}?`,
    targetResponse: `${selectNumber(...pair)} is ${word}`,
    displayText: pair.join(' or '),
  }));

const answeringSkills = [
  {
    id: 'numbers-count-1-5',
    name: 'Count 1 to 5 things',
    level: 1,
    description:
      'Touch each item once as you count together, then repeat the last number: “One, two, three. Three apples!” The trial is correct when your child gives the total, in words or on their fingers.',
    cards: createCountingCards(['apple', 'duck', 'car'], range(1, 6)),
  },
  {
    id: 'numbers-count-6-10',
    name: 'Count 6 to 10 things',
    level: 2,
    description:
      'Count row by row from the left, touching each item once. If your child rushes, slow the count with your own finger. Ask “So how many?” to check that the last number means the total.',
    cards: createCountingCards(['star', 'apple', 'duck'], range(6, 11)),
  },
  {
    id: 'numbers-count-11-20',
    name: 'Count 11 to 20 things',
    level: 3,
    description:
      'Each full row holds five. Count one by one at first, then show how to start from ten after the first two rows.',
    cards: range(11, 21).map(count => ({
      key: String(count),
      sdText: 'Count them. How many are there?',
      targetResponse: String(count),
      imageRefs: TEEN_OBJECT_IDS.map(objectId =>
        getCountPictureName(objectId, count),
      ),
    })),
  },
  {
    id: 'numbers-dice',
    name: 'Read the dots on a die',
    level: 2,
    description:
      'Counting the dots is fine at first. With practice your child will know each pattern at a glance, which makes board games easier.',
    cards: createDotCards('count_die', range(1, 7)),
  },
  {
    id: 'numbers-ten-frames',
    name: 'Read a ten frame',
    level: 2,
    description:
      'Show that a full row is always five, so your child can count on from there: “Five... six, seven.” An egg carton cut to ten cups makes a real one.',
    cards: createDotCards('frame', range(1, 11)),
  },
  {
    id: 'numbers-double-ten-frames',
    name: 'Read ten and some more',
    level: 3,
    description:
      'The full frame is ten, so there is no need to count it. Say “ten,” then count on through the second frame.',
    cards: createDotCards('frame', range(11, 21)),
  },
  {
    id: 'numbers-compare-numerals',
    name: 'Compare two numbers',
    level: 3,
    description:
      'Build each number with blocks or find it on a number line, then fade that help. Explain that “greater” means “more,” and teach it before “less.” Pointing to the number counts.',
    cards: [
      ...createNumeralComparisonCards('greater', Math.max, [
        [1, 5],
        [8, 2],
        [3, 7],
        [10, 4],
        [6, 5],
        [12, 18],
      ]),
      ...createNumeralComparisonCards('less', Math.min, [
        [2, 9],
        [6, 1],
        [4, 8],
        [7, 3],
        [9, 10],
        [20, 15],
      ]),
    ],
  },
].map(addResponseModeNote);

module.exports = [
  ...answeringSkills,
  {
    id: 'numbers-find-quantity-1-5',
    name: 'Find a group of 1 to 5',
    level: 1,
    presentation: 'choice',
    description:
      'Hold up that many fingers as you ask. Count each picture together at first, then let your child check alone. No speech is needed.',
    cards: createQuantityChoiceCards(range(1, 6)),
  },
  {
    id: 'numbers-find-quantity-6-10',
    name: 'Find a group of 6 to 10',
    level: 2,
    presentation: 'choice',
    description:
      'These are too many to see at a glance, so allow time to count. A touch selects the picture, so have your child point just above the screen while counting.',
    cards: createQuantityChoiceCards(range(6, 11)),
  },
  {
    id: 'numbers-give',
    name: 'Count out a number of things',
    level: 2,
    presentation: 'instruction',
    description:
      'Put out more blocks than you ask for, because stopping at the right number is the skill. Keep your hand out and your face neutral until your child shows that they are finished.',
    cards: range(1, 11).map(count => ({
      key: String(count),
      sdText: `Give me ${formatQuantity(count, 'block')}.`,
      targetResponse: `Gives ${formatQuantity(count, 'block')}`,
    })),
  },
  {
    id: 'numbers-more',
    name: 'Find the group with more',
    level: 2,
    description:
      'The first cards can be judged at a glance; the last ones need counting. Your child points to a side, and you score the answer. Compare real snacks on two plates as well.',
    cards: createComparisonCards('more', Math.max),
  },
  {
    id: 'numbers-fewer',
    name: 'Find the group with fewer',
    level: 3,
    description:
      'Teach this after “more.” Explain that “fewer” means “less” or “not as many.” Your child points to a side, and you score the answer.',
    cards: createComparisonCards('fewer', Math.min),
  },
];
