const {capitalize} = require('lodash');

const {COLORED_FIGURES} = require('../../drawings/colors');
const {
  SHAPE_COLORS,
  getShapePictureNames,
  getSolidPictureNames,
} = require('../../drawings/shapes');
const {
  addResponseModeNote,
  parseCards,
  splitWords,
} = require('../../skillTables');

const FIRST_COLORS = splitWords('red blue yellow green orange purple');
const MORE_COLORS = splitWords('pink brown black white gray');
// A square is also a rectangle, so the two must stay in separate choice skills.
const FIRST_SHAPES = splitWords('circle square triangle star heart');
const MORE_SHAPES = splitWords(
  'rectangle oval diamond crescent pentagon hexagon octagon',
);
const SOLIDS = splitWords('sphere cube cone cylinder pyramid');

const getColorPictureNames = color =>
  Object.keys(COLORED_FIGURES).map(object => `color_${color}_${object}`);

const createCards = (words, getPictureNames, createInstruction) =>
  words.map(word => ({
    key: word,
    sdText: createInstruction(word),
    targetResponse: capitalize(word),
    imageRefs: getPictureNames(word),
  }));

const createColorFindingCards = colors =>
  createCards(colors, getColorPictureNames, color => `Touch the ${color} one.`);
const createColorNamingCards = colors =>
  createCards(colors, getColorPictureNames, () => 'What color is this?');
const createShapeFindingCards = (shapes, getPictureNames) =>
  createCards(shapes, getPictureNames, shape => `Touch the ${shape}.`);
const createShapeNamingCards = (shapes, getPictureNames) =>
  createCards(shapes, getPictureNames, () => 'What shape is this?');

const createTwoFeatureCards = (
  colors,
  nouns,
  getPictureName,
  createInstruction,
) =>
  colors.flatMap(color =>
    nouns.map(noun => ({
      key: `${color}-${noun}`,
      sdText: createInstruction(`${color} ${noun}`),
      targetResponse: capitalize(`${color} ${noun}`),
      imageRefs: [getPictureName(color, noun)],
    })),
  );

const getColoredObjectName = (color, object) => `color_${color}_${object}`;
const getColoredShapeName = (color, shape) => `shape_${shape}_${color}`;

const findingSkills = [
  {
    id: 'concepts-find-colors',
    name: 'Find first colors',
    level: 1,
    description:
      'Start with two very different colors, such as red and blue. The objects change so that your child learns the color itself. If red and green stay hard, ask about a color vision check.',
    cards: createColorFindingCards(FIRST_COLORS),
  },
  {
    id: 'concepts-find-more-colors',
    name: 'Find more colors',
    level: 2,
    description:
      'Add these once the first colors are easy. Point to the right picture as a prompt, then wait longer before you point. Sorting laundry or toys by color is good practice.',
    cards: createColorFindingCards(MORE_COLORS),
  },
  {
    id: 'concepts-find-shapes',
    name: 'Find first shapes',
    level: 1,
    description:
      'Begin with the circle and one shape with corners. Tracing the edge with a finger helps your child notice the form. The colors change so that only the shape gives the answer.',
    cards: createShapeFindingCards(FIRST_SHAPES, getShapePictureNames),
  },
  {
    id: 'concepts-find-more-shapes',
    name: 'Find more shapes',
    level: 2,
    description:
      'Add one new shape at a time. Count the sides together for the last three: a pentagon has five, a hexagon six and an octagon eight.',
    cards: createShapeFindingCards(MORE_SHAPES, getShapePictureNames),
  },
  {
    id: 'concepts-find-solids',
    name: 'Find solid shapes',
    level: 3,
    description:
      'Handle real examples first, such as a ball, a block, a party hat and a can. See which ones roll and which ones stack, then find them in the pictures.',
    cards: createShapeFindingCards(SOLIDS, getSolidPictureNames),
  },
  {
    id: 'concepts-find-color-and-object',
    name: 'Find by color and object',
    level: 2,
    description:
      'Your child has to listen to both words, because other pictures can share the color or the object. If they go by only one word, stress the other and repeat it.',
    cards: createTwoFeatureCards(
      SHAPE_COLORS,
      ['balloon', 'shirt', 'cup'],
      getColoredObjectName,
      phrase => `Touch the ${phrase}.`,
    ),
  },
  {
    id: 'concepts-find-color-and-shape',
    name: 'Find by color and shape',
    level: 3,
    description:
      'Teach this once colors and shapes are each easy alone. Having your child repeat or sign both words before touching helps them hold both in mind.',
    cards: createTwoFeatureCards(
      SHAPE_COLORS,
      ['circle', 'square', 'triangle'],
      getColoredShapeName,
      phrase => `Touch the ${phrase}.`,
    ),
  },
].map(skill => ({...skill, presentation: 'choice'}));

const namingSkills = [
  {
    id: 'concepts-name-colors',
    name: 'Name first colors',
    level: 1,
    description:
      'Teach two or three colors at a time. If your child names the object instead, ask again and give the color right away, then fade your help.',
    cards: createColorNamingCards(FIRST_COLORS),
  },
  {
    id: 'concepts-name-more-colors',
    name: 'Name more colors',
    level: 2,
    description:
      'Mix each new color with ones that your child already names. Prompt with the first sound of the word, and ask about real things during the day.',
    cards: createColorNamingCards(MORE_COLORS),
  },
  {
    id: 'concepts-name-shapes',
    name: 'Name first shapes',
    level: 1,
    description:
      'Start with shapes that your child can already find. If they name the color instead, trace the outline, ask again and give the answer right away.',
    cards: createShapeNamingCards(FIRST_SHAPES, getShapePictureNames),
  },
  {
    id: 'concepts-name-more-shapes',
    name: 'Name more shapes',
    level: 2,
    description:
      'Link each shape to something familiar: a door, an egg, a kite, a stop sign. “Rhombus” is also correct for the diamond.',
    cards: createShapeNamingCards(MORE_SHAPES, getShapePictureNames),
  },
  {
    id: 'concepts-name-solids',
    name: 'Name solid shapes',
    level: 3,
    description:
      'Hold a real example beside the picture. If your child says “circle” or “square,” show that this shape is not flat and give its name.',
    cards: createShapeNamingCards(SOLIDS, getSolidPictureNames),
  },
  {
    id: 'concepts-name-color-and-object',
    name: 'Describe with a color and a name',
    level: 3,
    description:
      'Look for both words together, as in “pink shirt.” Hold up two fingers and touch one for each word as a prompt.',
    cards: createTwoFeatureCards(
      ['orange', 'purple', 'pink', 'black'],
      ['balloon', 'shirt', 'crayon'],
      getColoredObjectName,
      () => 'Tell me its color and what it is.',
    ),
  },
  {
    id: 'concepts-color-or-shape',
    name: 'Tell the color or the shape',
    level: 3,
    description:
      'The same picture comes with two different instructions, so your child has to listen. Stress “color” or “shape” at first, then ask in a normal voice.',
    cards: [
      ['red', 'circle'],
      ['blue', 'square'],
      ['green', 'triangle'],
      ['yellow', 'heart'],
    ].flatMap(([color, shape]) =>
      Object.entries({color, shape}).map(([feature, answer]) => ({
        key: `${color}-${shape}-${feature}`,
        sdText: `Tell me the ${feature}.`,
        targetResponse: capitalize(answer),
        imageRefs: [getColoredShapeName(color, shape)],
      })),
    ),
  },
  {
    id: 'concepts-shape-sides',
    name: 'Count sides and corners',
    level: 3,
    description:
      'Keep one finger on the starting point while your child counts around the shape, so that nothing is counted twice.',
    cards: parseCards(`
  triangle-sides | How many sides does this triangle have? | 3 sides | shape_triangle_green
  square-sides | How many sides does this square have? | 4 sides | shape_square_red
  triangle-corners | How many corners does this triangle have? | 3 corners | shape_triangle_blue
  rectangle-corners | How many corners does this rectangle have? | 4 corners | shape_rectangle_yellow
  circle-corners | How many corners does this circle have? | No corners | shape_circle_blue
  star-points | How many points does this star have? | 5 points | shape_star_yellow
  pentagon-sides | How many sides does this pentagon have? | 5 sides | shape_pentagon_blue
  hexagon-sides | How many sides does this hexagon have? | 6 sides | shape_hexagon_green
  octagon-sides | How many sides does this octagon have? | 8 sides | shape_octagon_red
`),
  },
].map(addResponseModeNote);

module.exports = [...findingSkills, ...namingSkills];
