const {mapValues} = require('lodash');

const {getFirstPictureName} = require('./conceptSkills');
const {splitWords} = require('./skillTables');

// Categories overlap (a bird is an animal), so one skill uses disjoint ones.
const CATEGORY_MEMBERS = {
  animal: 'dog cow elephant cat horse lion',
  food: 'pizza apple sandwich cookie carrot cheese',
  clothing: 'shirt pants socks dress coat shorts',
  vehicle: 'car bus airplane train truck boat',
  toy: 'ball kite yo_yo puzzle',
  furniture: 'bed chair couch',
  fruit: 'apple banana grapes strawberry pear orange',
  vegetable: 'carrot broccoli corn lettuce peas potato',
  drink: 'milk juice coffee tea',
  dessert: 'cake ice_cream cookie cupcake pie',
  tool: 'hammer saw screwdriver wrench shovel',
  instrument: 'guitar drum trumpet violin piano',
  body_part: 'hand foot ear nose eye',
  bird: 'owl duck parrot eagle flamingo',
  insect: 'ant bee ladybug butterfly grasshopper',
  reptile: 'snake lizard crocodile turtle',
  flower: 'rose tulip sunflower',
  building: 'house school hospital castle store',
};

/** Maps each category id to one picture name per member. */
module.exports = mapValues(CATEGORY_MEMBERS, conceptIds =>
  splitWords(conceptIds).map(getFirstPictureName),
);
