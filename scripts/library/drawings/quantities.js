const {chunk, range, times} = require('lodash');

const {drawObject, formatQuantity, getObjectWord} = require('./objects');
const {COLORS, INK, SLATE, TONES, WHITE} = require('./palette');
const {
  arrangeRow,
  defineComposition,
  defineOriginal,
  drawCircle,
  drawLine,
  drawRect,
} = require('./svg');
const {drawText} = require('./text');

const COUNTING_OBJECT_IDS = ['apple', 'star', 'duck', 'car'];
const TEEN_OBJECT_IDS = ['ladybug', 'cookie'];

// Rows of [objectId, left count, right count].
const COMPARISONS = [
  ['cookie', 1, 5],
  ['apple', 6, 2],
  ['ball', 4, 1],
  ['fish', 2, 7],
  ['star', 8, 3],
  ['strawberry', 3, 6],
  ['chick', 2, 4],
  ['balloon', 5, 3],
  ['flower', 4, 5],
  ['car', 4, 3],
];
const ADDITIONS = [
  ['apple', 1, 1],
  ['duck', 2, 1],
  ['star', 2, 2],
  ['ball', 1, 3],
  ['fish', 3, 2],
  ['cookie', 4, 1],
  ['flower', 3, 3],
  ['car', 2, 4],
  ['chick', 4, 3],
  ['strawberry', 4, 4],
  ['ladybug', 5, 4],
  ['balloon', 5, 5],
];
// Rows of [objectId, starting count, count removed].
const SUBTRACTIONS = [
  ['cookie', 2, 1],
  ['star', 3, 1],
  ['fish', 4, 1],
  ['duck', 4, 2],
  ['chick', 5, 1],
  ['banana', 5, 3],
  ['flower', 6, 3],
  ['butterfly', 7, 2],
  ['cupcake', 8, 2],
  ['orange', 9, 5],
];

const DIE_PIP_INDEXES = [
  [4],
  [2, 6],
  [2, 4, 6],
  [0, 2, 6, 8],
  [0, 2, 4, 6, 8],
  [0, 2, 3, 5, 6, 8],
];

/** Centers `figures` on (`x`, 64) in rows of `columnCount`, `pitch` units apart. */
const arrangeGrid = (figures, {x = 64, columnCount, pitch}) => {
  const rows = chunk(figures, columnCount);
  return rows.map((row, index) =>
    arrangeRow(row, {
      x,
      y: 64 + (index - (rows.length - 1) / 2) * pitch,
      pitch,
      size: pitch * 0.86,
    }),
  );
};

const repeatObject = (objectId, count) =>
  times(count, () => drawObject(objectId));

const arrangeForCounting = figures => {
  if (figures.length > 10) {
    return arrangeGrid(figures, {columnCount: 5, pitch: 24});
  }
  if (figures.length === 10) {
    return arrangeGrid(figures, {columnCount: 4, pitch: 30});
  }
  return arrangeGrid(figures, {
    columnCount: figures.length === 4 ? 2 : 3,
    pitch: 39,
  });
};

const drawTray = (objectId, count, x, width) => [
  drawRect(
    x - width / 2,
    12,
    width,
    104,
    8,
    TONES.enamel.main,
    TONES.steel.main,
  ),
  arrangeGrid(repeatObject(objectId, count), {
    x,
    columnCount: 2,
    pitch: width / 2 - 3,
  }),
];

const drawAddition = ([objectId, left, right]) => [
  [
    [left, 29],
    [right, 99],
  ].map(([count, x]) => [
    drawRect(x - 25, 24, 50, 80, 8, TONES.enamel.main, TONES.steel.main),
    arrangeGrid(repeatObject(objectId, count), {x, columnCount: 2, pitch: 23}),
  ]),
  drawText('+', 64, 64, 22),
];

const drawSubtraction = ([objectId, total, removedCount]) =>
  arrangeForCounting(
    repeatObject(objectId, total).map((figure, index) =>
      index < total - removedCount
        ? figure
        : [
            `<g opacity="0.45">${figure}</g>`,
            drawLine('M12 12l104 104M116 12 12 116', INK, 9),
          ],
    ),
  );

const drawTenFrame = (count, y) => [
  drawRect(6.5, y, 115, 46, 2, WHITE, SLATE),
  drawLine(
    `M6.5 ${y + 23}h115${range(1, 5)
      .map(index => `M${6.5 + index * 23} ${y}v46`)
      .join('')}`,
    SLATE,
    1.2,
  ),
  times(count, index =>
    drawCircle(
      18 + (index % 5) * 23,
      y + 11.5 + Math.floor(index / 5) * 23,
      8,
      COLORS.red.main,
    ),
  ),
];

const drawDie = count => [
  drawRect(14, 14, 100, 100, 18, WHITE, SLATE),
  DIE_PIP_INDEXES[count - 1].map(index =>
    drawCircle(38 + (index % 3) * 26, 38 + Math.floor(index / 3) * 26, 9, INK),
  ),
];

const getCountPictureName = (objectId, count) => `count_${objectId}_${count}`;
const getComparisonPictureName = row => `compare_${row.join('_')}`;
const getAdditionPictureName = ([objectId, left, right]) =>
  `sum_${objectId}_${left}_plus_${right}`;
const getSubtractionPictureName = ([objectId, left, right]) =>
  `sum_${objectId}_${left}_minus_${right}`;

const createCountDrawings = (objectIds, counts) =>
  objectIds.flatMap(objectId =>
    counts.map(count =>
      defineComposition(
        getCountPictureName(objectId, count),
        formatQuantity(count, objectId),
        () => arrangeForCounting(repeatObject(objectId, count)),
      ),
    ),
  );

const drawings = [
  ...createCountDrawings(COUNTING_OBJECT_IDS, range(1, 11)),
  ...createCountDrawings(TEEN_OBJECT_IDS, range(11, 21)),
  ...range(1, 7).map(count =>
    defineOriginal(`count_die_${count}`, `Die showing ${count}`, () =>
      drawDie(count),
    ),
  ),
  ...range(1, 21).map(count =>
    defineOriginal(`frame_${count}`, `Ten frame showing ${count}`, () =>
      count > 10
        ? [drawTenFrame(10, 13), drawTenFrame(count - 10, 69)]
        : drawTenFrame(count, 41),
    ),
  ),
  ...COMPARISONS.map(([objectId, left, right]) =>
    defineComposition(
      getComparisonPictureName([objectId, left, right]),
      `More and fewer ${getObjectWord(objectId, 2)}: ${left} and ${right}`,
      () => [
        drawTray(objectId, left, 32, 54),
        drawTray(objectId, right, 96, 54),
      ],
    ),
  ),
  ...ADDITIONS.map(row =>
    defineComposition(
      getAdditionPictureName(row),
      `${formatQuantity(row[1], row[0])} plus ${row[2]}`,
      () => drawAddition(row),
    ),
  ),
  ...SUBTRACTIONS.map(row =>
    defineComposition(
      getSubtractionPictureName(row),
      `${formatQuantity(row[1], row[0])} minus ${row[2]}`,
      () => drawSubtraction(row),
    ),
  ),
];

module.exports = {
  ADDITIONS,
  COMPARISONS,
  COUNTING_OBJECT_IDS,
  SUBTRACTIONS,
  TEEN_OBJECT_IDS,
  drawings,
  getAdditionPictureName,
  getComparisonPictureName,
  getCountPictureName,
  getSubtractionPictureName,
};
