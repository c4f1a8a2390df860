const {groupBy} = require('lodash');

const catalogPictures = require('./catalogPictures');
const drawnPictures = require('./drawnPictures');
const facePictures = require('./facePictures');
const figurePictures = require('./figurePictures');
const {getLabel, getWord} = require('./labels');

const conceptPictures = [
  ...drawnPictures,
  ...figurePictures,
  ...catalogPictures,
  ...facePictures,
].map(picture => ({
  ...picture,
  name: `${picture.conceptId}_${picture.variant}`,
  label: getLabel(picture.conceptId),
}));

const picturesByConceptId = groupBy(conceptPictures, 'conceptId');

/** Returns the names of a concept's pictures, the most recognizable first. */
const getPictureNames = conceptId => {
  const pictures = picturesByConceptId[conceptId];
  if (!pictures) {
    throw new Error(`Unknown conceptId "${conceptId}"`);
  }
  return pictures.map(picture => picture.name);
};

module.exports = {conceptPictures, getLabel, getPictureNames, getWord};
