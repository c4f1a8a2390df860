const {upperFirst} = require('lodash');

const {drawObject, getObjectWord} = require('./objects');
const {TONES} = require('./palette');
const {
  arrangeRow,
  defineComposition,
  drawEllipse,
  drawIcon,
  drawLine,
  drawPath,
  drawRect,
  positionFigure,
} = require('./svg');

const {oak, sky, teal} = TONES;

const POSITION_OBJECT_IDS = ['ball', 'cat', 'teddy_bear', 'dog', 'duck'];
const SHADOW = '#00000018';

const drawClosedBox = () => [
  drawPath('M4 40h96v80H4Z', sky.main),
  drawPath('M4 40l24-22h96l-24 22Z', sky.light),
  drawPath('M100 40l24-22v80l-24 22Z', sky.dark),
  drawPath('M45 40l24-22h14L59 40v22H45Z', '#FFFFFF88'),
];

const drawTable = () => [
  drawEllipse(64, 114, 52, 5, SHADOW),
  drawRect(18, 62, 8, 53, 2, oak.dark),
  drawRect(102, 62, 8, 53, 2, oak.dark),
  drawRect(10, 56, 108, 9, 3, oak.main),
];

const drawBoxAt = (x, y, size) => positionFigure(drawClosedBox(), x, y, size);

const POSITIONS = {
  in: {
    phrase: 'in the box',
    draw: subject => [
      drawPath('M24 72l18-18h64L88 72Z', '#17598C'),
      drawPath(
        'M42 54l5-16h64l-5 16ZM24 72 8 62l18-18 16 10Z',
        sky.light,
        sky.main,
      ),
      positionFigure(subject, 64, 58, 46),
      drawPath('M24 72h64v42H24Z', sky.main),
      drawPath('M88 72l18-18v42l-18 18Z', sky.dark),
      drawPath(
        'M24 72l-7 14h64l7-14ZM88 72l18-18 15 9-18 18Z',
        sky.light,
        sky.main,
      ),
    ],
  },
  on: {
    phrase: 'on the box',
    draw: subject => [
      drawBoxAt(64, 84, 74),
      positionFigure(subject, 64, 42, 48),
    ],
  },
  under: {
    phrase: 'under the table',
    draw: subject =>
      positionFigure(
        [drawTable(), positionFigure(subject, 64, 93, 44)],
        64,
        42,
        136,
      ),
  },
  next_to: {
    phrase: 'next to the box',
    draw: subject => [
      drawBoxAt(38, 62, 64),
      positionFigure(subject, 99, 68, 46),
    ],
  },
  behind: {
    phrase: 'behind the box',
    draw: subject => [
      drawEllipse(33, 87, 22, 4, SHADOW),
      positionFigure(subject, 31, 63, 50),
      drawBoxAt(78, 66, 84),
    ],
  },
  in_front: {
    phrase: 'in front of the box',
    draw: subject => [
      drawBoxAt(68, 52, 84),
      drawEllipse(58, 113, 22, 4, SHADOW),
      positionFigure(subject, 58, 88, 52),
    ],
  },
  between: {
    phrase: 'between the boxes',
    draw: subject => [
      drawBoxAt(23, 64, 40),
      drawBoxAt(105, 64, 40),
      positionFigure(subject, 64, 64, 38),
    ],
  },
  on_table: {
    phrase: 'on the table',
    draw: subject => [drawTable(), positionFigure(subject, 64, 35, 44)],
  },
};

// Each line is in order from the finish flag, which the icons face.
const RACE_LINES = [
  ['turtle', 'cat', 'duck'],
  ['pig', 'rabbit', 'horse'],
  ['bus', 'car', 'bike'],
];

// Each shelf lists its objects from top to bottom.
const SHELVES = [
  ['ball', 'teddy_bear', 'car'],
  ['drum', 'book', 'shoe'],
  ['apple', 'cupcake', 'banana'],
];

const drawRaceLine = objectIds => [
  drawLine('M6 81h116', teal.light, 3),
  drawLine('M8 81V44', TONES.steel.dark, 1.6),
  positionFigure(drawIcon('chequered-flag'), 15, 44, 18),
  arrangeRow(objectIds.map(drawObject), {x: 72, y: 65, pitch: 34, size: 31}),
];

const drawShelf = objectIds => [
  drawRect(28, 5, 72, 118, 3, oak.dark),
  objectIds.map((objectId, index) => [
    drawRect(33, 10 + index * 37.5, 62, 33, 1, '#FFF3DF'),
    positionFigure(drawObject(objectId), 64, 28.5 + index * 37.5, 30),
  ]),
];

const getPositionPictureName = (objectId, positionId) =>
  `position_${objectId}_${positionId}`;
const getRacePictureName = objectIds => `order_race_${objectIds[0]}`;
const getShelfPictureName = objectIds => `order_shelf_${objectIds[0]}`;

const listObjects = objectIds =>
  objectIds.map(objectId => getObjectWord(objectId)).join(', ');

const drawings = [
  ...POSITION_OBJECT_IDS.flatMap(objectId =>
    Object.entries(POSITIONS).map(([positionId, {phrase, draw}]) =>
      defineComposition(
        getPositionPictureName(objectId, positionId),
        `${upperFirst(getObjectWord(objectId))} ${phrase}`,
        () => draw(drawObject(objectId)),
      ),
    ),
  ),
  ...RACE_LINES.map(objectIds =>
    defineComposition(
      getRacePictureName(objectIds),
      `Race: ${listObjects(objectIds)}`,
      () => drawRaceLine(objectIds),
    ),
  ),
  ...SHELVES.map(objectIds =>
    defineComposition(
      getShelfPictureName(objectIds),
      `Shelves: ${listObjects(objectIds)}`,
      () => drawShelf(objectIds),
    ),
  ),
];

module.exports = {
  POSITIONS,
  POSITION_OBJECT_IDS,
  RACE_LINES,
  SHELVES,
  drawings,
  getPositionPictureName,
  getRacePictureName,
  getShelfPictureName,
};
