const categoryPictures = require('../../categoryPictures');
const {
  createSkillFactory,
  getFirstPictureName,
} = require('../../conceptSkills');
const {MATCH_DEFAULTS, MATCH_METHOD} = require('./factories');

const COLORED_OBJECTS = ['balloon', 'shirt', 'cup', 'crayon'];
const SHAPE_COLORS = ['red', 'blue', 'yellow', 'green'];
const FIRST_COLORS = 'red blue yellow green orange purple';
const FIRST_SHAPES = 'circle square triangle star heart';

const createMatchSkill = ({sdText, getImageRefs, ...topic}) =>
  createSkillFactory({
    ...MATCH_DEFAULTS,
    method: MATCH_METHOD,
    getSdText: () => sdText,
    getImageRefs,
  })(topic);

const CATEGORY_TOPIC = {
  level: 3,
  note: 'The two pictures are different things from one group, such as a dog and a cow. Name the group after each match.',
  sdText: 'Find one from the same group.',
  getImageRefs: categoryId => categoryPictures[categoryId],
};

// In a pair skill, no picture may also go with a picture of another pair.
const PAIR_TOPIC = {
  level: 3,
  note: 'The two pictures are different things that belong together. After each match, say why they do.',
  sdText: 'What goes with this?',
  getImageRefs: pairId => pairId.split('_and_').map(getFirstPictureName),
};

module.exports = [
  {
    id: 'matching-colors',
    name: 'Match colors',
    level: 1,
    note: 'Name the color after each match.',
    conceptIds: `${FIRST_COLORS} pink brown black white`,
    sdText: 'Find the same color.',
    getImageRefs: color => [`color_${color}_paint`],
  },
  {
    id: 'matching-shapes',
    name: 'Match shapes',
    level: 1,
    note: 'Every shape is the same color, so only the shape can help.',
    conceptIds: `${FIRST_SHAPES} crescent rectangle oval`,
    sdText: 'Find the same shape.',
    getImageRefs: shape => [`shape_${shape}_blue`],
  },
  {
    id: 'matching-colors-of-objects',
    name: 'Match colors on different things',
    level: 2,
    note: 'A red cup goes with a red shirt: only the color counts.',
    conceptIds: `${FIRST_COLORS} pink brown`,
    sdText: 'Find one that is the same color.',
    getImageRefs: color =>
      COLORED_OBJECTS.map(object => `color_${color}_${object}`),
  },
  {
    id: 'matching-shapes-of-colors',
    name: 'Match shapes in different colors',
    level: 2,
    note: 'A red circle goes with a blue circle: only the shape counts.',
    conceptIds: `${FIRST_SHAPES} crescent rectangle oval diamond hexagon`,
    sdText: 'Find one that is the same shape.',
    getImageRefs: shape => SHAPE_COLORS.map(color => `shape_${shape}_${color}`),
  },
  {
    ...CATEGORY_TOPIC,
    id: 'matching-groups',
    name: 'Match by group',
    conceptIds: 'animal food clothing vehicle toy furniture',
  },
  {
    ...CATEGORY_TOPIC,
    id: 'matching-more-groups',
    name: 'Match by group: more groups',
    conceptIds: 'fruit bird tool instrument body_part flower building',
  },
  {
    ...PAIR_TOPIC,
    id: 'matching-pairs-everyday',
    name: 'Things that go together',
    conceptIds:
      'socks_and_shoe lock_and_key hammer_and_toolbox pencil_and_paper toothbrush_and_tooth baby_and_bottle rain_and_umbrella cake_and_candle',
  },
  {
    ...PAIR_TOPIC,
    id: 'matching-pairs-animals',
    name: 'What goes with the animal',
    conceptIds:
      'dog_and_bone monkey_and_banana rabbit_and_carrot bee_and_honey spider_and_spider_web bird_and_nest cow_and_milk sheep_and_yarn',
  },
  {
    ...PAIR_TOPIC,
    id: 'matching-pairs-people',
    name: 'What goes with the person',
    conceptIds:
      'firefighter_and_fire_truck doctor_and_stethoscope farmer_and_tractor astronaut_and_rocket pilot_and_airplane teacher_and_school singer_and_microphone princess_and_castle',
  },
  {
    ...PAIR_TOPIC,
    id: 'matching-pairs-more',
    name: 'More things that go together',
    conceptIds:
      'bread_and_butter needle_and_thread train_and_train_tracks toilet_and_toilet_paper moon_and_star ship_and_anchor car_and_gas_pump saw_and_log paint_and_paintbrush envelope_and_mailbox computer_and_computer_mouse',
  },
].map(createMatchSkill);
