const {SLATE, TONES, WHITE} = require('../palette');
const {
  drawCircle,
  drawLine,
  drawPath,
  drawRect,
  rotateFigure,
} = require('../svg');

const {
  blue,
  coral,
  green,
  lilac,
  oak,
  orange,
  red,
  sky,
  steel,
  teal,
  walnut,
  yellow,
} = TONES;

const BOOK_TONES = [red, blue, yellow, green, lilac, orange, teal];

const drawBookRow = (bottom, rowIndex) =>
  [0, 1, 2, 3, 4, 5].map(index => {
    const height = 19 + ((index * 5 + rowIndex * 3) % 7);
    const x = 31 + index * 11;
    const tones = BOOK_TONES[(index + rowIndex * 3) % BOOK_TONES.length];
    return [
      drawRect(x, bottom - height, 10, height, 1, tones.main),
      drawRect(x + 2, bottom - height + 4, 6, 2.5, 1, tones.light),
    ];
  });

module.exports = {
  table: {
    variants: [oak, walnut],
    draw: ({main, dark, light}) => [
      drawRect(29, 50, 7, 42, 2, dark),
      drawRect(92, 50, 7, 42, 2, dark),
      drawPath('M14 50h10l-2 56h-7ZM104 50h10l-1 56h-7Z', main),
      drawRect(14, 50, 100, 11, 0, dark),
      drawPath('M26 26h76l19 21H7Z', light),
      drawRect(7, 46, 114, 8, 2, main),
    ],
  },
  lamp: {
    variants: [teal, coral],
    draw: ({main, dark, light}) => [
      drawRect(60, 54, 8, 20, 1, steel.dark),
      drawLine('M80 58v14', steel.dark, 1.5),
      drawCircle(80, 74, 2.5, steel.dark),
      drawPath('M56 70h16c16 14 18 32 6 44H50c-12-12-10-30 6-44Z', main),
      drawLine('M54 82q-7 10-4 20', light, 3),
      drawRect(44, 112, 40, 7, 3, dark),
      drawPath('M44 9h40l18 50H26Z', '#FFE08A', '#E8B93E'),
      drawPath('M28.5 52h71l2.5 7H26Z', '#F2C244'),
    ],
  },
  dresser: {
    variants: [oak, sky],
    draw: ({main, dark, light}) => [
      drawRect(23, 104, 9, 13, 2, dark),
      drawRect(96, 104, 9, 13, 2, dark),
      drawRect(18, 18, 92, 90, 3, main),
      drawRect(13, 13, 102, 8, 3, dark),
      [26, 53, 80].map(y => [
        drawRect(25, y, 78, 22, 2, light, dark),
        drawCircle(45, y + 11, 3.2, dark),
        drawCircle(83, y + 11, 3.2, dark),
      ]),
    ],
  },
  bookshelf: {
    variants: [walnut, oak],
    draw: ({main, dark}) => [
      drawRect(22, 8, 84, 112, 3, main),
      [14, 49, 84].map((y, rowIndex) => [
        drawRect(28, y, 72, 30, 1, dark),
        drawBookRow(y + 30, rowIndex),
      ]),
    ],
  },
  desk: {
    variants: [oak, walnut],
    draw: ({main, dark, light}) => [
      drawRect(13, 54, 7, 56, 2, main),
      drawRect(18, 56, 60, 11, 0, dark),
      drawRect(76, 54, 40, 56, 2, main),
      [61, 77, 93].map(y => [
        drawRect(80, y, 32, 13, 1.5, light),
        drawRect(91, y + 5, 10, 3, 1.5, dark),
      ]),
      drawRect(8, 49, 112, 8, 3, light, dark),
      drawRect(24, 42, 34, 6, 1, blue.main),
      drawRect(28, 36, 28, 6, 1, red.main),
      drawLine('M94 36l-3-14', yellow.dark, 3),
      drawLine('M100 36l3-15', green.main, 3),
      drawRect(89, 32, 16, 16, 2, teal.main),
    ],
  },
  rug: {
    variants: [coral, sky],
    draw: ({main, dark, light}) => [
      [0, 1, 2, 3, 4, 5, 6, 7, 8].map(index =>
        drawLine(
          `M${30 - index * 1.75} ${42 + index * 5.5}h-8M${98 + index * 1.75} ${42 + index * 5.5}h8`,
          oak.main,
          2,
        ),
      ),
      drawPath('M30 39h68l16 50H14Z', dark),
      drawPath('M35 44h58l12 40H23Z', light),
      drawPath('M38 48h52l9 32H29Z', main),
      drawPath('M64 51l22 12-22 14-22-14Z', light),
      drawPath('M64 57l10 6-10 7-10-7Z', yellow.main),
    ],
  },
  pillow: {
    variants: [sky, lilac],
    draw: ({main, dark, light}) =>
      rotateFigure(-6, [
        drawPath(
          'M11 31q8 0 14 3 39-11 78 0 6-3 14-3 0 8-4 14 7 19 0 38 4 6 4 14-8 0-14-3-39 11-78 0-6 3-14 3 0-8 4-14-7-19 0-38-4-6-4-14Z',
          light,
          dark,
        ),
        drawPath('M22 88q42 11 86-4-2 5-6 8-38 11-76 0Z', main),
        drawLine('M21 40l10 7M107 40l-10 7M21 87l10-7M107 87l-10-7', main, 2),
        drawLine('M42 42q20-5 40-1', WHITE, 4),
      ]),
  },
  crib: {
    variants: [oak, walnut],
    draw: ({main, dark, light}) => [
      drawRect(16, 74, 96, 16, 5, sky.light),
      [28, 40, 52, 64, 76, 88, 100].map(x =>
        drawLine(`M${x} 40v52`, light, 4.5),
      ),
      drawRect(14, 36, 100, 7, 3, main),
      drawRect(14, 89, 100, 8, 3, main),
      [14, 114].map(x => [
        drawLine(`M${x} 28v80`, dark, 7),
        drawCircle(x, 24, 5.5, main),
      ]),
    ],
  },
  stairs: {
    variants: [oak, steel],
    draw: ({main, dark, light}) => [
      [0, 1, 2, 3, 4].map(index =>
        drawLine(`M${22 + index * 21} ${102 - index * 14}v-34`, walnut.main, 3),
      ),
      drawLine('M16 72l96-64', walnut.dark, 5),
      drawPath('M12 118v-15h21V89h21V75h21V61h21V47h21v71Z', main),
      drawPath('M50 118l67-46v46Z', light),
      [0, 1, 2, 3, 4].map(index =>
        drawRect(10 + index * 21, 100 - index * 14, 24, 4.5, 2, dark),
      ),
    ],
  },
  fan: {
    variants: [sky, teal],
    draw: ({main, dark, light}) => [
      drawRect(58, 88, 12, 24, 2, dark),
      drawPath('M36 120q2-12 28-12t28 12Z', main),
      drawCircle(64, 51, 42, steel.light),
      [0, 90, 180, 270].map(
        degrees =>
          `<g transform="rotate(${degrees} 64 51)">${drawPath('M64 51c-16-14-14-34 0-35s20 16 0 35Z', main)}</g>`,
      ),
      drawLine('M22 51h84M64 9v84M34 21l60 60M94 21 34 81', steel.dark, 0.8),
      drawLine('M22 51a42 42 0 1 0 84 0 42 42 0 1 0-84 0', dark, 3.5),
      drawCircle(64, 51, 8, light, dark),
    ],
  },
  hanger: {
    variants: [oak, teal],
    draw: ({main}) => [
      drawLine('M64 58v-8c0-6 11-6 11-15a11 11 0 0 0-22-1', steel.dark, 4),
      drawLine('M64 58 14 86c-6 4-4 11 3 11h94c7 0 9-7 3-11Z', main, 7),
    ],
  },
  curtains: {
    variants: [coral, teal],
    draw: ({main, dark}) => [
      drawRect(30, 22, 68, 76, 1, sky.light, steel.dark),
      drawLine('M64 23v74M31 60h66', WHITE, 3),
      drawPath(
        'M16 17h46c-2 30-14 50-30 60 6 10 9 24 9 39H16ZM112 17H66c2 30 14 50 30 60-6 10-9 24-9 39h25Z',
        main,
      ),
      drawLine(
        'M28 20q0 30-5 52M44 20q-2 30-16 52M100 20q0 30 5 52M84 20q2 30 16 52M26 84l3 29M102 84l-3 29',
        dark,
        1.8,
      ),
      drawLine('M16 77h16M96 77h16', yellow.dark, 5),
      drawLine('M10 16h108', SLATE, 4),
      drawCircle(10, 16, 4, SLATE),
      drawCircle(118, 16, 4, SLATE),
    ],
  },
};
