const {sum, upperFirst} = require('lodash');

const {COLORED_FIGURES} = require('./colors');
const figures = require('./contrastFigures');
const {drawObject, getObjectWord} = require('./objects');
const {INK, TONES} = require('./palette');
const {
  arrangeRow,
  defineComposition,
  defineOriginal,
  drawIcon,
  positionFigure,
} = require('./svg');
const {drawThing} = require('./things');

const TWO_SIZE_OBJECT_IDS = [
  'ball',
  'dog',
  'apple',
  'car',
  'teddy_bear',
  'house',
  'fish',
  'cookie',
];
const THREE_SIZE_OBJECT_IDS = ['teddy_bear', 'tree', 'star', 'duck'];

const arrangeSideBySide = pair =>
  arrangeRow(pair, {y: 64, pitch: 62, size: 54});
const arrangeStacked = pair =>
  pair.map((figure, index) => positionFigure(figure, 64, 40 + index * 48, 118));

/** Draws `objectId` at each of `sizes`, evenly spaced on one baseline. */
const drawSizeRow = (objectId, sizes) => {
  const gap = (128 - sum(sizes)) / (sizes.length + 1);
  const baseline = 64 + Math.max(...sizes) / 2;
  return sizes.map((size, index) => {
    const left = sum(sizes.slice(0, index)) + gap * (index + 1);
    return positionFigure(
      drawObject(objectId),
      left + size / 2,
      baseline - size / 2,
      size,
    );
  });
};

// Each contrast maps two opposite words to their figures.
const CONTRASTS = [
  {
    id: 'pencil',
    arrange: arrangeStacked,
    states: {long: figures.drawPencil(120), short: figures.drawPencil(50)},
  },
  {
    id: 'train',
    hasIcons: true,
    arrange: arrangeStacked,
    states: {long: figures.drawTrain(4), short: figures.drawTrain(1)},
  },
  {
    id: 'caterpillar',
    arrange: arrangeStacked,
    states: {
      long: figures.drawCaterpillar(9),
      short: figures.drawCaterpillar(3),
    },
  },
  {
    id: 'tower',
    states: {tall: figures.drawTower(6), short: figures.drawTower(2)},
  },
  {
    id: 'ladder',
    states: {tall: figures.drawLadder(7), short: figures.drawLadder(2)},
  },
  {
    id: 'candle',
    states: {tall: figures.drawCandle(160), short: figures.drawCandle(40)},
  },
  {
    id: 'glass',
    states: {full: figures.drawGlass(true), empty: figures.drawGlass(false)},
  },
  {
    id: 'jar',
    states: {full: figures.drawJar(true), empty: figures.drawJar(false)},
  },
  {
    id: 'door',
    states: {open: figures.drawDoor(true), closed: figures.drawDoor(false)},
  },
  {
    id: 'book',
    hasIcons: true,
    states: {open: drawIcon('open-book'), closed: drawIcon('blue-book')},
  },
  {
    id: 'umbrella',
    hasIcons: true,
    states: {open: drawIcon('umbrella'), closed: drawIcon('closed-umbrella')},
  },
  {
    id: 'clean_shirt',
    states: {
      clean: COLORED_FIGURES.shirt(TONES.sky),
      dirty: [COLORED_FIGURES.shirt(TONES.sky), figures.drawStains()],
    },
  },
  {
    id: 'clean_plate',
    states: {
      clean: figures.drawPlate(),
      dirty: [figures.drawPlate(), figures.drawStains()],
    },
  },
  {
    id: 'wet_shirt',
    states: {
      wet: figures.drawWetShirt(),
      dry: COLORED_FIGURES.shirt(TONES.yellow),
    },
  },
  {
    id: 'whole_plate',
    states: {
      whole: positionFigure(figures.drawPlate(), 64, 64, 116),
      broken: figures.drawBrokenPlate(),
    },
  },
  {
    id: 'light',
    states: {on: figures.drawBulb(true), off: figures.drawBulb(false)},
  },
  {
    id: 'arrow',
    states: {up: figures.drawArrow(0), down: figures.drawArrow(180)},
  },
  {
    id: 'fire_ice',
    hasIcons: true,
    states: {hot: drawIcon('fire'), cold: drawIcon('ice')},
  },
  {
    id: 'elephant_feather',
    hasIcons: true,
    states: {heavy: drawIcon('elephant'), light: drawIcon('feather')},
  },
  {
    id: 'car_snail',
    hasIcons: true,
    states: {fast: drawIcon('racing-car'), slow: drawIcon('snail')},
  },
  {
    id: 'rock_pillow',
    hasIcons: true,
    states: {hard: drawIcon('rock'), soft: drawThing('pillow')},
  },
  {
    id: 'lollipop_lemon',
    hasIcons: true,
    states: {sweet: drawIcon('lollipop'), sour: drawIcon('lemon')},
  },
  {
    id: 'man_baby',
    hasIcons: true,
    states: {
      old: drawIcon('old-man-medium-dark-skin-tone'),
      young: drawIcon('baby-medium-dark-skin-tone'),
    },
  },
  {
    id: 'sky',
    hasIcons: true,
    states: {
      day: figures.drawLandscape(TONES.sky.light, TONES.green.light, 'sun'),
      night: figures.drawLandscape(INK, TONES.green.dark, 'crescent-moon'),
    },
  },
];

// Every comparison has two pictures with the items in different orders, so position never predicts the answer.
const getOrderedNames = stem => [`${stem}_1`, `${stem}_2`];
const getContrastPictureNames = contrastId =>
  getOrderedNames(`opposite_${contrastId}`);
const getTwoSizePictureNames = objectId =>
  getOrderedNames(`size_two_${objectId}`);
const getThreeSizePictureNames = objectId =>
  getOrderedNames(`size_three_${objectId}`);

const createContrastDrawings = ({
  id,
  hasIcons,
  states,
  arrange = arrangeSideBySide,
}) =>
  getContrastPictureNames(id).map((name, index) => {
    const words =
      index === 0 ? Object.keys(states) : Object.keys(states).reverse();
    const define = hasIcons ? defineComposition : defineOriginal;
    return define(name, upperFirst(words.join(' and ')), () =>
      arrange(words.map(word => states[word])),
    );
  });

const drawings = [
  ...TWO_SIZE_OBJECT_IDS.flatMap(objectId =>
    getTwoSizePictureNames(objectId).map((name, index) =>
      defineComposition(
        name,
        `Big and small ${getObjectWord(objectId, 2)}`,
        () => drawSizeRow(objectId, index === 0 ? [74, 30] : [30, 74]),
      ),
    ),
  ),
  ...THREE_SIZE_OBJECT_IDS.flatMap(objectId =>
    getThreeSizePictureNames(objectId).map((name, index) =>
      defineComposition(
        name,
        `${upperFirst(getObjectWord(objectId, 2))} in three sizes`,
        () => drawSizeRow(objectId, index === 0 ? [20, 36, 56] : [36, 56, 20]),
      ),
    ),
  ),
  ...CONTRASTS.flatMap(createContrastDrawings),
];

module.exports = {
  THREE_SIZE_OBJECT_IDS,
  TWO_SIZE_OBJECT_IDS,
  drawings,
  getContrastPictureNames,
  getThreeSizePictureNames,
  getTwoSizePictureNames,
};
