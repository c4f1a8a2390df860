const {kebabCase} = require('lodash');

const {defineSkills, parseTable, splitWords} = require('../skillTables');

/** Parses rows of `key | modeled action | targetResponse`. */
const parseActionCards = table =>
  parseTable(table).map(([key, action, targetResponse]) => ({
    key,
    sdText: `Do this. (${action}.)`,
    targetResponse,
  }));

const createEchoCards = phrases =>
  phrases.map(phrase => ({
    key: kebabCase(phrase),
    sdText: `Say “${phrase}.”`,
    targetResponse: `Says “${phrase}”`,
  }));

module.exports = defineSkills(
  {domain: 'Imitation', presentation: 'instruction'},
  [
    {
      id: 'imitation-objects',
      name: 'Copies actions with objects',
      level: 1,
      description:
        'Have two of each object, one for you and one for your child. Say only “Do this” and show the action. If needed, guide gently from the hands, then fade your help. Many children find this the easiest kind of imitation.',
      cards: parseActionCards(`
  block-in | Drop a block in a bucket | Drops a block in
  drum | Tap a drum | Taps the drum
  shaker | Shake a rattle | Shakes the rattle
  car | Push a toy car | Pushes the car
  ball | Roll a ball | Rolls the ball
  stack | Put one block on another | Stacks a block
  bang | Tap two blocks together | Taps the blocks together
  ring | Put a ring on a stacker | Puts the ring on
  bell | Ring a bell | Rings the bell
  hat | Put on a hat | Puts on the hat
  stir | Stir a spoon in a bowl | Stirs with the spoon
  wipe | Wipe the table with a cloth | Wipes the table
`),
    },
    {
      id: 'imitation-arms',
      name: 'Copies big arm movements',
      level: 1,
      description:
        'Face your child, say “Do this” and make the movement without naming it. Wait 3 seconds, then help gently if your child is comfortable with touch. Either arm counts, and so does a close try.',
      cards: parseActionCards(`
  clap | Clap your hands | Claps hands
  arms-up | Raise both arms | Raises both arms
  table | Pat the table | Pats the table
  wave | Wave one hand | Waves
  head | Pat your head | Pats head
  tummy | Rub your tummy | Rubs tummy
  knees | Pat your knees | Pats knees
  arms-out | Stretch your arms out to the sides | Stretches arms out
  hug | Hug yourself | Hugs self
  shoulders | Touch your shoulders | Touches shoulders
  hips | Put your hands on your hips | Puts hands on hips
  roll | Roll your arms around each other | Rolls arms
`),
    },
    {
      id: 'imitation-body',
      name: 'Copies whole-body movements',
      level: 1,
      description:
        'Clear some floor space and stand facing your child. Show the movement without naming it. These make good active breaks between table activities. Skip any movement that your child cannot do safely.',
      cards: parseActionCards(`
  stomp | Stomp your feet | Stomps feet
  jump | Jump once | Jumps
  turn | Turn all the way around | Turns around
  squat | Squat down | Squats
  march | March in place | Marches
  toes | Bend and touch your toes | Touches toes
  kick | Kick one leg forward | Kicks one leg
  sway | Sway from side to side | Sways
  crawl | Crawl on your hands and knees | Crawls
  tiptoe | Stand on your tiptoes | Stands on tiptoes
  back | Take a step backward | Steps backward
  balance | Stand on one foot | Stands on one foot
`),
    },
    {
      id: 'imitation-sounds',
      name: 'Copies simple sounds',
      level: 1,
      description:
        'Start with sounds that your child already makes. Say the sound once, clearly and playfully, and reward any close try. Never hold back food or a needed item to get a sound, and keep signs or a speech device available.',
      cards: createEchoCards(
        splitWords('ah oo ee oh mmm ba ma pa da na wa ha bee boo'),
      ),
    },
    {
      id: 'imitation-play-sounds',
      name: 'Copies playful sounds',
      level: 1,
      description:
        'Pair each sound with a toy or an action: “whee” on a slide, “pop” with bubbles. Pause and look expectant. Any close try counts, and the fun that follows is the reward.',
      cards: createEchoCards(
        splitWords(
          'uh-oh whee pop wow yum beep boom vroom choo-choo shh yay achoo',
        ),
      ),
    },
    {
      id: 'imitation-hands',
      name: 'Copies hand and finger movements',
      level: 2,
      description:
        'Hold your hands where your child can see them, and keep the position until they have tried. Shape their fingers gently if they allow it. These movements prepare for signs, pointing and using tools.',
      cards: parseActionCards(`
  open-close | Open and close your hands | Opens and closes hands
  fist | Make a fist | Makes a fist
  wiggle | Wiggle your fingers | Wiggles fingers
  rub | Rub your palms together | Rubs palms together
  knock | Knock on the table | Knocks
  point | Point with one finger | Points one finger
  palm | Tap your palm with one finger | Taps palm with a finger
  thumb | Give a thumbs-up | Gives a thumbs-up
  pinch | Pinch your thumb and first finger together | Pinches thumb and finger
  fingertips | Touch your two pointer fingers together | Touches fingertips together
  clasp | Lace your fingers together | Laces fingers
  two | Hold up two fingers | Holds up two fingers
`),
    },
    {
      id: 'imitation-face',
      name: 'Copies head and mouth movements',
      level: 2,
      description:
        "Sit side by side at a mirror if facing you is uncomfortable. Make each movement big and slow. Prompt by showing it again; do not move your child's face or mouth for them.",
      cards: parseActionCards(`
  open | Open your mouth wide | Opens mouth
  tongue | Stick out your tongue | Sticks out tongue
  nod | Nod your head | Nods
  shake | Shake your head | Shakes head
  blow | Blow out air | Blows
  kiss | Pucker your lips | Puckers lips
  smack | Smack your lips | Smacks lips
  cheeks | Puff out your cheeks | Puffs cheeks
  eyes | Close your eyes | Closes eyes
  click | Click your tongue | Clicks tongue
`),
    },
    {
      id: 'imitation-dough',
      name: 'Copies actions with play dough',
      level: 2,
      description:
        'Give each of you a lump of dough and work side by side. Show one action, then wait. Stay close if your child puts things in their mouth, and seal the dough in a bag if they dislike the feel.',
      cards: parseActionCards(`
  poke | Poke the dough | Pokes the dough
  squeeze | Squeeze the dough | Squeezes the dough
  flatten | Press the dough flat | Flattens the dough
  pull | Pull the dough apart | Pulls the dough apart
  snake | Roll the dough into a snake | Rolls a snake
  cutter | Press a cookie cutter into the dough | Cuts out a shape
  pin | Roll the dough with a rolling pin | Uses the rolling pin
  ball | Roll the dough into a ball | Rolls a ball
`),
    },
    {
      id: 'imitation-words',
      name: 'Copies short words',
      level: 2,
      description:
        'Say the word once at a natural pace. Accept the closest version your child can make today, and repeat it back clearly. When you can, show the thing or do the action right afterward so that the word has meaning.',
      cards: createEchoCards(
        splitWords(
          'up go hi bye me no more eat in out ball cup hat dog book help',
        ),
      ),
    },
    {
      id: 'imitation-long-words',
      name: 'Copies two-syllable words',
      level: 2,
      description:
        'Tap or clap once for each syllable as you say the word. Count a try that has both beats, even if some sounds are unclear. A speech therapist can help you choose words that suit your child.',
      cards: createEchoCards(
        splitWords(
          'mama dada baby puppy bubble open apple cookie water bunny happy monkey table pizza',
        ),
      ),
    },
    {
      id: 'imitation-drawing',
      name: 'Copies lines and shapes',
      level: 2,
      description:
        'Use thick crayons and large paper. Let your child watch you draw, then offer a crayon. Look for the right direction and rough form, not neatness. Tracing over your line is a good prompt.',
      cards: parseActionCards(`
  scribble | Scribble on the paper | Scribbles
  dots | Make some dots | Makes dots
  down | Draw a line from top to bottom | Draws a line down
  across | Draw a line from left to right | Draws a line across
  circle | Draw a circle | Draws a circle
  cross | Draw a plus sign | Draws a plus sign
  slant | Draw a slanted line | Draws a slanted line
  square | Draw a square | Draws a square
  x | Draw an X | Draws an X
  triangle | Draw a triangle | Draws a triangle
`),
    },
    {
      id: 'imitation-sequences',
      name: 'Copies two and three actions in order',
      level: 3,
      description:
        'Use movements that your child already copies one at a time. Show the whole sequence before your child starts. The trial is correct when every action is there and in order.',
      cards: parseActionCards(`
  clap-head | Clap, then pat your head | Claps, pats head
  arms-knees | Raise your arms, then pat your knees | Raises arms, pats knees
  stomp-wave | Stomp, then wave | Stomps, waves
  jump-clap | Jump, then clap | Jumps, claps
  nose-tummy | Touch your nose, then rub your tummy | Touches nose, rubs tummy
  turn-sit | Turn around, then sit down | Turns around, sits
  drum-bell | Tap a drum, then ring a bell | Taps the drum, rings the bell
  stir-taste | Stir a bowl, then pretend to taste | Stirs, pretends to taste
  head-shoulders-knees | Touch your head, shoulders and knees | Touches head, shoulders, knees
  clap-stomp-jump | Clap, stomp, then jump | Claps, stomps, jumps
  knock-wave-clap | Knock, wave, then clap | Knocks, waves, claps
  squat-stand-turn | Squat, stand up, then turn around | Squats, stands, turns around
`),
    },
    {
      id: 'imitation-rhythm',
      name: 'Copies speed, force and rhythm',
      level: 3,
      description:
        'Here the way you move matters as much as the movement. Exaggerate the difference at first, and teach the cards in pairs: fast with slow, loud with soft. Skip loud sounds if they bother your child.',
      cards: parseActionCards(`
  fast | Clap very fast | Claps fast
  slow | Clap very slowly | Claps slowly
  loud | Tap a drum loudly | Drums loudly
  soft | Tap a drum softly | Drums softly
  big | Take three giant steps | Takes giant steps
  tiny | Take three tiny steps | Takes tiny steps
  twice | Knock exactly two times | Knocks two times
  three | Knock exactly three times | Knocks three times
  pause | Clap twice, pause, then clap once | Claps twice, pauses, claps once
`),
    },
    {
      id: 'imitation-building',
      name: 'Copies block designs',
      level: 3,
      description:
        'Give your child the same blocks that you have. Build slowly while they watch, and leave your model standing. Later, build behind a book and show only the finished design.',
      cards: parseActionCards(`
  tower | Build a tower of three blocks | Builds a three-block tower
  row | Line up four blocks | Lines up four blocks
  colors | Stack a red, a blue and a yellow block | Stacks the colors in order
  train | Line up three blocks and put one on the first | Builds a train
  bridge | Lay one block across two others | Builds a bridge
  wall | Make two rows of three blocks, one on top of the other | Builds a wall
  steps | Make stacks of one, two and three blocks side by side | Builds steps
  pyramid | Stack rows of three, two and one | Builds a pyramid
`),
    },
    {
      id: 'imitation-phrases',
      name: 'Copies short phrases',
      level: 3,
      description:
        'Say the whole phrase with natural expression. If it is too long, start with the last word and add one word at a time. Then set up a moment when your child can use the phrase for real.',
      cards: createEchoCards([
        'all done',
        'my turn',
        'help me',
        'go outside',
        'big truck',
        'more bubbles',
        'good morning',
        'open the door',
        'I want that',
        'come with me',
        'I need a break',
        'I like this song',
      ]),
    },
  ],
);
