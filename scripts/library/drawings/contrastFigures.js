const {times} = require('lodash');

const {COLORED_FIGURES} = require('./colors');
const {INK, SLATE, TONES, WHITE} = require('./palette');
const {
  drawCircle,
  drawEllipse,
  drawIcon,
  drawLine,
  drawPath,
  drawRect,
  positionFigure,
  rotateFigure,
} = require('./svg');

const {
  blue,
  coral,
  green,
  oak,
  orange,
  pink,
  purple,
  red,
  sky,
  steel,
  teal,
  walnut,
  yellow,
} = TONES;

const MUD = '#7A5230';
const BLOCK_TONES = [red, blue, yellow, green, orange, purple];
// Tall figures extend past the viewBox; the side-by-side layout leaves room for that.
const GROUND_Y = 160;

const drawPencil = length => [
  drawRect(4, 55, 14, 18, 4, pink.main),
  drawRect(14, 55, 7, 18, 0, steel.main),
  drawRect(21, 55, length - 35, 18, 0, yellow.main),
  drawRect(21, 67, length - 35, 6, 0, yellow.dark),
  drawPath(`M${length - 14} 55l18 9-18 9Z`, oak.light),
  drawPath(`M${length - 2} 61l6 3-6 3Z`, INK),
];

const drawTrain = carCount => [
  drawLine(`M20 71H${28 + carCount * 24}`, SLATE, 1.5),
  positionFigure(drawIcon('locomotive'), 18, 63, 29),
  times(carCount, index => [
    drawRect(35 + index * 23, 58, 20, 15, 2, BLOCK_TONES[index + 1].main),
    [40, 50].map(x => [
      drawRect(x - 3 + index * 23, 61, 6, 5, 1, WHITE),
      drawCircle(x + index * 23, 74, 3, INK),
    ]),
  ]),
];

const drawCaterpillar = segmentCount => [
  times(segmentCount, index => [
    drawLine(`M${28 + index * 11} 70v8`, green.dark, 2),
    drawCircle(
      28 + index * 11,
      65 + (index % 2) * 2,
      8,
      green.light,
      green.dark,
    ),
  ]),
  drawLine('M12 54l-3-8M19 54l3-8', green.dark, 1.6),
  drawCircle(16, 62, 10, green.main),
  drawCircle(12, 60, 1.5, INK),
  drawCircle(19, 60, 1.5, INK),
  drawLine('M12 65q3.5 3 7 0', INK, 1.2),
];

const drawTower = blockCount =>
  times(blockCount, index =>
    drawRect(
      46,
      GROUND_Y - (index + 1) * 33,
      36,
      32,
      4,
      BLOCK_TONES[index].main,
    ),
  );

const drawLadder = rungCount => [
  times(rungCount, index =>
    drawLine(`M40 ${GROUND_Y - 20 - index * 26}h48`, oak.main, 7),
  ),
  [40, 88].map(x =>
    drawLine(`M${x} ${GROUND_Y}v${-14 - rungCount * 26}`, oak.dark, 8),
  ),
];

const drawCandle = height => {
  const top = GROUND_Y - 8 - height;
  return [
    drawPath(`M64 ${top - 36}q22 28 0 31-22-3 0-31Z`, orange.main),
    drawLine(`M64 ${top}v-10`, INK, 2.5),
    drawRect(47, top, 34, height + 2, 4, coral.main),
    drawRect(30, GROUND_Y - 9, 68, 9, 4, steel.dark),
  ];
};

const drawGlass = isFull => [
  drawPath('M26 12l9 100q29 12 58 0l9-100Z', WHITE, steel.dark),
  drawEllipse(64, 109, 27, 6, steel.light),
  isFull ? drawPath('M29 18l9 91q26 11 52 0l9-91Z', orange.main) : [],
  drawEllipse(64, 12, 38, 8, isFull ? orange.light : WHITE, steel.dark),
  drawLine('M41 32l5 62', steel.light, 4),
];

const drawJar = isFull => [
  drawPath(
    'M36 20h56v8q16 6 16 22v56q0 14-14 14H34q-14 0-14-14V50q0-16 16-22Z',
    WHITE,
    steel.dark,
  ),
  isFull
    ? [46, 66, 86, 106].map((y, row) =>
        [35, 54, 74, 93].map((x, column) =>
          drawCircle(
            x,
            y,
            10,
            BLOCK_TONES[(row * 2 + column) % BLOCK_TONES.length].main,
          ),
        ),
      )
    : [],
  drawRect(31, 8, 66, 14, 4, red.main),
];

const drawDoor = isOpen => [
  drawRect(26, 2, 76, 122, 2, walnut.dark),
  isOpen
    ? [
        drawRect(32, 8, 64, 116, 0, sky.light),
        drawRect(32, 92, 64, 32, 0, green.light),
        drawCircle(80, 30, 8, yellow.main),
        drawPath('M32 8l26 10v122l-26-16Z', walnut.light, walnut.dark),
        drawCircle(52, 80, 3.5, yellow.main),
      ]
    : [
        drawRect(32, 8, 64, 116, 0, walnut.light),
        drawRect(42, 18, 44, 38, 1, walnut.main),
        drawRect(42, 78, 44, 36, 1, walnut.main),
        drawCircle(88, 67, 4, yellow.main),
      ],
];

const drawPlate = () => [
  drawCircle(64, 64, 58, sky.light, sky.dark),
  drawCircle(64, 64, 40, '#DDF0FC', sky.main),
];

const drawStains = () => [
  drawPath(
    'M46 50c8-10 14 2 22-2s12 8 6 14 2 14-10 14-8-8-16-10-8-10-2-16Z',
    MUD,
  ),
  [
    [80, 88, 8],
    [48, 92, 6],
    [84, 40, 4],
    [62, 98, 3],
    [42, 36, 4],
  ].map(([x, y, radius]) => drawEllipse(x, y, radius, radius * 0.8, MUD)),
];

const drawDrops = () =>
  [
    [44, 116],
    [64, 122],
    [84, 116],
    [16, 66],
    [112, 66],
    [52, 56],
    [76, 76],
  ].map(([x, y]) =>
    drawPath(`M${x} ${y}q12 16 0 16t0-16Z`, sky.main, sky.dark),
  );

const drawWetShirt = () => [
  COLORED_FIGURES.shirt(yellow),
  drawPath('M35 84q8-12 16-2t14 4 14 6 14-6v25H35Z', yellow.dark),
  drawDrops(),
  drawEllipse(64, 148, 42, 6, sky.main),
];

const drawBulb = isOn => [
  isOn
    ? [-90, -45, 0, 45, 90].map(degrees =>
        rotateFigure(degrees, drawLine('M64 14V0', orange.main, 5)),
      )
    : [],
  drawPath(
    'M50 102c0-14-20-18-20-42a34 34 0 0 1 68 0c0 24-20 28-20 42Z',
    isOn ? yellow.main : steel.light,
    isOn ? yellow.dark : steel.dark,
  ),
  drawLine(
    'M58 100l-5-34 11 7 11-7-5 34',
    isOn ? orange.dark : steel.dark,
    2.5,
  ),
  drawRect(49, 101, 30, 20, 5, SLATE),
];

const drawLandscape = (skyColor, grassColor, iconName) => [
  drawRect(0, -16, 128, 160, 12, skyColor),
  drawPath('M0 112h128v20q0 12-12 12H12q-12 0-12-12Z', grassColor),
  positionFigure(drawIcon('house'), 50, 92, 68),
  positionFigure(drawIcon(iconName), 88, 22, 58),
];

const drawArrow = degrees =>
  rotateFigure(
    degrees,
    drawPath('M64 6l44 52H80v64H48V58H20Z', teal.main, teal.dark),
  );

const drawBrokenPlate = () =>
  [
    ['M0 0h68L56 36l16 20-16 24 12 18-6 30H0Z', -9],
    ['M128 0H68L56 36l16 20-16 24 12 18-6 30h66Z', 9],
  ].map(([outline, offset], index) =>
    positionFigure(
      rotateFigure(offset, [
        `<clipPath id="piece${index}">${drawPath(outline, INK)}</clipPath><g clip-path="url(#piece${index})">`,
        drawPlate(),
        drawLine('M66 7 56 36l16 20-16 24 12 18-5 23', sky.dark, 3.5),
        '</g>',
      ]),
      64 + offset,
      64,
      116,
    ),
  );

module.exports = {
  drawArrow,
  drawBrokenPlate,
  drawBulb,
  drawCandle,
  drawCaterpillar,
  drawDoor,
  drawGlass,
  drawJar,
  drawLadder,
  drawLandscape,
  drawPencil,
  drawPlate,
  drawStains,
  drawTower,
  drawTrain,
  drawWetShirt,
};
