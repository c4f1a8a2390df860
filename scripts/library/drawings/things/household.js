const {INK, SLATE, TONES, WHITE} = require('../palette');
const {
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  rotateFigure,
} = require('../svg');

const {
  blue,
  coral,
  enamel,
  green,
  lilac,
  orange,
  pink,
  purple,
  red,
  sky,
  steel,
  teal,
  yellow,
} = TONES;

module.exports = {
  towel: {
    variants: [sky, coral],
    draw: ({main, dark, light}) => [
      drawLine('M14 22h100', steel.main, 5),
      drawCircle(14, 22, 6, steel.dark),
      drawCircle(114, 22, 6, steel.dark),
      drawRect(35, 17, 64, 99, 4, dark),
      drawRect(28, 15, 65, 88, 5, main),
      drawRect(28, 78, 65, 7, 0, WHITE),
      drawRect(28, 89, 65, 3, 0, WHITE),
      drawLine('M40 24v32M80 24v20', light, 2),
      [0, 1, 2, 3, 4, 5, 6, 7, 8, 9].map(index =>
        drawLine(`M${31 + index * 6.5} 102v5`, main, 2.5),
      ),
    ],
  },
  toothpaste: {
    variants: [blue, teal],
    draw: ({main, dark, light}) =>
      rotateFigure(-22, [
        drawPath('M10 46l74 5 9 8v12l-9 8-74 5Z', enamel.main, enamel.dark),
        drawPath('M24 47l46 3v30l-46 3Z', main),
        drawRect(7, 45, 8, 40, 1, dark),
        drawPath(
          'M47 56c10-6 15 2 10 10-1 12-6 12-7 4q-3-5-6 0c-1 8-6 8-7-4-5-8 0-16 10-10Z',
          WHITE,
        ),
        drawRect(93, 59, 8, 12, 1, steel.main),
        drawLine('M104 65q6-5 9 2t8 1', light, 8),
        drawLine('M104 65q6-5 9 2t8 1', WHITE, 2),
      ]),
  },
  hairbrush: {
    variants: [lilac, coral],
    draw: ({main, dark}) =>
      rotateFigure(35, [
        drawPath('M58 66h12l3 48q0 10-9 10t-9-10Z', main),
        drawCircle(64, 116, 2.5, dark),
        drawEllipse(64, 40, 25, 35, main),
        drawEllipse(64, 40, 19.5, 29, SLATE),
        [
          [18, 2],
          [27, 3],
          [36, 4],
          [45, 4],
          [54, 3],
          [62, 2],
        ].map(([y, count]) =>
          Array.from({length: count}, (_, index) => {
            const x = 64 + (index - (count - 1) / 2) * 9;
            return [
              drawLine(`M${x} ${y + 2}l-4-4`, steel.main, 1.4),
              drawCircle(x - 4, y - 2, 1.8, WHITE),
            ];
          }),
        ),
      ]),
  },
  tissues: {
    variants: [teal, lilac],
    draw: ({main, dark, light}) => [
      drawPath('M26 54h76l14 16H12Z', light),
      drawEllipse(64, 62, 25, 4, dark),
      drawPath(
        'M46 63c0-14-8-24-14-32 12 0 20-6 26-15 8 10 22 12 36 10-8 12-12 24-12 37Z',
        WHITE,
        enamel.dark,
      ),
      drawLine('M58 58l-3-22M70 58l5-20', steel.light, 2),
      drawRect(12, 69, 104, 41, 2, main),
      [
        [26, 82],
        [44, 97],
        [64, 82],
        [84, 97],
        [102, 82],
      ].map(([x, y]) => drawCircle(x, y, 5, light)),
    ],
  },
  washing_machine: {
    variants: [enamel, steel],
    draw: ({main, dark, light}) => [
      drawRect(20, 10, 88, 108, 6, main, dark),
      drawLine('M21 33h86', dark, 1.6),
      drawRect(27, 17, 24, 10, 2, light, dark),
      drawCircle(68, 22, 6, SLATE),
      drawRect(82, 18, 19, 8, 2, INK),
      drawCircle(64, 75, 34, SLATE),
      drawCircle(64, 75, 27, sky.light),
      drawPath('M37 75q13-9 27 0t27 0a27 27 0 0 1-54 0Z', sky.main),
      drawPath('M50 78l7-4h8l7 4-3 5-3-1v12H56V82l-3 1Z', red.main),
      [
        [52, 62, 4],
        [68, 58, 3],
        [77, 68, 4],
        [79, 86, 2.5],
      ].map(([x, y, radius]) => drawCircle(x, y, radius, WHITE)),
    ],
  },
  vacuum: {
    variants: [red, purple],
    draw: ({main, dark, light}) => [
      drawLine('M84 84c-6-26 14-34 8-58-4-18-26-18-32-4', SLATE, 7),
      drawLine('M58 26 28 104', steel.main, 5.5),
      drawLine('M60 21l-6 16', dark, 8),
      drawPath('M8 114q0-11 12-11h18q12 0 12 11Z', main),
      drawRect(7, 112, 44, 5, 2, INK),
      drawPath('M64 110c-2-20 10-32 28-32s28 12 28 32Z', main),
      drawLine('M76 94q4-8 13-9', light, 3),
      drawCircle(74, 112, 5, INK),
      drawCircle(104, 105, 12, INK),
      drawCircle(104, 105, 5, steel.main),
    ],
  },
  remote: {
    variants: [TONES.black, steel],
    draw: ({light, dark}) =>
      rotateFigure(18, [
        drawRect(43, 8, 42, 112, 10, light, dark),
        drawCircle(54, 20, 4.5, red.main),
        drawCircle(74, 20, 3.5, steel.main),
        drawCircle(64, 44, 14, steel.dark),
        drawCircle(64, 44, 6, WHITE),
        [66, 77, 88].map(y =>
          [49, 60, 71].map(x => drawRect(x, y, 8, 7, 2, steel.main)),
        ),
        [red, green, yellow, blue].map(({main}, index) =>
          drawCircle(52 + index * 8, 106, 2.8, main),
        ),
      ]),
  },
  tablet: {
    variants: [sky, lilac],
    draw: ({main, light}) => [
      drawRect(7, 22, 114, 84, 9, INK),
      drawRect(16, 29, 94, 70, 2, light),
      drawCircle(115.5, 64, 3, steel.dark),
      drawCircle(11.5, 64, 1.3, steel.dark),
      [red, yellow, green, blue, orange, purple, pink, teal].map(
        (tones, index) =>
          drawRect(
            23 + (index % 4) * 21.5,
            37 + Math.floor(index / 4) * 22,
            15,
            15,
            4,
            tones.main,
          ),
      ),
      drawRect(34, 85, 58, 9, 4, main),
    ],
  },
  glue: {
    variants: [blue, green],
    draw: ({main}) => [
      drawPath('M62 7h4l5 24H57Z', orange.main),
      drawRect(52, 29, 24, 12, 2, orange.dark),
      drawPath(
        'M52 41h24q16 6 16 22v49q0 9-9 9H45q-9 0-9-9V63q0-16 16-22Z',
        enamel.main,
        enamel.dark,
      ),
      drawRect(42, 66, 44, 44, 5, main),
      drawPath('M64 73q11 15 11 21a11 10 0 0 1-22 0q0-6 11-21Z', WHITE),
    ],
  },
  marker: {
    variants: [green, purple],
    draw: ({main, dark, light}) => [
      drawLine('M26 104q6 14 20 8t22 0 22 0', main, 5),
      rotateFigure(42, [
        drawPath('M59 104h10l-3 14h-4Z', dark),
        drawPath('M54 92h20l-3 13H57Z', main),
        drawRect(53, 20, 22, 74, 2, enamel.main, enamel.dark),
        drawRect(53, 58, 22, 18, 0, main),
        drawRect(51, 2, 26, 34, 5, main),
        drawLine('M58 9v20', light, 3),
      ]),
    ],
  },
  eraser: {
    variants: [pink, sky],
    draw: ({main, dark, light}) => [
      drawLine('M10 104q5-14 9-2t9-1 9 0', steel.dark, 2),
      [
        [48, 103],
        [56, 107],
        [63, 102],
      ].map(([x, y]) => drawEllipse(x, y, 2.5, 1.3, dark)),
      rotateFigure(-24, [
        drawPath('M32 44h74l12 14H44Z', light),
        drawPath('M44 58h74l-16 26H28Z', main),
        drawPath('M32 44l12 14-16 26-12-14Z', dark),
      ]),
    ],
  },
  tape: {
    variants: [red, blue],
    draw: ({main, dark}) => [
      drawLine('M50 32l62 30', yellow.light, 4),
      drawCircle(46, 60, 30, yellow.light, yellow.dark),
      drawCircle(46, 60, 18, WHITE, yellow.dark),
      drawPath(
        'M10 100V74q0-12 18-12h34q10 0 14 10t14 10q12 0 14-16h14v34Z',
        main,
      ),
      drawCircle(46, 62, 9, dark),
      drawPath('M103.5 67v-7l3 3 2-3 3 3 2-3 2.5 3 2-3v7Z', steel.dark),
      drawRect(8, 97, 112, 7, 3, dark),
    ],
  },
};
