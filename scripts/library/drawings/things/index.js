const {upperFirst} = require('lodash');

const {defineOriginal, mirrorFigure, positionFigure} = require('../svg');

const THINGS = {
  ...require('./clothes'),
  ...require('./furniture'),
  ...require('./household'),
  ...require('./kitchen'),
  ...require('./play'),
};

// Mirroring would reverse the letters on the blocks and the hot and cold taps.
const UNMIRRORED_THING_IDS = ['blocks', 'sink'];

const getThingWord = thingId => thingId.replaceAll('_', ' ');

const getThingPictureNames = thingId =>
  THINGS[thingId].variants.map((_, index) => `drawn_${thingId}_${index + 1}`);

/** Returns the figure of `thingId`. Variants after the first are recolored and mirrored. */
const drawThing = (thingId, variantIndex = 0) => {
  const {draw, variants} = THINGS[thingId];
  const figure = draw(variants[variantIndex]);
  return variantIndex > 0 && !UNMIRRORED_THING_IDS.includes(thingId)
    ? mirrorFigure(figure)
    : figure;
};

const drawings = Object.keys(THINGS).flatMap(thingId =>
  getThingPictureNames(thingId).map((name, variantIndex) =>
    defineOriginal(name, upperFirst(getThingWord(thingId)), () =>
      positionFigure(drawThing(thingId, variantIndex), 64, 64, 124),
    ),
  ),
);

module.exports = {drawThing, drawings, getThingPictureNames, getThingWord};
