// The icon sets show these concepts atypically (a nesting doll, a rescue
// helmet) or beside a second object (a couch and a lamp), so they are drawn.
const {INK, SLATE, TONES, WHITE} = require('../drawings/palette');
const {
  createSvg,
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  mirrorFigure,
  rotateFigure,
} = require('../drawings/svg');

const {black, blue, coral, enamel, green, lilac, oak, orange, pink} = TONES;
const {purple, red, sky, steel, teal, walnut, yellow} = TONES;

const RAINBOW_TONES = [red, orange, yellow, green, blue, purple];

const addMirrorImage = figure => [figure, mirrorFigure(figure)];

const drawBowl = ({main, dark, light}) => [
  drawRect(44, 90, 40, 12, 4, dark),
  drawPath('M8 46c2 34 24 50 56 50s54-16 56-50Z', main),
  drawEllipse(64, 46, 56, 18, light),
  drawEllipse(64, 47, 50, 14, dark),
];

const drawChicken = ({main, dark}) => [
  drawLine('M60 98v18M51 117h15M76 98v18M68 117h15', orange.main, 3.5),
  [24, 32, 40].map(x => drawCircle(x, x === 32 ? 17 : 20, 5, red.main)),
  drawPath(
    'M17 36c0-20 31-21 33 0 2 18 26 24 44 6l10-12c5 0 7 4 6 9 7 1 8 6 5 11 5 26-14 52-47 52-34 0-52-24-51-66Z',
    main,
    dark,
  ),
  drawPath('M50 66c14 2 28 2 42-2-2 18-14 24-24 23s-17-9-18-21Z', dark),
  drawEllipse(18, 47, 4, 6, red.main),
  drawPath('M19 31 5 37l14 6Z', orange.light, orange.dark),
  drawCircle(29, 33, 2.8, INK),
];

const drawComb = ({main}) =>
  rotateFigure(-20, [
    drawRect(8, 46, 112, 14, 7, main),
    drawLine('M11 54v26M117 54v26', main, 6),
    Array.from({length: 16}, (_, index) =>
      drawLine(`M${19 + index * 6} 56v24`, main, 3),
    ),
  ]);

const drawCouch = ({main, dark, light}) => [
  drawRect(14, 32, 100, 50, 10, dark),
  drawRect(10, 78, 108, 14, 4, dark),
  addMirrorImage([
    drawRect(16, 91, 7, 9, 2, walnut.dark),
    drawRect(20, 37, 43, 32, 7, main),
    drawRect(20, 67, 43, 14, 5, light),
    drawRect(4, 56, 18, 36, 8, main, dark),
  ]),
];

const drawCup = ({main, dark, light}) => [
  drawLine('M90 46c32-6 30 42-4 40', dark, 9),
  drawPath('M20 32l6 66c2 16 58 16 60 0l6-66Z', main),
  drawEllipse(56, 32, 36, 11, light),
  drawEllipse(56, 32.5, 31, 8, dark),
];

const drawDoll = ({dress, skin, hair}) => [
  addMirrorImage([
    drawLine('M57 94l-5 20', skin, 9),
    drawEllipse(50, 119, 8, 5, dress.dark),
    drawLine('M52 60 32 76', skin, 8),
    drawLine('M38 32l-7 18M40 34l-3 19M36 30l-10 14', hair, 4),
  ]),
  drawPath('M52 53h24l16 45q-28 8-56 0Z', dress.main),
  drawLine('M38 96q26 7 52 0', dress.light, 4),
  drawCircle(64, 66, 2, WHITE),
  drawCircle(64, 75, 2, WHITE),
  drawCircle(64, 31, 24, skin),
  drawPath('M39 33C35-4 93-4 89 33Q72 28 64 16 56 28 39 33Z', hair),
  addMirrorImage([
    drawCircle(38, 31, 4.5, dress.main),
    drawCircle(55, 35, 3.6, INK),
    drawCircle(49, 43, 3.6, coral.main),
  ]),
  drawLine('M58 45q6 5 12 0', INK, 1.6),
];

const drawHelmet = ({main, dark}) => [
  drawLine('M40 68l24 32 28-30M64 100v12', SLATE, 4),
  drawRect(57, 103, 14, 11, 3, INK),
  drawPath('M18 56 3 68l32 1Z', dark),
  drawPath('M14 64C14 8 112 2 120 62q1 14-14 13Z', main),
  drawLine('M15 64l92 10', dark, 6),
  drawLine('M32 46q6-10 16-14M58 44l12-15M80 48l12-12', INK, 6),
];

const drawHug = ([left, right]) => {
  const drawBody = ({shirt}) => [
    drawLine('M46 92v26M57 92v26', SLATE, 9),
    drawRect(37, 50, 28, 46, 11, shirt.main),
  ];
  const drawHead = ({skin, hair}) => [
    drawCircle(47, 33, 18, skin),
    drawPath('M28 36C24 6 68 6 65 29Q50 28 42 21 36 32 28 36Z', hair),
    drawLine('M41 36q3-4 6 0M53 36q3-4 6 0M45 42q5 5 10 0', INK, 1.6),
  ];
  const drawArm = ({skin, shirt}, y) => [
    drawLine(`M56 ${y}H80l11-5`, skin, 7.5),
    drawLine(`M43 58q1 ${y - 59} 15 ${y - 58}`, shirt.dark, 9),
  ];
  return [
    drawBody(left),
    mirrorFigure([drawBody(right), drawHead(right), drawArm(right, 80)]),
    drawHead(left),
    drawArm(left, 68),
  ];
};

const drawPiano = ({main, dark, light}) => [
  drawRect(14, 18, 100, 88, 3, main),
  drawRect(10, 14, 108, 7, 2, light),
  drawRect(48, 28, 32, 24, 1, WHITE),
  drawLine('M52 34h24M52 40h24M52 46h24', steel.dark, 1),
  drawRect(20, 80, 88, 22, 2, dark),
  drawRect(6, 57, 116, 23, 3, light),
  Array.from({length: 14}, (_, index) =>
    drawRect(11.5 + index * 7.5, 60, 6.8, 16, 1, WHITE),
  ),
  [1, 2, 4, 5, 6, 8, 9, 11, 12, 13].map(index =>
    drawRect(9 + index * 7.5, 60, 4.4, 10, 1, black.dark),
  ),
  addMirrorImage(drawRect(9, 79, 8, 35, 2, light)),
  [55, 64, 73].map(x => drawEllipse(x, 107, 3, 5, yellow.dark)),
];

const drawPlate = ({main, dark}) => [
  drawEllipse(64, 68, 58, 34, dark),
  drawEllipse(64, 64, 58, 34, enamel.light, enamel.dark),
  drawEllipse(64, 64, 53, 30, main),
  drawEllipse(64, 64, 49, 27, enamel.light),
  drawEllipse(64, 66, 36, 18, enamel.main, enamel.dark),
];

const drawRainbow = bandWidth =>
  RAINBOW_TONES.map(({main}, index) => {
    const radius = 60 - index * bandWidth;
    const innerRadius = radius - bandWidth - 0.3;
    return drawPath(
      `M${64 - radius} 94a${radius} ${radius} 0 0 1 ${2 * radius} 0H${64 + innerRadius}a${innerRadius} ${innerRadius} 0 0 0 ${-2 * innerRadius} 0Z`,
      main,
    );
  });

const drawSittingPerson = ({shirt, skin, hair}) => [
  drawLine('M34 46v74M34 88h42v32', oak.dark, 6),
  drawLine('M50 77h34v33', blue.dark, 14),
  drawRect(76, 113, 24, 10, 5, INK),
  drawRect(38, 40, 26, 40, 11, shirt.main),
  drawLine('M53 60l6 7h17', skin, 7),
  drawLine('M50 49l3 11', shirt.dark, 10),
  drawCircle(53, 24, 18, skin),
  drawPath('M36 32C26-2 74-4 71 18Q56 18 49 14q0 14-13 18Z', hair),
  [55, 65].map(x => drawCircle(x, 25, 2, INK)),
  drawLine('M55 32q5 4 10 0', INK, 1.6),
];

const drawTv = ({light}) => [
  addMirrorImage(drawLine('M32 92l-7 12', INK, 4)),
  drawRect(4, 22, 120, 72, 4, INK),
  drawRect(8, 26, 112, 63, 1, light),
  drawCircle(98, 42, 8, yellow.main),
  drawPath('M8 89V72q26-24 56-2 30-14 56 2v17Z', green.main),
];

const drawWind = ({main}) => [
  drawLine('M8 48h62a15 15 0 1 0-15-17', main, 6),
  drawLine('M16 66h88a14 14 0 1 0-14-16', main, 6),
  drawLine('M8 84h54a13 13 0 1 1-13 15', main, 6),
  drawPath('M88 96q10-16 30-10-8 20-30 10Z', green.main),
  drawPath('M14 30q6-16 24-14-4 18-24 14Z', orange.main),
];

const DRAWINGS = {
  bowl: {draw: drawBowl, variants: [sky, coral]},
  chicken: {draw: drawChicken, variants: [oak, enamel]},
  comb: {draw: drawComb, variants: [black, sky]},
  couch: {draw: drawCouch, variants: [teal, coral]},
  cup: {draw: drawCup, variants: [coral, teal]},
  doll: {
    draw: drawDoll,
    variants: [
      {dress: pink, skin: '#F9DDBD', hair: orange.dark},
      {dress: lilac, skin: '#AF7E57', hair: black.main},
    ],
  },
  helmet: {draw: drawHelmet, variants: [sky, red]},
  hugging: {
    draw: drawHug,
    variants: [
      [
        {shirt: teal, skin: '#AF7E57', hair: black.main},
        {shirt: yellow, skin: '#F9DDBD', hair: walnut.dark},
      ],
      [
        {shirt: coral, skin: '#E0BB95', hair: orange.dark},
        {shirt: sky, skin: '#8D6248', hair: black.main},
      ],
    ],
  },
  piano: {draw: drawPiano, variants: [black, walnut]},
  plate: {draw: drawPlate, variants: [blue, coral]},
  rainbow: {draw: drawRainbow, variants: [6.5, 4.5]},
  sitting: {
    draw: drawSittingPerson,
    variants: [
      {shirt: coral, skin: '#AF7E57', hair: black.main},
      {shirt: green, skin: '#F3CFA6', hair: walnut.dark},
    ],
  },
  tv: {draw: drawTv, variants: [sky]},
  wind: {draw: drawWind, variants: [sky, steel]},
};

module.exports = Object.entries(DRAWINGS).flatMap(
  ([conceptId, {draw, variants}]) =>
    variants.map((variant, index) => ({
      conceptId,
      variant: `drawn${index + 1}`,
      source: 'cardlark',
      layout: 'trimmed',
      render: () => createSvg(draw(variant)),
    })),
);
