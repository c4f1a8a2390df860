const {upperFirst} = require('lodash');

const IRREGULAR_WORDS = {
  christmas_tree: 'Christmas tree',
  earth: 'Earth',
  ferris_wheel: 'Ferris wheel',
  flip_flop: 'flip-flop',
  pinata: 'piñata',
  santa: 'Santa',
  statue_of_liberty: 'Statue of Liberty',
  tv: 'TV',
  x_ray: 'X-ray',
  yo_yo: 'yo-yo',
};

/** Returns the concept's word as it is written inside a sentence. */
const getWord = conceptId =>
  IRREGULAR_WORDS[conceptId] ?? conceptId.replaceAll('_', ' ');

const getLabel = conceptId => upperFirst(getWord(conceptId));

module.exports = {getLabel, getWord};
