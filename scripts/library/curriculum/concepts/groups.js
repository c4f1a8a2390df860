const {capitalize, kebabCase} = require('lodash');

const {CATEGORIES, ODD_ONE_SETS, PAIRS} = require('../../drawings/groups');
const {
  ALTERNATING_PATTERNS,
  LONGER_PATTERNS,
} = require('../../drawings/patterns');
const {addResponseModeNote, parseCards} = require('../../skillTables');

// These categories overlap "animals" or "tools", so a choice row must not contain them.
const OVERLAPPING_CATEGORY_IDS = ['bugs', 'sea_animals', 'school_supplies'];

const createPatternCards = patterns =>
  patterns.map(({unit, nextItem, pictureName}) => ({
    key: unit.join('-'),
    sdText: 'What comes next?',
    targetResponse: capitalize(nextItem),
    imageRefs: [pictureName],
  }));

const createCategoryCard = ({id, name, pictureName}, sdText) => ({
  key: kebabCase(id),
  sdText,
  targetResponse: capitalize(name),
  imageRefs: [pictureName],
});

module.exports = [
  addResponseModeNote({
    id: 'concepts-same-different',
    name: 'Tell same from different',
    level: 2,
    description:
      'Name both things together first: “Apple, apple. Same!” Mix same and different pairs from the start, so that your child cannot just repeat your last word.',
    cards: PAIRS.map(({objectIds: [firstId, secondId], pictureName}) => ({
      key: `${firstId}-${secondId}`,
      sdText: 'Are these the same or different?',
      targetResponse:
        firstId === secondId
          ? `Same (${firstId} and ${secondId})`
          : `Different (${firstId} and ${secondId})`,
      imageRefs: [pictureName],
    })),
  }),
  {
    id: 'concepts-odd-one',
    name: 'Find the one that is different',
    level: 2,
    description:
      'Point to each item and name it, changing your voice for the odd one, then fade that help. Your child points within the picture, and you score the answer. The later cards look more alike.',
    cards: ODD_ONE_SETS.map(({memberId, outlierId, pictureName}) => ({
      key: `${memberId}-${outlierId}`,
      sdText: 'Point to the one that is different.',
      targetResponse: `The ${outlierId}`,
      imageRefs: [pictureName],
    })),
  },
  {
    id: 'concepts-find-categories',
    name: 'Find a group by its name',
    level: 2,
    presentation: 'choice',
    description:
      'Teach this once your child knows most of the single items. Name a few things in the picture, then the group: “A dog, a cow. They are animals.” Sorting real things into piles helps.',
    cards: CATEGORIES.filter(
      ({id}) => !OVERLAPPING_CATEGORY_IDS.includes(id),
    ).map(category =>
      createCategoryCard(category, `Touch the ${category.name}.`),
    ),
  },
  addResponseModeNote({
    id: 'concepts-name-categories',
    name: 'Name a group',
    level: 3,
    description:
      'Name the four things together, then ask for one word that covers them all. If your child gives a wider group, such as “food” for fruits, agree and ask what kind.',
    cards: CATEGORIES.map(category =>
      createCategoryCard(category, 'These are all...'),
    ),
  }),
  {
    id: 'concepts-does-not-belong',
    name: 'Find what does not belong',
    level: 3,
    description:
      'Go through the items as a prompt: “Is a dog an animal? Is a car an animal?” Pointing or naming both count. Once it is easy, ask your child why it does not belong.',
    cards: CATEGORIES.map(({id, name, outlierId, outlierPictureName}) => ({
      key: kebabCase(id),
      sdText: 'Which one does not belong?',
      targetResponse: `The ${outlierId} (the rest are ${name})`,
      imageRefs: [outlierPictureName],
    })),
  },
  {
    id: 'concepts-patterns',
    name: 'Continue a simple pattern',
    level: 2,
    description:
      'Touch and name each item in a steady rhythm, and pause at the question mark. Your child can name the answer or point to it in the tray below.',
    cards: createPatternCards(ALTERNATING_PATTERNS),
  },
  {
    id: 'concepts-longer-patterns',
    name: 'Continue a longer pattern',
    level: 3,
    description:
      'These patterns repeat in threes. Chant them with a short pause after each group. Your child can name the answer or point to it in the tray below.',
    cards: createPatternCards(LONGER_PATTERNS),
  },
  addResponseModeNote({
    id: 'concepts-alike',
    name: 'Tell how two things are alike',
    level: 3,
    presentation: 'instruction',
    description:
      'Prompt with “They are both...” or “They both have...” Any true likeness is correct. Once it is easy, also ask how the two are different.',
    cards: parseCards(`
  dog-cat | How are a dog and a cat alike? | Both are animals
  apple-banana | How are an apple and a banana alike? | Both are fruits
  milk-juice | How are milk and juice alike? | Both are drinks
  car-bus | How are a car and a bus alike? | Both have wheels
  bird-airplane | How are a bird and an airplane alike? | Both fly
  socks-shoes | How are socks and shoes alike? | Both go on your feet
  ice-snow | How are ice and snow alike? | Both are cold
  chair-couch | How are a chair and a couch alike? | You sit on both
  pencil-crayon | How are a pencil and a crayon alike? | You draw with both
  sun-lamp | How are the sun and a lamp alike? | Both give light
`),
  }),
];
