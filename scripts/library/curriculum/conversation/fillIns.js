const {capitalize, kebabCase} = require('lodash');

const {parseTable} = require('../../skillTables');

/** Parses rows of `sentence stem | completion`. The card key is the completion. */
const parseFillInCards = table =>
  parseTable(table).map(([stem, completion]) => ({
    key: kebabCase(completion),
    sdText: `${stem}...`,
    targetResponse: capitalize(completion),
  }));

module.exports = [
  {
    id: 'conversation-play-fill-ins',
    name: 'Finishes play phrases',
    level: 1,
    description:
      'Use each phrase in a game many times first. Then stop before the last word, look expectant and wait. If nothing comes in 3 seconds, say the word yourself and carry on with the fun.',
    cards: parseFillInCards(`
  Ready, set | go
  One, two | three
  Peek-a | boo
  Uh | oh
  Up and | down
  Hip, hip | hooray
  Give me a high | five
  Knock | knock
  Hide and | seek
  Three, two, one, blast | off
`),
  },
  {
    id: 'conversation-song-fill-ins',
    name: 'Finishes lines of songs',
    level: 1,
    description:
      'Choose songs that your child knows and likes. Sing the line with its actions and pause before the last word. Keep singing as soon as your child fills it in.',
    cards: parseFillInCards(`
  Twinkle, twinkle, little | star
  Old MacDonald had a | farm
  Row, row, row your | boat
  The wheels on the bus go round and | round
  The itsy bitsy | spider
  Head, shoulders, knees and | toes
  If you're happy and you know it, clap your | hands
  Mary had a little | lamb
  Baa, baa, black | sheep
  Happy birthday to | you
  Rain, rain, go | away
  Ashes, ashes, we all fall | down
  Five little monkeys jumping on the | bed
  Humpty Dumpty sat on a | wall
`),
  },
  {
    id: 'conversation-animal-sounds',
    name: 'Makes animal sounds',
    level: 1,
    description:
      'Begin with a toy animal in your hand, make its sound together, then pause for your child to make it alone. Put the toy out of sight once that is easy. Any usual version of the sound counts.',
    cards: parseFillInCards(`
  A cow says | moo
  A dog says | woof
  A cat says | meow
  A sheep says | baa
  A duck says | quack
  A pig says | oink
  A horse says | neigh
  A lion says | roar
  A bird says | tweet
  A snake says | hiss
  A bee says | buzz
  A frog says | ribbit
  An owl says | hoo
  A mouse says | squeak
  A rooster says | cock-a-doodle-doo
`),
  },
  {
    id: 'conversation-routine-fill-ins',
    name: 'Finishes everyday phrases',
    level: 1,
    description:
      'Teach each phrase during the routine itself, with the item in view, and later at other times. The card shows a common ending; any ending that makes sense is correct.',
    cards: parseFillInCards(`
  Wash your | hands
  Brush your | teeth
  Put on your socks and | shoes
  Open the | door
  Turn on the | light
  Read a | book
  Kick the | ball
  Sing a | song
  Blow your | nose
  Comb your | hair
  Zip up your | coat
  Good night. Go to | sleep
`),
  },
  {
    id: 'conversation-object-fill-ins',
    name: 'Finishes sentences with an object',
    level: 2,
    description:
      'Say the sentence and pause. Prompt by showing the object or saying its first sound, then fade that help. Any object that fits the sentence is correct.',
    cards: parseFillInCards(`
  You sleep in a | bed
  You sit on a | chair
  You drink from a | cup
  You eat soup with a | spoon
  You cut paper with | scissors
  You color with a | crayon
  You dry off with a | towel
  You wash your hands with | soap
  You sweep with a | broom
  You unlock a door with a | key
  You rest your head on a | pillow
  You tell time with a | clock
  You dig with a | shovel
  You call someone on a | phone
`),
  },
  {
    id: 'conversation-action-fill-ins',
    name: 'Finishes sentences with an action',
    level: 2,
    description:
      'These turn familiar sentences around, so your child supplies the action. Act it out as a prompt, then make the gesture smaller each time. Any action that fits is correct.',
    cards: parseFillInCards(`
  A bed is where you | sleep
  Food is something you | eat
  Water is something you | drink
  A book is something you | read
  A song is something you | sing
  You use scissors to | cut
  You use a pencil to | write
  You use a stove to | cook
  You go in a pool to | swim
  You get on a trampoline to | jump
  Birds use their wings to | fly
  You use your eyes to | see
  You use your ears to | hear
  You use your nose to | smell
`),
  },
  {
    id: 'conversation-word-pairs',
    name: 'Finishes word pairs',
    level: 2,
    description:
      'Say the first half with a rising voice and wait. Showing the two things together helps at first. Accept any partner that makes sense in your home.',
    cards: parseFillInCards(`
  Shoes and | socks
  Peanut butter and | jelly
  Macaroni and | cheese
  Milk and | cookies
  Salt and | pepper
  Knife and | fork
  Soap and | water
  Table and | chairs
  Bat and | ball
  Pencil and | paper
  Brother and | sister
  Thunder and | lightning
`),
  },
  {
    id: 'conversation-analogies',
    name: 'Finishes comparisons',
    level: 3,
    description:
      'Stress the words that change between the two halves. If your child is stuck, ask the second half as a plain question, then say the whole comparison again.',
    cards: parseFillInCards(`
  A bird flies, and a fish | swims
  Fire is hot, and ice is | cold
  An elephant is big, and a mouse is | small
  A banana is yellow, and a strawberry is | red
  A hat goes on your head, and shoes go on your | feet
  A baby dog is a puppy, and a baby cat is a | kitten
  A rabbit is fast, and a turtle is | slow
  A rock is hard, and a pillow is | soft
  A car goes on the road, and a boat goes on the | water
  A hand has fingers, and a foot has | toes
  A dog has fur, and a bird has | feathers
  Candy is sweet, and a lemon is | sour
`),
  },
];
