const {upperFirst} = require('lodash');

const IRREGULAR_WORDS = {
  christmas_tree: 'Christmas tree',
  earth: 'Earth',
  ferris_wheel: 'Ferris wheel',
  flip_flop: 'flip-flop',
  santa: 'Santa',
  statue_of_liberty: 'Statue of Liberty',
  tv: 'TV',
  x_ray: 'X-ray',
  yo_yo: 'yo-yo',
};

// prettier-ignore
const PLURAL_CONCEPT_IDS = new Set([
  'bags', 'ballet_shoes', 'beans', 'blueberries', 'bowling_pins', 'bricks',
  'bubbles', 'cherries', 'chickens', 'chopsticks', 'fireworks', 'footprints',
  'fries', 'giraffes', 'glasses', 'gloves', 'goggles', 'grapes', 'headphones',
  'horses', 'lungs', 'maracas', 'music_notes', 'noodles', 'pancakes', 'pants',
  'paw_prints', 'peas', 'scissors', 'shorts', 'socks', 'sunglasses',
  'train_tracks',
]);

const isPlural = conceptId => PLURAL_CONCEPT_IDS.has(conceptId);

/** Returns the concept's word as it is written inside a sentence. */
const getWord = conceptId =>
  IRREGULAR_WORDS[conceptId] ?? conceptId.replaceAll('_', ' ');

const getLabel = conceptId => upperFirst(getWord(conceptId));

module.exports = {getLabel, getWord, isPlural};
