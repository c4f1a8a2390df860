const {isPlural} = require('../../concepts/labels');
const {createSkillFactory, parseConceptCards} = require('../../conceptSkills');
const {NAMING_METHOD, getNamingResponse} = require('./factories');

const NAMING_DEFAULTS = {domain: 'Naming', presentation: 'picture'};

const createPhotoSkill = createSkillFactory({
  ...NAMING_DEFAULTS,
  method: `${NAMING_METHOD} Photos show whether a word learned from drawings carries over to the real animal.`,
  getSdText: (word, conceptId) =>
    isPlural(conceptId) ? 'What animals are these?' : 'What animal is this?',
  getTargetResponse: getNamingResponse,
  getImageRefs: conceptId => [`${conceptId}_photo`],
});

const createSentenceSkill = ({note, table, ...skill}) => ({
  ...skill,
  ...NAMING_DEFAULTS,
  description: `${NAMING_METHOD} ${note}`,
  cards: parseConceptCards(table),
});

module.exports = [
  ...[
    {
      id: 'naming-photos-familiar',
      name: 'Familiar animals in photos',
      level: 2,
      conceptIds: 'dog cat cow duck sheep pig horses chickens bird owl',
    },
    {
      id: 'naming-photos-wild',
      name: 'Wild animals in photos',
      level: 3,
      conceptIds:
        'giraffes panda kangaroo koala polar_bear crab parrot crocodile lizard hedgehog moose bison',
    },
  ].map(createPhotoSkill),
  ...[
    {
      id: 'naming-i-see',
      name: 'Sentences with “I see”',
      level: 2,
      note: 'Use pictures your child can already name. Start the sentence for them at first.',
      table: `
        dog | What do you see? | I see a dog
        ball | What do you see? | I see a ball
        car | What do you see? | I see a car
        cookie | What do you see? | I see a cookie
        fish | What do you see? | I see a fish
        tree | What do you see? | I see a tree
        house | What do you see? | I see a house
        apple | What do you see? | I see an apple
        elephant | What do you see? | I see an elephant
        bubbles | What do you see? | I see bubbles`,
    },
    {
      id: 'naming-parts',
      name: 'Parts of things',
      level: 3,
      note: 'Point to the part on the picture as you ask.',
      table: `
        car | What is this part? (Point to a wheel.) | Wheel
        house | What is this part? (Point to the roof.) | Roof
        dog | What is this part? (Point to the tail.) | Tail
        airplane | What is this part? (Point to a wing.) | Wing
        elephant | What is this part? (Point to the trunk.) | Trunk
        duck | What is this part? (Point to the beak.) | Beak or bill
        turtle | What is this part? (Point to the shell.) | Shell
        shirt | What is this part? (Point to a sleeve.) | Sleeve
        sunflower | What is this part? (Point to a petal.) | Petal
        shark | What is this part? (Point to a fin.) | Fin
        door | What is this part? (Point to the knob.) | Knob or handle
        lion | What is this part? (Point to the mane.) | Mane`,
    },
    {
      id: 'naming-action-sentences',
      name: 'Actions in sentences',
      level: 3,
      note: 'Accept any full sentence that fits, with “he,” “she,” “they” or a word such as “the boy.”',
      table: `
        running | Tell me what is happening. | The person is running
        swimming | Tell me what is happening. | The person is swimming
        sleeping | Tell me what is happening. | The person is sleeping
        dancing | Tell me what is happening. | The person is dancing
        climbing | Tell me what is happening. | The person is climbing
        riding_a_bike | Tell me what is happening. | The person is riding a bike
        taking_a_bath | Tell me what is happening. | The person is taking a bath
        throwing | Tell me what is happening. | The person is throwing a ball
        feeding_a_baby | Tell me what is happening. | The person is feeding a baby
        holding_hands | Tell me what is happening. | They are holding hands`,
    },
    {
      id: 'naming-describing',
      name: 'Describing a picture',
      level: 3,
      note: 'Ask for the name and two more things about it. The card gives an example; anything true counts.',
      table: `
      dog | Tell me about it. | A dog has a tail and barks
      banana | Tell me about it. | A banana is a yellow fruit
      car | Tell me about it. | A car has wheels and you drive it
      ball | Tell me about it. | A ball is round and you kick it
      ice_cream | Tell me about it. | Ice cream is cold and sweet
      fish | Tell me about it. | A fish has fins and swims
      bed | Tell me about it. | A bed is soft and you sleep in it
      elephant | Tell me about it. | An elephant is big and has a trunk
      airplane | Tell me about it. | An airplane has wings and flies
      tree | Tell me about it. | A tree is tall and has leaves
      scissors | Tell me about it. | Scissors are sharp and cut paper
      snowman | Tell me about it. | A snowman is cold and made of snow`,
    },
  ].map(createSentenceSkill),
];
