const {times, uniq} = require('lodash');

const {parseTable, splitWords} = require('../skillTables');
const {drawObject} = require('./objects');
const {COLORS, TONES} = require('./palette');
const {drawShape} = require('./shapes');
const {
  arrangeRow,
  defineComposition,
  defineOriginal,
  drawRect,
} = require('./svg');
const {drawText} = require('./text');

const ITEM_TYPES = {
  color: {
    define: defineOriginal,
    drawItem: color => drawShape('circle', color),
  },
  shape: {define: defineOriginal, drawItem: shape => drawShape(shape, 'blue')},
  object: {define: defineComposition, drawItem: drawObject},
};

/** Parses rows of `item type | repeating unit | number of items shown`. */
const parsePatterns = table =>
  parseTable(table).map(([itemType, unitText, length]) => {
    const unit = splitWords(unitText);
    const sequence = times(
      Number(length) + 1,
      index => unit[index % unit.length],
    );
    return {
      itemType,
      unit,
      items: sequence.slice(0, -1),
      nextItem: sequence.at(-1),
      pictureName: `pattern_${unit.join('_')}`,
    };
  });

const ALTERNATING_PATTERNS = parsePatterns(`
  color | red blue | 4
  color | green yellow | 5
  color | purple orange | 5
  object | apple banana | 4
  object | dog cat | 5
  object | ball car | 5
  object | flower bee | 4
  shape | square circle | 4
  shape | triangle star | 5
  shape | heart square | 4
`);

const LONGER_PATTERNS = parsePatterns(`
  color | red red blue | 6
  color | yellow green green | 6
  object | fish fish crab | 5
  object | cookie apple apple | 5
  shape | circle circle triangle | 6
  shape | star square square | 5
  color | blue red yellow | 6
  color | green orange purple | 5
  object | duck pig cow | 5
  shape | triangle circle square | 6
`);

const drawBlank = () => [
  drawRect(6, 6, 116, 116, 20, COLORS.yellow.light),
  drawText('?', 64, 64, 100),
];

/** Draws the pattern above a tray of options, so that a child can answer by pointing. */
const drawPattern = ({itemType, unit, items}) => {
  const {drawItem} = ITEM_TYPES[itemType];
  const pitch = 122 / (items.length + 1);
  const options = uniq(unit).sort();
  const trayWidth = options.length * 32 + 6;
  return [
    arrangeRow([...items.map(drawItem), drawBlank()], {
      y: 42,
      pitch,
      size: pitch - 1.5,
    }),
    drawRect(
      64 - trayWidth / 2,
      72,
      trayWidth,
      34,
      8,
      TONES.enamel.main,
      TONES.steel.main,
    ),
    arrangeRow(options.map(drawItem), {y: 89, pitch: 32, size: 24}),
  ];
};

const drawings = [...ALTERNATING_PATTERNS, ...LONGER_PATTERNS].map(pattern =>
  ITEM_TYPES[pattern.itemType].define(
    pattern.pictureName,
    `Pattern: ${pattern.unit.join(', ')}`,
    () => drawPattern(pattern),
  ),
);

module.exports = {ALTERNATING_PATTERNS, LONGER_PATTERNS, drawings};
