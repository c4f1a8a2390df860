const {upperFirst} = require('lodash');

const {COLORS} = require('./palette');
const {
  defineOriginal,
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  rotateFigure,
} = require('./svg');

// Each figure uses tones of one color only, so that it has one color name.
const COLORED_FIGURES = {
  paint: ({main, dark}) => [
    drawPath(
      'M60 16c12-6 16 14 26 14s20-4 22 8-12 16-8 26 16 16 10 26-20 2-28 8-6 18-20 16-10-16-20-20-24 4-26-10 12-14 12-24-14-16-6-26 18 0 26-4 4-10 12-14Z',
      main,
      dark,
    ),
    drawCircle(104, 110, 5, main, dark),
    drawCircle(18, 20, 4, main, dark),
  ],
  balloon: ({main, dark, light}) => [
    drawLine('M64 96q-8 8 0 13t-2 13', dark, 1.6),
    drawPath('M64 88l6 10H58Z', main, dark),
    drawPath(
      'M64 8c22 0 36 16 36 36 0 24-20 46-36 46S28 68 28 44C28 24 42 8 64 8Z',
      main,
      dark,
    ),
    drawLine('M39 40q2-16 16-21', light, 4.5),
  ],
  shirt: ({main, dark}) => [
    drawPath(
      'M46 16q18 12 36 0l18 7 20 26-18 13-8-10v60H34V52l-8 10L8 49l20-26Z',
      main,
      dark,
    ),
    drawLine('M46 17q18 24 36 0M35 105h58', dark, 2),
  ],
  cup: ({main, dark, light}) => [
    drawLine('M88 44c32-6 32 46 0 42', dark, 12),
    drawLine('M88 44c32-6 32 46 0 42', main, 8.8),
    drawPath('M16 28h76v62c0 24-76 24-76 0Z', main, dark),
    drawEllipse(54, 28, 38, 10, main, dark),
    drawEllipse(54, 28, 33, 6.5, dark),
    drawLine('M27 48v38', light, 4.5),
  ],
  crayon: ({main, dark, light}) =>
    rotateFigure(42, [
      drawPath('M61 0h6l8 24H53Z', main, dark),
      drawRect(50, 24, 28, 100, 2, main, dark),
      drawRect(50, 36, 28, 5, 0, dark),
      drawRect(50, 108, 28, 5, 0, dark),
      drawEllipse(64, 74, 7, 22, light, dark),
    ]),
};

const drawings = Object.entries(COLORS).flatMap(([color, tones]) =>
  Object.entries(COLORED_FIGURES).map(([object, drawFigure]) =>
    defineOriginal(
      `color_${color}_${object}`,
      `${upperFirst(color)} ${object}`,
      () => drawFigure(tones),
    ),
  ),
);

module.exports = {COLORED_FIGURES, drawings};
