const {kebabCase} = require('lodash');

const {getObjectWord} = require('../../drawings/objects');
const {
  POSITIONS,
  RACE_LINES,
  SHELVES,
  getPositionPictureName,
  getRacePictureName,
  getShelfPictureName,
} = require('../../drawings/positions');
const {addResponseModeNote, parseCards} = require('../../skillTables');

// "Between the boxes" is left out of choice skills because that picture also fits "next to the box".
const CHOICE_POSITION_IDS = [
  'in',
  'on',
  'under',
  'on_table',
  'next_to',
  'behind',
  'in_front',
];

const createPositionCards = (objectIds, positionIds, createInstruction) =>
  objectIds.flatMap(objectId =>
    positionIds.map(positionId => {
      const {phrase} = POSITIONS[positionId];
      const word = getObjectWord(objectId);
      return {
        key: kebabCase(`${objectId} ${positionId}`),
        sdText: createInstruction(word, phrase),
        targetResponse: `The ${word} is ${phrase}`,
        imageRefs: [getPositionPictureName(objectId, positionId)],
      };
    }),
  );

const createFindingSkill = objectId => ({
  id: `concepts-find-positions-${kebabCase(objectId)}`,
  name: `Find where the ${getObjectWord(objectId)} is`,
  level: 2,
  presentation: 'choice',
  description:
    'Begin with “in,” “on” and “under,” and add the others later. Stress the position word, and act it out with a toy and a real box as a prompt.',
  cards: createPositionCards(
    [objectId],
    CHOICE_POSITION_IDS,
    (word, phrase) => `Find the ${word} ${phrase}.`,
  ),
});

const createWhereCards = (objectIds, positionIds) =>
  createPositionCards(objectIds, positionIds, word => `Where is the ${word}?`);

/** Returns one card for each object of `rows`; `questions` are in the same order as a row's objects. */
const createOrderCards = (rows, getPictureName, questions) =>
  rows.flatMap(objectIds =>
    objectIds.map((objectId, index) => ({
      key: kebabCase(objectId),
      sdText: questions[index],
      targetResponse: `The ${getObjectWord(objectId)}`,
      imageRefs: [getPictureName(objectIds)],
    })),
  );

module.exports = [
  {
    id: 'concepts-place-objects',
    name: 'Put things in, on and under',
    level: 1,
    presentation: 'instruction',
    description:
      'Use a block, a box with a lid, a cup and a chair. Show the action at first, then give only the words. Use the same box for different positions, so that the position word is what matters.',
    cards: parseCards(`
  in-box | Put the block in the box. | Puts it in the box
  out | Take the block out of the box. | Takes it out of the box
  on-box | Put the block on the box. | Puts it on the box
  off | Take the block off the box. | Takes it off the box
  in-cup | Put the block in the cup. | Puts it in the cup
  on-chair | Put the block on the chair. | Puts it on the chair
  under-chair | Put the block under the chair. | Puts it under the chair
  under-cup | Put the block under the cup. | Puts it under the cup
`),
  },
  ...['ball', 'cat', 'teddy_bear'].map(createFindingSkill),
  addResponseModeNote({
    id: 'concepts-name-first-positions',
    name: 'Tell where: in, on, under',
    level: 2,
    description:
      'Look for the position word, not just “box” or “there.” A short answer such as “in the box” is enough. Prompt by starting the answer, or by showing the position with your hands.',
    cards: createWhereCards(
      ['ball', 'dog', 'duck'],
      ['in', 'on', 'under', 'on_table'],
    ),
  }),
  addResponseModeNote({
    id: 'concepts-name-more-positions',
    name: 'Tell where: next to, behind, in front, between',
    level: 3,
    description:
      'Set up the same scene with a toy and a box, and look at it from the same side as your child. A short answer such as “behind the box” is enough. “Beside” and “in the middle” are also correct where they fit.',
    cards: createWhereCards(
      ['teddy_bear', 'cat', 'dog', 'duck'],
      ['next_to', 'behind', 'in_front', 'between'],
    ),
  }),
  {
    id: 'concepts-top-middle-bottom',
    name: 'Find top, middle and bottom',
    level: 2,
    description:
      'Teach top and bottom first, and add middle last. Pointing to the item or naming it both count. Practice with real shelves and drawers as you put things away.',
    cards: createOrderCards(SHELVES, getShelfPictureName, [
      'What is on the top shelf?',
      'What is on the middle shelf?',
      'What is on the bottom shelf?',
    ]),
  },
  {
    id: 'concepts-first-second-last',
    name: 'Find first, second and last',
    level: 3,
    description:
      'Explain that everyone is racing to the flag, so the one closest to it is first. Pointing or naming both count. Line up toys facing the other way for extra practice.',
    cards: createOrderCards(RACE_LINES, getRacePictureName, [
      'Which one is first in the race?',
      'Which one is second in the race?',
      'Which one is last in the race?',
    ]),
  },
  {
    id: 'concepts-left-right',
    name: 'Know left and right',
    level: 3,
    presentation: 'instruction',
    description:
      'Stand beside your child, facing the same way. Teach one side first, with a sticker or a bracelet on that hand, and remove it once the side is known.',
    cards: parseCards(`
  right-hand | Raise your right hand. | Raises right hand
  left-hand | Raise your left hand. | Raises left hand
  right-foot | Stomp your right foot. | Stomps right foot
  left-foot | Stomp your left foot. | Stomps left foot
  right-ear | Touch your right ear. | Touches right ear
  left-knee | Touch your left knee. | Touches left knee
  turn-right | Turn to your right. | Turns right
  step-left | Take a step to your left. | Steps left
`),
  },
];
