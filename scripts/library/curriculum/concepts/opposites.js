const {capitalize, kebabCase} = require('lodash');

const {
  THREE_SIZE_OBJECT_IDS,
  TWO_SIZE_OBJECT_IDS,
  getContrastPictureNames,
  getThreeSizePictureNames,
  getTwoSizePictureNames,
} = require('../../drawings/contrasts');
const {getObjectWord} = require('../../drawings/objects');
const {addResponseModeNote, parseTable} = require('../../skillTables');

const SCORING_NOTE =
  'Your child points within the picture, and you score the answer.';

const createPointingCard = (phrase, imageRefs) => ({
  key: kebabCase(phrase),
  sdText: `Point to the ${phrase}.`,
  targetResponse: capitalize(phrase),
  imageRefs,
});

const createSizeCards = (objectIds, sizes, getPictureNames) =>
  objectIds.flatMap(objectId =>
    sizes.map(size =>
      createPointingCard(
        `${size} ${getObjectWord(objectId)}`,
        getPictureNames(objectId),
      ),
    ),
  );

/** Parses rows of `contrast id | phrase | opposite phrase` into two cards each. */
const parsePointingCards = table =>
  parseTable(table).flatMap(([contrastId, ...phrases]) =>
    phrases.map(phrase =>
      createPointingCard(phrase, getContrastPictureNames(contrastId)),
    ),
  );

/** Parses rows of `contrast id | key | sdText | targetResponse`. */
const parseContrastCards = table =>
  parseTable(table).map(([contrastId, key, sdText, targetResponse]) => ({
    key,
    sdText,
    targetResponse,
    imageRefs: getContrastPictureNames(contrastId),
  }));

const pointingSkills = [
  {
    id: 'concepts-big-small',
    name: 'Find big and small',
    level: 1,
    description:
      'Spread your arms for “big” and pinch your fingers for “small” as a prompt, then fade the gestures. The two sizes swap sides from one trial to the next.',
    cards: createSizeCards(
      TWO_SIZE_OBJECT_IDS,
      ['big', 'small'],
      getTwoSizePictureNames,
    ),
  },
  {
    id: 'concepts-long-tall-short',
    name: 'Find long, tall and short',
    level: 2,
    description:
      'Run a finger along each item to feel the difference. Build real towers and roll dough snakes to compare, too.',
    cards: parsePointingCards(`
  pencil | long pencil | short pencil
  train | long train | short train
  caterpillar | long caterpillar | short caterpillar
  tower | tall tower | short tower
  ladder | tall ladder | short ladder
  candle | tall candle | short candle
`),
  },
  {
    id: 'concepts-full-open',
    name: 'Find full, empty, open and closed',
    level: 2,
    description:
      'Show each pair with real things first: fill and empty a cup, open and close a door. Teach one pair of words at a time.',
    cards: parsePointingCards(`
  glass | full glass | empty glass
  jar | full jar | empty jar
  door | open door | closed door
  book | open book | closed book
  umbrella | open umbrella | closed umbrella
`),
  },
  {
    id: 'concepts-everyday-opposites',
    name: 'Find everyday opposites',
    level: 2,
    description:
      'The two things differ in only one way, so talk about what changed. Use the same words when you wash dishes, do laundry or turn on a light.',
    cards: parsePointingCards(`
  clean_shirt | dirty shirt | clean shirt
  clean_plate | dirty plate | clean plate
  wet_shirt | wet shirt | dry shirt
  light | light that is on | light that is off
  arrow | arrow going up | arrow going down
  whole_plate | broken plate | whole plate
`),
  },
  {
    id: 'concepts-qualities',
    name: 'Find things by what they are like',
    level: 3,
    description:
      'These depend on knowing about the things, not just seeing them. Where it is safe, let your child feel, lift or taste real examples first.',
    cards: parseContrastCards(`
  fire_ice | hot | Which one is hot? | Hot: the fire
  fire_ice | cold | Which one is cold? | Cold: the ice
  sky | day | Which one shows daytime? | Day: the one with the sun
  sky | night | Which one shows nighttime? | Night: the one with the moon
  car_snail | fast | Which one is fast? | Fast: the race car
  car_snail | slow | Which one is slow? | Slow: the snail
  rock_pillow | hard | Which one is hard? | Hard: the rock
  rock_pillow | soft | Which one is soft? | Soft: the pillow
  elephant_feather | heavy | Which one is heavy? | Heavy: the elephant
  elephant_feather | light | Which one is light? | Light: the feather
  lollipop_lemon | sweet | Which one is sweet? | Sweet: the lollipop
  lollipop_lemon | sour | Which one is sour? | Sour: the lemon
  man_baby | old | Who is old? | Old: the man
  man_baby | young | Who is young? | Young: the baby
`),
  },
  {
    id: 'concepts-three-sizes',
    name: 'Find biggest, smallest and medium',
    level: 3,
    description:
      'Teach “biggest” and “smallest” first, then explain that the one left over is medium. The medium one is not always in the middle.',
    cards: createSizeCards(
      THREE_SIZE_OBJECT_IDS,
      ['biggest', 'smallest', 'medium-sized'],
      getThreeSizePictureNames,
    ),
  },
].map(skill => ({
  ...skill,
  description: `${skill.description} ${SCORING_NOTE}`,
}));

const namingSkills = [
  {
    id: 'concepts-name-opposites',
    name: 'Finish opposites with a picture',
    level: 2,
    description:
      'Point to each side of the picture as you talk about it, and pause for your child to finish. Any word with the same meaning is correct, such as “shut” for “closed.”',
    cards: parseContrastCards(`
  door | closed | One door is open. The other is... | Closed
  glass | empty | One glass is full. The other is... | Empty
  light | off | One light is on. The other is... | Off
  arrow | down | One arrow points up. The other points... | Down
  clean_shirt | dirty | One shirt is clean. The other is... | Dirty
  wet_shirt | dry | One shirt is wet. The other is... | Dry
  pencil | long | One pencil is short. The other is... | Long
  tower | short | One tower is tall. The other is... | Short
  fire_ice | cold | Fire is hot. Ice is... | Cold
  car_snail | slow | A race car is fast. A snail is... | Slow
  rock_pillow | hard | A pillow is soft. A rock is... | Hard
  elephant_feather | heavy | A feather is light. An elephant is... | Heavy
`),
  },
  {
    id: 'concepts-say-opposites',
    name: 'Say the opposite',
    level: 3,
    presentation: 'instruction',
    description:
      'Teach this after opposites with pictures. Act out both words as a prompt, and later ask each pair the other way around. Any word with the opposite meaning is correct.',
    cards: parseTable(`
  big | Small
  up | Down
  hot | Cold
  in | Out
  stop | Go
  happy | Sad
  day | Night
  wet | Dry
  loud | Quiet
  fast | Slow
  top | Bottom
  push | Pull
  first | Last
  near | Far
  asleep | Awake
`).map(([word, targetResponse]) => ({
      key: word,
      sdText: `What is the opposite of “${word}”?`,
      targetResponse,
    })),
  },
].map(addResponseModeNote);

module.exports = [...pointingSkills, ...namingSkills];
