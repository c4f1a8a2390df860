const {drawIcon} = require('./svg');
const {drawThing} = require('./things');

// Object ids are the child's word. An id that is absent here is also the icon's name.
const ICON_NAMES = {
  apple: 'red-apple',
  ball: 'basketball',
  bee: 'honeybee',
  bike: 'bicycle',
  book: 'closed-book',
  cap: 'billed-cap',
  car: 'automobile',
  chick: 'front-facing-baby-chick',
  corn: 'ear-of-corn',
  flower: 'tulip',
  ladybug: 'lady-beetle',
  orange: 'tangerine',
  pants: 'jeans',
  saw: 'carpentry-saw',
  sheep: 'ewe',
  shirt: 't-shirt',
  shoe: 'running-shoe',
  teddy_bear: 'teddy-bear',
  train: 'locomotive',
  tree: 'deciduous-tree',
};

const THING_IDS = ['blocks', 'dresser', 'glue', 'stacking_rings', 'table'];

const drawObject = objectId =>
  THING_IDS.includes(objectId)
    ? drawThing(objectId)
    : drawIcon(ICON_NAMES[objectId] ?? objectId);

const IRREGULAR_PLURALS = {
  butterfly: 'butterflies',
  bus: 'buses',
  fish: 'fish',
  sheep: 'sheep',
  strawberry: 'strawberries',
};

/** Returns the word for `objectId`, in the plural unless `count` is 1. */
const getObjectWord = (objectId, count = 1) => {
  const word = objectId.replaceAll('_', ' ');
  return count === 1 ? word : (IRREGULAR_PLURALS[objectId] ?? `${word}s`);
};

const formatQuantity = (count, objectId) =>
  `${count} ${getObjectWord(objectId, count)}`;

module.exports = {drawObject, formatQuantity, getObjectWord};
