const {times} = require('lodash');

const {INK, TONES, WHITE} = require('./palette');
const {defineOriginal, drawPath, drawRect, getPolarPoint} = require('./svg');

const RADIUS = 54;

const FRACTIONS = [
  {shadedCount: 1, partCount: 2, name: 'One half'},
  {shadedCount: 1, partCount: 4, name: 'One fourth'},
  {shadedCount: 1, partCount: 3, name: 'One third'},
  {shadedCount: 3, partCount: 4, name: 'Three fourths'},
  {shadedCount: 2, partCount: 3, name: 'Two thirds'},
];

const PART_DRAWERS = {
  circle: (index, partCount, fill) => {
    const [start, end] = [index, index + 1].map(boundary =>
      getPolarPoint(RADIUS, (boundary * 360) / partCount),
    );
    return drawPath(
      `M64 64L${start}A${RADIUS} ${RADIUS} 0 0 1 ${end}Z`,
      fill,
      INK,
    );
  },
  bar: (index, partCount, fill) =>
    drawRect(
      10 + (index * 108) / partCount,
      38,
      108 / partCount,
      52,
      0,
      fill,
      INK,
    ),
};

const getPictureName = ({shadedCount, partCount}, form) =>
  `fraction_${form}_${shadedCount}_of_${partCount}`;
const getFractionPictureNames = fraction =>
  Object.keys(PART_DRAWERS).map(form => getPictureName(fraction, form));

const drawings = FRACTIONS.flatMap(fraction =>
  Object.entries(PART_DRAWERS).map(([form, drawPart]) =>
    defineOriginal(
      getPictureName(fraction, form),
      `${fraction.name} of a ${form}`,
      () =>
        times(fraction.partCount, index =>
          drawPart(
            index,
            fraction.partCount,
            index < fraction.shadedCount ? TONES.sky.main : WHITE,
          ),
        ),
    ),
  ),
);

module.exports = {FRACTIONS, drawings, getFractionPictureNames};
