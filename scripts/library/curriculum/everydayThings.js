const {capitalize, kebabCase} = require('lodash');

const {getThingPictureNames, getThingWord} = require('../drawings/things');
const {
  addResponseModeNote,
  parseCards,
  parseTable,
  splitWords,
} = require('../skillTables');

const PLURAL_THING_IDS = splitWords(
  'blocks curtains mittens pajamas stacking_rings stairs tissues',
);

// Each group is also a choice skill, so things that contain or resemble each other stay in
// separate groups: desk and table, sweater and pajamas, button and remote.
const THING_GROUPS = [
  {
    id: 'home',
    topic: 'furniture and more at home',
    level: 1,
    thingIds:
      'table pillow lamp stairs towel pajamas rug fan crib dresser bookshelf curtains',
  },
  {
    id: 'play',
    topic: 'things to play with',
    level: 1,
    thingIds:
      'blocks swing pool wagon trampoline sandbox seesaw stacking_rings jump_rope pinwheel xylophone',
  },
  {
    id: 'kitchen',
    topic: 'kitchen appliances and cookware',
    level: 2,
    thingIds:
      'fork fridge sink stove pot pan microwave toaster blender pitcher',
  },
  {
    id: 'dressing',
    topic: 'things for getting ready',
    level: 2,
    thingIds:
      'hairbrush toothpaste sweater mittens belt skirt button zipper hanger tissues',
  },
  {
    id: 'classroom',
    topic: 'classroom things',
    level: 2,
    thingIds: 'marker glue tape lunch_box water_bottle desk eraser tablet',
  },
  {
    id: 'household',
    topic: 'things around the house and yard',
    level: 2,
    thingIds: 'vacuum remote stroller washing_machine bench fence',
  },
];

const ROOM_IDS = splitWords(
  'kitchen bathroom bedroom playground living_room classroom laundry_room',
);

const createCard = (id, sdText, imageRefs) => ({
  key: kebabCase(id),
  sdText,
  targetResponse: capitalize(getThingWord(id)),
  imageRefs,
});
const createThingCard = (thingId, sdText) =>
  createCard(thingId, sdText, getThingPictureNames(thingId));
const createRoomCard = (roomId, sdText) =>
  createCard(roomId, sdText, [`room_${roomId}`]);

const defineListeningSkill = skill => ({
  ...skill,
  domain: 'Listening',
  presentation: 'choice',
});
const defineNamingSkill = skill =>
  addResponseModeNote({...skill, domain: 'Naming', presentation: 'picture'});

const createGroupSkills = ({id, topic, level, thingIds}) => [
  defineListeningSkill({
    id: `listening-everyday-${id}`,
    name: `Find ${topic}`,
    level,
    description:
      'Start with the things that your child uses most. Point to the right picture as a prompt, then wait longer before pointing. Afterward, go and find the real one together.',
    cards: splitWords(thingIds).map(thingId =>
      createThingCard(thingId, `Touch the ${getThingWord(thingId)}.`),
    ),
  }),
  defineNamingSkill({
    id: `naming-everyday-${id}`,
    name: capitalize(topic),
    level,
    description:
      'Teach a few at a time. Give the word right away at first, then only its first sound, then wait. The word that your family uses is correct too.',
    cards: splitWords(thingIds).map(thingId =>
      createThingCard(
        thingId,
        PLURAL_THING_IDS.includes(thingId)
          ? 'What are these?'
          : 'What is this?',
      ),
    ),
  }),
];

module.exports = [
  ...THING_GROUPS.flatMap(createGroupSkills),
  defineListeningSkill({
    id: 'listening-everyday-rooms',
    name: 'Find rooms and everyday places',
    level: 2,
    description:
      'Point out one thing that gives the place away, such as the bed or the stove. Take the device to the real room and compare.',
    cards: ROOM_IDS.map(roomId =>
      createRoomCard(roomId, `Touch the ${getThingWord(roomId)}.`),
    ),
  }),
  defineNamingSkill({
    id: 'naming-everyday-rooms',
    name: 'Rooms and everyday places',
    level: 2,
    description:
      'If your child names one object in the picture, agree and ask where you would find it. Name rooms as you walk into them during the day.',
    cards: ROOM_IDS.map(roomId =>
      createRoomCard(roomId, 'What place is this?'),
    ),
  }),
  defineListeningSkill({
    id: 'listening-everyday-uses',
    name: 'Find household things by what they do',
    level: 3,
    description:
      'Teach this once your child can find these things by name. Add the name as a prompt, then leave it out. Talk about what each one does as you use it.',
    cards: parseTable(`
  pillow | Which one do you rest your head on?
  towel | Which one do you dry off with after a bath?
  fridge | Which one keeps food cold?
  hairbrush | Which one do you use to fix your hair?
  lamp | Which one lights up a room?
  toaster | Which one makes bread warm and crunchy?
  vacuum | Which one cleans the carpet?
  washing_machine | Which one gets clothes clean?
  glue | Which one sticks paper together?
  remote | Which one changes the TV channel?
  eraser | Which one takes pencil marks away?
  mittens | Which ones keep your hands warm?
`).map(([thingId, sdText]) => createThingCard(thingId, sdText)),
  }),
  defineNamingSkill({
    id: 'naming-everyday-scenes',
    name: 'Questions about a room',
    level: 3,
    description:
      'Look over the whole picture together first. As a prompt, circle the part that holds the answer with your finger. Any answer that is true of the picture counts, such as “a shirt and socks” for “clothes.”',
    cards: parseCards(`
  stove | What is on the stove? | A pot | room_kitchen
  dresser | What is on the dresser? | A lamp | room_bedroom
  table | What is on the table? | A TV | room_living_room
  couch | What color is the couch? | Blue | room_living_room
  sink | What is on the wall above the sink? | A mirror | room_bathroom
  tub | What is in the bathtub? | Bubbles | room_bathroom
  sky | What is shining in the sky? | The sun | room_playground
  chairs | How many chairs are there? | Two | room_classroom
  line | What is hanging on the line? | Clothes | room_laundry_room
  bedroom | What do you do in this room? | Sleep | room_bedroom
`),
  }),
];
