const {TONES, WHITE} = require('../palette');
const {
  drawCircle,
  drawLine,
  drawPath,
  drawRect,
  mirrorFigure,
  positionFigure,
  rotateFigure,
} = require('../svg');

const {
  black,
  blue,
  coral,
  green,
  lilac,
  red,
  sky,
  steel,
  teal,
  walnut,
  yellow,
} = TONES;

const drawMitten = ({main, dark}) => [
  drawPath('M38 96C22 50 28 8 60 8c24 0 30 22 29 48 18-22 36 2 0 40Z', main),
  drawLine('M37 54l8-8 8 8 8-8 8 8 8-8 6 6', WHITE, 4),
  drawRect(34, 94, 58, 26, 6, dark),
  drawLine('M46 100v14M57 100v14M69 100v14M80 100v14', main, 3),
];

module.exports = {
  belt: {
    variants: [walnut, black],
    draw: ({main, dark, light}) => [
      drawPath('M10 54c0-24 108-24 108 0v18c0-24-108-24-108 0Z', dark),
      drawPath('M10 54c0 24 108 24 108 0v18c0 26-108 26-108 0Z', main),
      drawPath('M62 72q22 0 38-4l8 6-6 11q-18 6-40 6Z', light),
      [80, 88, 96].map((x, index) =>
        drawCircle(x, 80 - index * 1.3, 1.7, dark),
      ),
      drawLine('M48 68h20v27H48Z', yellow.dark, 4.5),
      drawLine('M54 81h16', yellow.main, 3.5),
    ],
  },
  skirt: {
    variants: [coral, lilac],
    draw: ({main, dark, light}) => [
      drawPath('M40 34h48l30 62q-54 22-108 0Z', main),
      drawLine('M48 38l-16 62M59 38l-5 66M69 38l5 66M80 38l16 62', dark, 2),
      drawLine('M15 90q49 19 98 0', light, 3.5),
      drawRect(38, 23, 52, 13, 3, dark),
    ],
  },
  mittens: {
    variants: [red, teal],
    draw: tones => [
      positionFigure(rotateFigure(-10, drawMitten(tones)), 35, 64, 74),
      positionFigure(
        rotateFigure(10, mirrorFigure(drawMitten(tones))),
        95,
        64,
        74,
      ),
    ],
  },
  pajamas: {
    variants: [sky, lilac],
    draw: ({main, dark, light}) => [
      drawPath('M44 66h40l4 52H69l-5-36-5 36H40Z', main),
      drawLine('M41 118h17M70 118h17', dark, 4),
      drawPath(
        'M52 9h24l16 7 15 40-12 5-10-24v30H43V37L33 61l-12-5 15-40Z',
        main,
        dark,
      ),
      drawPath('M52 9l12 12-9 5-7-14ZM76 9 64 21l9 5 7-14Z', light),
      drawLine('M64 22v44', dark, 1.4),
      [32, 44, 56].map(y => drawCircle(67, y, 1.7, WHITE)),
      [
        [52, 34],
        [76, 46],
        [50, 53],
        [33, 38],
        [94, 34],
        [51, 78],
        [75, 84],
        [48, 100],
        [78, 104],
      ].map(([x, y]) =>
        drawPath(
          `M${x} ${y}a4.5 4.5 0 1 0 5 6 4.2 4.2 0 0 1-5-6Z`,
          yellow.light,
        ),
      ),
    ],
  },
  sweater: {
    variants: [green, red],
    draw: ({main, dark}) => [
      drawPath(
        'M48 18h32l20 8q8 4 10 14l10 54-16 3-10-44v50H34V53L24 97 8 94l10-54q2-10 10-14Z',
        main,
      ),
      drawPath('M48 15q16 9 32 0l3 6q-19 15-38 0Z', dark),
      drawRect(34, 101, 60, 11, 3, dark),
      drawPath('M8 93l16 3-1 9-16-3ZM120 93l-16 3 1 9 16-3Z', dark),
      drawLine('M36 58l7-8 7 8 7-8 7 8 7-8 7 8 7-8 7 8', WHITE, 3),
      drawLine('M36 42h56M36 66h56', WHITE, 2),
    ],
  },
  button: {
    variants: [blue, coral],
    draw: ({main, dark, light}) => [
      drawCircle(64, 64, 50, main),
      drawCircle(64, 64, 39, dark),
      drawCircle(64, 66, 37, main),
      [52, 76].map(x => [53, 77].map(y => drawCircle(x, y, 7, dark))),
      drawLine('M52 53l24 24M76 53 52 77', WHITE, 3.5),
      drawLine('M24 46q8-18 26-24', light, 3.5),
    ],
  },
  zipper: {
    variants: [blue, coral],
    draw: ({main, dark}) => [
      drawPath(
        'M20 16l20-8q20 26 24 50 4-24 24-50l20 8Q86 46 86 72v48H42V72q0-26-22-56Z',
        main,
      ),
      drawLine('M64 62v56', dark, 3),
      [
        [41, 13],
        [46, 21],
        [51, 29],
        [55, 37],
        [58, 45],
      ].map(([x, y]) =>
        drawLine(
          `M${x - 4} ${y + 1}l7-3M${132 - x} ${y + 1}l-7-3`,
          steel.main,
          4,
        ),
      ),
      [0, 1, 2, 3, 4, 5].map(index =>
        drawLine(
          `M${58 + (index % 2) * 4} ${92 + index * 4.8}h8`,
          steel.light,
          3.5,
        ),
      ),
      drawPath('M53 50h22l-4 20H57Z', steel.main, steel.dark),
      drawRect(57, 60, 14, 29, 5, steel.light, steel.dark),
      drawCircle(64, 81, 3.2, dark),
    ],
  },
};
