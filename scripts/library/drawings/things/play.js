const {INK, SLATE, TONES, WHITE} = require('../palette');
const {
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  positionFigure,
  rotateFigure,
} = require('../svg');
const {drawText} = require('../text');

const {
  blue,
  coral,
  enamel,
  green,
  lilac,
  oak,
  orange,
  purple,
  red,
  sky,
  steel,
  teal,
  walnut,
  yellow,
} = TONES;

const RAINBOW_TONES = [red, orange, yellow, green, blue, purple];
const SAND = '#F3D9A0';

const drawLetterBlock = (letter, x, y, {main, dark}) => [
  drawRect(x, y, 48, 48, 5, main, dark),
  drawRect(x + 7, y + 7, 34, 34, 3, WHITE),
  drawText(letter, x + 24, y + 24, 30, dark),
];

const drawWheel = (x, y, radius) => [
  drawCircle(x, y, radius, INK),
  drawCircle(x, y, radius / 2, steel.light),
];

module.exports = {
  blocks: {
    variants: [red, purple],
    draw: tones => [
      drawLetterBlock('A', 40, 15, tones),
      drawLetterBlock('B', 13, 65, blue),
      drawLetterBlock('C', 67, 65, green),
    ],
  },
  swing: {
    variants: [red, teal],
    draw: ({main, dark}) => [
      drawLine('M24 18l10 90M104 18l-10 90', dark, 4),
      drawLine('M50 18v70M78 18v70', steel.dark, 2.4),
      drawLine('M24 17 10 116M104 17l14 99M20 17h88', main, 6),
      drawRect(44, 86, 40, 7, 3.5, blue.main),
    ],
  },
  seesaw: {
    variants: [red, green],
    draw: ({main, dark}) => [
      drawPath('M64 64l20 36H44Z', blue.main, blue.dark),
      rotateFigure(-15, [
        drawLine('M30 62V46h-6M98 62V46h6', SLATE, 3.5),
        drawRect(6, 60, 116, 8, 4, main),
        drawRect(7, 55, 18, 6, 3, yellow.dark),
        drawRect(103, 55, 18, 6, 3, yellow.dark),
      ]),
      drawCircle(64, 66, 5, yellow.main, dark),
    ],
  },
  sandbox: {
    variants: [oak, teal],
    draw: ({main, dark, light}) => [
      drawPath('M26 52h76l19 36H7Z', light, dark),
      drawPath('M30 57h68l13 26H17Z', SAND, dark),
      drawPath('M36 74q14-34 30-14l10 14Z', '#E6C27A'),
      drawRect(7, 88, 114, 16, 2, main, dark),
      drawLine('M76 52q9-18 18 0', SLATE, 1.6),
      drawPath('M74 52h22l-3 22H77Z', red.main),
      drawRect(73, 50, 24, 4, 2, red.dark),
      drawLine('M44 50 36 28M31 29l10-4', blue.main, 3.5),
      drawPath('M37 49l13-5 4 13-13 5Z', blue.main),
    ],
  },
  wagon: {
    variants: [red, blue],
    draw: ({main, dark, light}) => [
      drawLine('M38 82H28L15 34', SLATE, 4),
      drawEllipse(14, 28, 6, 6, 'none', SLATE),
      drawLine('M9 33l11-3', SLATE, 4),
      drawPath('M30 52h88l-5 28H35Z', main),
      drawRect(27, 47, 94, 8, 4, dark),
      drawLine('M46 66h56', light, 3),
      drawWheel(50, 89, 14),
      drawWheel(99, 89, 14),
    ],
  },
  trampoline: {
    variants: [blue, green],
    draw: ({main, dark}) => [
      drawLine(
        'M14 62v26q0 5 5 6l16 4q5 1 5-4V74M114 62v26q0 5-5 6l-16 4q-5 1-5-4V74',
        steel.dark,
        4,
      ),
      drawEllipse(64, 59, 57, 22, dark),
      drawEllipse(64, 54, 57, 22, main),
      drawEllipse(64, 54, 47, 16, steel.light),
      drawLine(
        'M18 54h92M64 39v30M30 44l68 20M98 44 30 64M46 40l36 28M82 40 46 68',
        SLATE,
        1.4,
      ),
      drawEllipse(64, 54, 41, 13, INK),
    ],
  },
  jump_rope: {
    variants: [coral, teal],
    draw: ({main}) => [
      drawLine('M28 82C8 20 60 2 76 24s-28 40-26 12S124 4 100 82', main, 4),
      drawLine('M28 84l6 27M100 84l-6 27', oak.main, 11),
      drawLine('M23 85l10-2M95 83l10 2', oak.dark, 5),
    ],
  },
  xylophone: {
    variants: [oak, walnut],
    draw: ({main, dark}) => [
      drawLine('M10 30l108 12M10 80l108-12', main, 7),
      RAINBOW_TONES.map((tones, index) => [
        drawRect(
          15 + index * 17,
          17 + index * 2.5,
          14,
          76 - index * 5,
          4,
          tones.main,
        ),
        drawCircle(22 + index * 17, 31 + index * 2, 1.8, WHITE),
        drawCircle(22 + index * 17, 79 - index * 2, 1.8, WHITE),
      ]),
      drawLine('M40 112l62-14', dark, 3.5),
      drawCircle(104, 98, 7, red.main),
    ],
  },
  stacking_rings: {
    variants: [oak, enamel],
    draw: ({main, dark}) => [
      drawRect(59, 20, 10, 20, 2, main, dark),
      drawCircle(64, 19, 11, purple.main),
      drawRect(16, 110, 96, 9, 4, main, dark),
      RAINBOW_TONES.slice(0, 5).map((tones, index) => [
        drawRect(
          20 + index * 6,
          94 - index * 15.5,
          88 - index * 12,
          16,
          8,
          tones.main,
        ),
        drawLine(
          `M${28 + index * 6} ${99 - index * 15.5}h12`,
          tones.light,
          2.5,
        ),
      ]),
    ],
  },
  pinwheel: {
    variants: [red, purple],
    draw: firstTones => [
      drawLine('M64 50v70', oak.main, 5),
      positionFigure(
        [firstTones, blue, yellow, green].map(({main, dark}, index) =>
          rotateFigure(index * 90 + 20, [
            drawPath('M64 64V2l30 32Z', main),
            drawPath('M64 64l30-30v30Z', dark),
          ]),
        ),
        64,
        50,
        92,
      ),
      drawCircle(64, 50, 4, WHITE),
    ],
  },
  pool: {
    variants: [red, orange],
    draw: ({main}) => [
      drawPath('M24 40h80l18 58H6Z', steel.light, steel.dark),
      drawPath('M29 46h70l13 45H16Z', sky.main),
      drawPath('M29 46h70l2 7H27Z', sky.dark),
      drawLine(
        'M28 80q5-4 10 0t10 0 10 0M70 84q5-4 10 0t10 0M78 72q4-3 8 0t8 0',
        sky.light,
        2,
      ),
      drawEllipse(50, 65, 13, 6.5, main),
      drawEllipse(50, 64.5, 6, 2.5, sky.main),
      drawLine(
        'M76 62V32q0-6 5-6t5 6v8M88 62V32q0-6 5-6t5 6v8M76 48h12M76 56h12',
        SLATE,
        2.4,
      ),
    ],
  },
  bench: {
    variants: [oak, green],
    draw: ({main, dark, light}) => [
      drawLine('M26 30v66M102 30v66M18 78v26M110 78v26', SLATE, 5),
      [28, 41, 54].map(y => drawRect(15, y, 98, 10, 3, main)),
      drawPath('M18 69h92l10 10H8Z', light),
      drawRect(8, 78, 112, 6, 2, dark),
    ],
  },
  fence: {
    variants: [enamel, oak],
    draw: ({main, dark}) => [
      drawRect(7, 48, 114, 8, 1, dark),
      drawRect(7, 82, 114, 8, 1, dark),
      [12, 34, 56, 78, 100].map(x =>
        drawPath(`M${x} 104V36l8-12 8 12v68Z`, main, dark),
      ),
      drawRect(6, 101, 116, 6, 3, green.main),
    ],
  },
  stroller: {
    variants: [teal, lilac],
    draw: ({main, dark, light}) => [
      drawLine('M44 104l40-26M88 104 48 78M96 56l10-24h12', SLATE, 4),
      drawPath('M18 54h80c0 20-12 32-30 32H48c-18 0-30-12-30-32Z', main),
      drawPath('M18 54c0-26 18-40 44-40l-4 40Z', dark),
      drawLine('M58 54 27 29M58 54 43 17', light, 1.6),
      drawRect(15, 51, 86, 6, 3, light),
      drawWheel(40, 105, 12),
      drawWheel(88, 105, 12),
    ],
  },
};
