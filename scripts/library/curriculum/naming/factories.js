const {getLabel, isPlural} = require('../../concepts/labels');
const {createSkillFactory} = require('../../conceptSkills');
const {splitWords} = require('../../skillTables');

const NAMING_METHOD =
  'Show the picture and ask the question once. Wait about three seconds. If your child needs help, say the answer and let them copy you, then give less help each time. A spoken word, a close try, a sign or a speech device all count, and so does another right name for the picture. If the word is true but too wide, such as “bird” for a parrot, agree and ask, “What kind?”';

// "What is it?" has more than one right answer for the pictures of these concepts.
const LOCATION_CONCEPT_IDS = splitWords(
  'bank beach campsite church circus city desert factory hospital island school stadium store train_station',
);
const WEATHER_CONCEPT_IDS = splitWords('rain snow wind');
const POINTING_TARGETS = {
  bowling_pins: 'the pins',
  coffee: 'the drink',
  finger: 'the raised finger',
  fishing_pole: 'the pole',
  fried_egg: 'the egg',
  hockey_stick: 'the stick',
  lemur: 'the animal in the middle',
  lightning: 'the bolt',
  milk: 'the drink',
  needle: 'the needle',
  nest: 'the nest',
  paddle: 'the paddle',
  river: 'the water',
  snorkel: 'the tube',
  tea: 'the drink',
  tennis_racket: 'the racket',
  thumb: 'the thumb',
  tie: 'the tie',
  tongue: 'the tongue',
};

// The pictures of these concepts fit a second answer equally well.
const ALTERNATIVE_RESPONSES = {
  blackbird: 'crow',
  bison: 'buffalo',
  bolt: 'screw',
  bouncing_a_ball: 'playing basketball',
  bull: 'cow',
  calm: 'happy',
  chipmunk: 'squirrel',
  coffee: 'hot chocolate',
  crocodile: 'alligator',
  curry: 'rice',
  dumpling: 'empanada',
  excited: 'happy',
  flying_disc: 'Frisbee',
  goal: 'net',
  grasshopper: 'cricket',
  kimono: 'robe',
  leopard: 'cheetah',
  llama: 'alpaca',
  lotion: 'soap',
  loved: 'happy',
  moped: 'scooter',
  mouth: 'lips',
  noodles: 'ramen',
  paint: 'palette',
  prince: 'king',
  princess: 'queen',
  pudding: 'flan',
  radish: 'beet',
  raising_a_hand: 'waving',
  rat: 'mouse',
  sari: 'dress',
  scared: 'worried',
  sneezing: 'blowing their nose',
  soup: 'stew',
  sprout: 'plant',
  subway: 'train',
  sunrise: 'sunset',
  video_game: 'controller',
  water: 'drop',
  wheel: 'tire',
};

const getNamingResponse = conceptId =>
  [getLabel(conceptId), ALTERNATIVE_RESPONSES[conceptId]]
    .filter(Boolean)
    .join(' or ');

const getObjectSdText = (word, conceptId) => {
  if (LOCATION_CONCEPT_IDS.includes(conceptId)) {
    return 'What place is this?';
  }
  if (WEATHER_CONCEPT_IDS.includes(conceptId)) {
    return 'What kind of weather is this?';
  }
  const question = isPlural(conceptId) ? 'What are these?' : 'What is it?';
  const pointingTarget = POINTING_TARGETS[conceptId];
  return pointingTarget
    ? `${question} (Point to ${pointingTarget}.)`
    : question;
};

const createNamingFactory = getSdText =>
  createSkillFactory({
    domain: 'Naming',
    presentation: 'picture',
    method: NAMING_METHOD,
    getSdText,
    getTargetResponse: getNamingResponse,
  });

module.exports = {
  NAMING_METHOD,
  createActionSkill: createNamingFactory(() => 'What are they doing?'),
  createFeelingSkill: createNamingFactory(() => 'How do they feel?'),
  createObjectSkill: createNamingFactory(getObjectSdText),
  createPersonSkill: createNamingFactory(() => 'Who is it?'),
  getNamingResponse,
};
