const {times, upperFirst} = require('lodash');

const {COLORS, TONES} = require('./palette');
const {
  defineOriginal,
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  getPolarPoint,
  transformFigure,
} = require('./svg');

const SHAPE_COLORS = ['red', 'blue', 'yellow', 'green'];
const SOLID_COLORS = ['sky', 'coral'];

/** Returns a closed path of `vertexCount` vertices whose distances from the center cycle through `radii`. */
const getPolygonPath = (vertexCount, radii, startDegrees = 0) =>
  `M${times(vertexCount, index => getPolarPoint(radii[index % radii.length], startDegrees + (index * 360) / vertexCount)).join('L')}Z`;

const fillPath =
  pathData =>
  ({main, dark}) =>
    drawPath(pathData, main, dark);
const shiftDown = (offset, drawFigure) => tones =>
  transformFigure(`translate(0 ${offset})`, drawFigure(tones));

const SHAPES = {
  circle: ({main, dark}) => drawCircle(64, 64, 52, main, dark),
  square: ({main, dark}) => drawRect(17, 17, 94, 94, 0, main, dark),
  triangle: fillPath('M64 15l55 95H9Z'),
  star: shiftDown(5, fillPath(getPolygonPath(10, [58, 24]))),
  heart: fillPath(
    'M64 114C36 92 10 72 10 44c0-32 42-38 54-8 12-30 54-24 54 8 0 28-26 48-54 70Z',
  ),
  rectangle: ({main, dark}) => drawRect(8, 35, 112, 58, 0, main, dark),
  oval: ({main, dark}) => drawEllipse(64, 64, 56, 34, main, dark),
  diamond: fillPath('M64 8l37 56-37 56-37-56Z'),
  crescent: fillPath('M92 15a53 53 0 1 0 0 98 50 50 0 0 1 0-98Z'),
  pentagon: shiftDown(5, fillPath(getPolygonPath(5, [56]))),
  hexagon: fillPath(getPolygonPath(6, [56], 30)),
  octagon: fillPath(getPolygonPath(8, [56], 22.5)),
};

const SOLIDS = {
  sphere: ({main, dark, light}) => [
    `<radialGradient id="shading" cx=".35" cy=".3" r=".75"><stop stop-color="${light}"/><stop offset=".5" stop-color="${main}"/><stop offset="1" stop-color="${dark}"/></radialGradient>`,
    drawEllipse(68, 112, 36, 6, '#00000022'),
    drawCircle(64, 62, 50, 'url(#shading)'),
  ],
  cube: ({main, dark, light}) => [
    drawPath('M14 42h72v72H14Z', main, dark),
    drawPath('M14 42l28-26h72L86 42Z', light, dark),
    drawPath('M86 42l28-26v72l-28 26Z', dark, dark),
  ],
  cone: ({main, dark, light}) => [
    drawPath('M64 10l42 90a42 16 0 0 1-84 0Z', main, dark),
    drawPath('M64 10l42 90q-2 10-20 13.6Z', dark),
    drawLine('M58 36 38 98', light, 4),
  ],
  cylinder: ({main, dark, light}) => [
    drawPath('M26 26v76a38 14 0 0 0 76 0V26Z', main, dark),
    drawPath('M88 30v83q13-4 14-11V26Z', dark),
    drawEllipse(64, 26, 38, 14, light, dark),
    drawLine('M38 48v52', light, 4),
  ],
  pyramid: ({main, dark}) => [
    drawPath('M64 12 10 98l68 16Z', main, dark),
    drawPath('M64 12l14 102 40-26Z', dark, dark),
  ],
};

const drawShape = (shape, color) => SHAPES[shape](COLORS[color]);

const getShapePictureNames = shape =>
  SHAPE_COLORS.map(color => `shape_${shape}_${color}`);
const getSolidPictureNames = solid =>
  SOLID_COLORS.map((_, index) => `solid_${solid}_${index + 1}`);

const drawings = [
  ...Object.keys(SHAPES).flatMap(shape =>
    getShapePictureNames(shape).map((name, index) =>
      defineOriginal(name, `${upperFirst(SHAPE_COLORS[index])} ${shape}`, () =>
        drawShape(shape, SHAPE_COLORS[index]),
      ),
    ),
  ),
  ...Object.entries(SOLIDS).flatMap(([solid, drawSolid]) =>
    getSolidPictureNames(solid).map((name, index) =>
      defineOriginal(name, upperFirst(solid), () =>
        drawSolid(TONES[SOLID_COLORS[index]]),
      ),
    ),
  ),
];

module.exports = {
  SHAPE_COLORS,
  drawShape,
  drawings,
  getShapePictureNames,
  getSolidPictureNames,
};
