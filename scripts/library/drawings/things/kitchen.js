const {INK, SLATE, TONES, WHITE} = require('../palette');
const {
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  rotateFigure,
} = require('../svg');

const {blue, coral, enamel, green, oak, orange, red, sky, steel, teal, yellow} =
  TONES;

module.exports = {
  fridge: {
    variants: [enamel, steel],
    draw: ({main, dark, light}) => [
      drawRect(38, 114, 9, 7, 2, SLATE),
      drawRect(81, 114, 9, 7, 2, SLATE),
      drawRect(32, 7, 64, 38, 6, main, dark),
      drawRect(32, 46, 64, 70, 6, main, dark),
      drawLine('M90 14v24M90 54v54', light, 3),
      drawLine('M41 21v16M41 55v26', SLATE, 4),
      drawRect(60, 60, 20, 24, 1, yellow.light),
      drawLine('M64 70h12M64 76h9', yellow.dark, 1.5),
      drawCircle(70, 61, 3, red.main),
      drawCircle(72, 26, 3.5, green.main),
    ],
  },
  stove: {
    variants: [enamel, steel],
    draw: ({main, dark, light}) => [
      drawRect(28, 11, 72, 14, 3, main, dark),
      drawRect(55, 15, 18, 6, 1, INK),
      drawPath('M28 24h72l10 24H18Z', light, dark),
      [
        [46, 30, 10],
        [82, 30, 10],
        [42, 41, 12],
        [86, 41, 12],
      ].map(([x, y, radius]) => [
        drawEllipse(x, y, radius, radius / 2.8, INK),
        drawEllipse(x, y, radius / 1.9, radius / 6, INK, coral.main),
      ]),
      drawRect(18, 48, 92, 70, 3, main, dark),
      [32, 48, 80, 96].map(x => drawCircle(x, 56, 4, SLATE)),
      drawRect(24, 65, 80, 47, 3, light, dark),
      drawLine('M34 72h60', SLATE, 3.5),
      drawRect(34, 80, 60, 26, 3, INK),
      drawLine('M39 90h50M39 98h50', steel.dark, 1.2),
    ],
  },
  sink: {
    variants: [oak, teal],
    draw: ({main, dark, light}) => [
      drawRect(18, 66, 92, 52, 3, main),
      drawRect(24, 79, 38, 33, 2, light),
      drawRect(66, 79, 38, 33, 2, light),
      drawLine('M56 87v9M72 87v9', dark, 3),
      drawPath('M22 42h84l14 26H8Z', enamel.main, enamel.dark),
      drawRect(8, 67, 112, 6, 2, steel.light, enamel.dark),
      drawEllipse(64, 56, 35, 8.5, steel.main, steel.dark),
      drawEllipse(64, 59, 24, 4.5, sky.main),
      drawLine('M70 28v30', sky.main, 4),
      drawLine('M52 44V22a9 9 0 0 1 18 0v4', steel.dark, 6),
      drawRect(32, 35, 11, 9, 3, red.main),
      drawRect(84, 35, 11, 9, 3, blue.main),
    ],
  },
  microwave: {
    variants: [steel, coral],
    draw: ({main, dark, light}) => [
      drawRect(18, 94, 10, 7, 2, SLATE),
      drawRect(100, 94, 10, 7, 2, SLATE),
      drawRect(8, 29, 112, 67, 6, main, dark),
      drawRect(15, 37, 70, 51, 4, INK),
      drawRect(20, 42, 60, 41, 2, '#FFE9A8'),
      drawEllipse(50, 77, 23, 3, WHITE),
      drawPath('M35 64h30q-2 12-15 12T35 64Z', blue.main),
      drawLine('M90 42v41', light, 3.5),
      drawRect(96, 38, 19, 10, 2, INK),
      drawLine('M100 43h11', green.light, 2.5),
      [55, 63, 71].map(y =>
        [99, 105.5, 112].map(x => drawCircle(x, y, 2.3, SLATE)),
      ),
      drawRect(96, 79, 19, 8, 2, light),
    ],
  },
  toaster: {
    variants: [steel, coral],
    draw: ({main, dark, light}) => [
      [
        [42, 16],
        [32, 24],
      ].map(([x, y]) =>
        drawPath(
          `M${x + 4} ${y + 40}v-26c-9-4-6-14 4-14h36c10 0 13 10 4 14v26Z`,
          oak.light,
          oak.dark,
        ),
      ),
      drawRect(108, 66, 13, 7, 3, SLATE),
      drawPath('M14 104V70q0-20 20-20h56q20 0 20 20v34Z', main, dark),
      drawLine('M33 52h58', INK, 4),
      drawLine('M24 92V72q0-10 9-11', light, 4),
      drawCircle(88, 86, 7, SLATE),
      drawLine('M88 86v-5', WHITE, 2),
      drawRect(11, 102, 102, 9, 4, SLATE),
    ],
  },
  fork: {
    variants: [steel, sky],
    draw: ({main, dark, light}) =>
      rotateFigure(35, [
        drawPath(
          'M49 6h4l1 26h3.5l.5-26h4l.5 26h3l.5-26h4l.5 26H74l1-26h4l1 32q0 12-12 17v16h-8V55Q48 50 48 38Z',
          steel.main,
          steel.dark,
        ),
        drawPath('M60 66h8l4 48q0 9-8 9t-8-9Z', main, dark),
        drawLine('M63 78l-1 34', light, 2.5),
      ]),
  },
  pot: {
    variants: [steel, red],
    draw: ({main, dark, light}) => [
      drawLine('M24 62H10v10h14M104 62h14v10h-14', SLATE, 5),
      drawPath('M22 52h84v40q0 14-14 14H36q-14 0-14-14Z', main, dark),
      drawLine('M32 64v28', light, 4),
      drawRect(55, 23, 18, 12, 5, SLATE),
      drawPath('M23 50q8-18 41-18t41 18Z', light, dark),
      drawRect(18, 49, 92, 6, 3, dark),
    ],
  },
  pan: {
    variants: [steel, red],
    draw: ({main, dark}) => [
      drawLine('M82 62l12-8', steel.dark, 6),
      drawLine('M95 53l21-14', INK, 10),
      drawPath('M7 68l5 14c8 20 66 20 74 0l5-14Z', dark),
      drawEllipse(49, 68, 42, 21, main),
      drawEllipse(49, 68, 38, 17.5, INK),
      drawEllipse(49, 73, 30, 12, SLATE),
      drawLine('M30 74q6 6 18 6', steel.dark, 2),
    ],
  },
  blender: {
    variants: [coral, teal],
    draw: ({main, dark}) => [
      drawLine('M84 28h12q5 0 4 6l-3 20q-1 5-6 5H80', steel.dark, 5),
      drawPath('M36 18h52l-8 60H44Z', sky.light, steel.dark),
      drawPath('M40.5 42h43l-4.7 35H45.2Z', TONES.pink.main),
      drawLine('M49 30h8M50 40h6M51 50h8M52 60h6', WHITE, 1.8),
      drawRect(33, 13, 58, 8, 3, SLATE),
      drawRect(54, 7, 16, 8, 2, SLATE),
      drawRect(42, 76, 40, 8, 2, SLATE),
      drawPath('M42 84h40l9 31H33Z', main),
      drawRect(31, 114, 62, 7, 3, dark),
      drawCircle(62, 100, 8, WHITE),
      drawLine('M62 100l3-4', SLATE, 2.5),
    ],
  },
  pitcher: {
    variants: [coral, sky],
    draw: ({main, dark, light}) => [
      drawLine('M84 32c34-4 34 50 4 54', dark, 8),
      drawPath(
        'M18 16h66c-4 24 10 44 10 76q0 24-22 24H50q-22 0-22-24c0-26 12-46 6-60Z',
        main,
        dark,
      ),
      drawEllipse(51, 16, 33, 4, dark),
      drawLine('M44 62q-5 18-4 34', light, 4),
    ],
  },
  lunch_box: {
    variants: [blue, orange],
    draw: ({main, dark, light}) => [
      drawLine('M46 38V28q0-6 6-6h24q6 0 6 6v10', SLATE, 6),
      drawRect(13, 36, 102, 72, 11, main),
      drawRect(13, 53, 102, 4, 0, dark),
      drawRect(29, 47, 10, 16, 2, steel.light, steel.dark),
      drawRect(89, 47, 10, 16, 2, steel.light, steel.dark),
      drawCircle(64, 82, 19, WHITE),
      drawPath('M64 75c14-7 16 20 3 19h-6c-13 1-11-26 3-19Z', green.main),
      drawLine('M64 75q0-5 3-7', oak.dark, 2),
      drawLine('M21 72v22', light, 3),
    ],
  },
  water_bottle: {
    variants: [teal, coral],
    draw: ({main, dark}) => [
      drawRect(58, 7, 12, 12, 3, dark),
      drawPath(
        'M50 28h28q10 6 10 18v16q-6 7 0 14v35q0 10-10 10H50q-10 0-10-10V76q6-7 0-14V46q0-12 10-18Z',
        sky.light,
        sky.dark,
      ),
      drawPath(
        'M43 52h42v9q-6 8 0 16v33q0 8-8 8H51q-8 0-8-8V77q6-8 0-16Z',
        sky.main,
      ),
      drawLine('M50 84v22', sky.light, 3.5),
      drawRect(47, 17, 34, 13, 3, main),
    ],
  },
};
