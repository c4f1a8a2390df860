const path = require('node:path');

const opentype = require('opentype.js');

const {INK} = require('./palette');
const {drawPath} = require('./svg');

const DIGIT_HEIGHT_RATIO = 0.72;

const font = opentype.loadSync(
  path.join(__dirname, '../../../src/assets/fonts/Poppins-SemiBold.ttf'),
);

/** Returns `text` centered on (`x`, `y`) as outlines, so rendering needs no system font. */
const drawText = (text, x, y, fontSize, color = INK) => {
  const left = x - font.getAdvanceWidth(text, fontSize) / 2;
  const baseline = y + (fontSize * DIGIT_HEIGHT_RATIO) / 2;
  return drawPath(
    font.getPath(text, left, baseline, fontSize).toPathData(2),
    color,
  );
};

module.exports = {drawText};
