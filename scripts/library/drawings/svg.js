const {SVG_NAMESPACES, getIconSvg} = require('../icons');

// All coordinates are in a square viewBox of CANVAS_SIZE units. A "figure" is
// SVG markup, or a nested array of markup, that fills that viewBox.
const CANVAS_SIZE = 128;
const CANVAS_CENTER = CANVAS_SIZE / 2;

const joinMarkup = figure => [figure].flat(Infinity).join('');

const getPaintAttributes = (fill, outline) =>
  outline
    ? `fill="${fill}" stroke="${outline}" stroke-width="1.6" stroke-linejoin="round"`
    : `fill="${fill}"`;

const drawRect = (x, y, width, height, radius, fill, outline) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" ${getPaintAttributes(fill, outline)}/>`;

const drawEllipse = (x, y, radiusX, radiusY, fill, outline) =>
  `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" ${getPaintAttributes(fill, outline)}/>`;

const drawCircle = (x, y, radius, fill, outline) =>
  drawEllipse(x, y, radius, radius, fill, outline);

const drawPath = (pathData, fill, outline) =>
  `<path d="${pathData}" ${getPaintAttributes(fill, outline)}/>`;

const drawLine = (pathData, color, width) =>
  `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

const transformFigure = (transform, figure) =>
  `<g transform="${transform}">${joinMarkup(figure)}</g>`;

/** Scales `figure` to `size` units and centers it on (`x`, `y`). */
const positionFigure = (figure, x, y, size) =>
  transformFigure(
    `translate(${x - size / 2} ${y - size / 2}) scale(${size / CANVAS_SIZE})`,
    figure,
  );

const rotateFigure = (degrees, figure) =>
  transformFigure(
    `rotate(${degrees} ${CANVAS_CENTER} ${CANVAS_CENTER})`,
    figure,
  );

const mirrorFigure = figure =>
  transformFigure(`translate(${CANVAS_SIZE} 0) scale(-1 1)`, figure);

/** Returns the Noto Emoji icon `iconName` as a figure. */
const drawIcon = iconName =>
  getIconSvg(`noto:${iconName}`, {width: CANVAS_SIZE, height: CANVAS_SIZE});

/** Returns [x, y] at `radius` from the canvas center, `degrees` clockwise from the top. */
const getPolarPoint = (radius, degrees) => {
  const radians = (degrees * Math.PI) / 180;
  return [
    CANVAS_CENTER + radius * Math.sin(radians),
    CANVAS_CENTER - radius * Math.cos(radians),
  ];
};

/** Centers `figures` on a horizontal line at `y`, `pitch` units apart. */
const arrangeRow = (figures, {x = CANVAS_CENTER, y, pitch, size}) =>
  figures.map((figure, index) =>
    positionFigure(
      figure,
      x + (index - (figures.length - 1) / 2) * pitch,
      y,
      size,
    ),
  );

const createSvg = figure =>
  `<svg ${SVG_NAMESPACES} viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${joinMarkup(figure)}</svg>`;

const defineDrawing = source => (name, label, drawFigure) => ({
  name,
  label,
  source,
  render: () => createSvg(drawFigure()),
});

/** Defines a picture that contains no third-party art. */
const defineOriginal = defineDrawing('cardlark');

/** Defines a picture that contains Noto Emoji icons and keeps their credit. */
const defineComposition = defineDrawing('noto');

module.exports = {
  arrangeRow,
  createSvg,
  defineComposition,
  defineOriginal,
  drawCircle,
  drawEllipse,
  drawIcon,
  drawLine,
  drawPath,
  drawRect,
  getPolarPoint,
  mirrorFigure,
  positionFigure,
  rotateFigure,
  transformFigure,
};
