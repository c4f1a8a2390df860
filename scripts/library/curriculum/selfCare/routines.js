const {parseCards} = require('../../skillTables');

/** Adds chaining guidance to a skill whose cards are the ordered steps of one routine. */
const addChainingNote = skill => ({
  ...skill,
  description: `${skill.description} Each card is one step, so set the card order to Sequential and teach during the real routine. Help with the steps that your child has not learned yet, and fade your help one step at a time.`,
});

module.exports = [
  {
    id: 'self-care-handwashing',
    name: 'Washes hands',
    level: 1,
    description:
      'Use a steady step stool, and set the water temperature yourself.',
    cards: parseCards(`
  sleeves | Push up your sleeves. | Pushes up sleeves
  water-on | Turn on the water. | Turns on the water
  wet | Wet your hands. | Wets both hands
  soap | Get some soap. | Gets soap
  scrub | Rub your hands, front and back. | Scrubs for 20 seconds
  rinse | Rinse off the bubbles. | Rinses hands
  water-off | Turn off the water. | Turns off the water
  dry | Dry your hands. | Dries hands
`),
  },
  {
    id: 'self-care-pants',
    name: 'Puts on pants',
    level: 1,
    description:
      'Start with loose shorts or pants with an elastic waist, laid out facing the right way.',
    cards: parseCards(`
  sit | Sit down to put on your pants. | Sits with the pants
  hold | Hold the top of your pants. | Holds the waistband
  first-leg | Put one leg in. | Puts one leg in
  second-leg | Put your other leg in. | Puts the other leg in
  knees | Pull them up to your knees. | Pulls pants to the knees
  waist | Stand up and pull them to your waist. | Pulls pants to the waist
`),
  },
  {
    id: 'self-care-shirt',
    name: 'Puts on a shirt',
    level: 2,
    description:
      'Use a roomy T-shirt in a fabric that your child finds comfortable.',
    cards: parseCards(`
  back | Find the back of your shirt. | Finds the back
  hold | Hold the bottom of your shirt. | Holds the hem
  head | Pull it over your head. | Pulls the shirt over their head
  first-arm | Push one arm through. | Puts one arm through
  second-arm | Push your other arm through. | Puts the other arm through
  down | Pull your shirt down. | Pulls the shirt down
`),
  },
  {
    id: 'self-care-shoes',
    name: 'Puts on socks and shoes',
    level: 2,
    description:
      'Use shoes with straps. Half a sticker inside each shoe shows which side is which.',
    cards: parseCards(`
  get | Get your socks and shoes. | Gets socks and shoes
  toes | Put your sock over your toes. | Puts the sock over the toes
  heel | Pull it over your heel. | Pulls the sock up
  other-sock | Put on your other sock. | Puts on the other sock
  open | Open the straps on your shoes. | Opens the straps
  foot | Push your foot into the shoe. | Puts a shoe on the correct foot
  other-shoe | Put on your other shoe. | Puts on the other shoe
  close | Close the straps. | Closes the straps
`),
  },
  {
    id: 'self-care-toilet',
    name: 'Uses the toilet',
    level: 2,
    description:
      'Use a footstool and keep visits short and relaxed. Treat accidents calmly. Warn your child before flushing if the noise bothers them, and ask their doctor about pain or constipation.',
    cards: parseCards(`
  go | It's time to go to the bathroom. | Goes to the bathroom
  door | Close the bathroom door. | Closes the door
  down | Pull down your pants and underwear. | Pulls clothes down
  sit | Sit on the toilet. | Sits on the toilet
  try | Try to go. Tell me when you are done. | Tries, then signals done
  paper | Get some toilet paper. | Tears off paper
  wipe | Wipe from front to back. | Wipes and drops the paper in
  up | Pull up your underwear and pants. | Pulls clothes up
  flush | Flush the toilet. | Flushes
  wash | Now wash your hands. | Washes hands afterward
`),
  },
  {
    id: 'self-care-teeth',
    name: 'Brushes teeth',
    level: 2,
    description:
      'Try a soft brush and a mild toothpaste, in the amount your dentist advises. Young children still need an adult to finish the brushing.',
    cards: parseCards(`
  get | Get your toothbrush. | Gets the toothbrush
  wet | Wet your toothbrush. | Wets the toothbrush
  paste | Put on a little toothpaste. | Adds toothpaste
  bottom | Brush your bottom teeth. | Brushes bottom teeth
  top | Brush your top teeth. | Brushes top teeth
  front | Brush your front teeth. | Brushes front teeth
  spit | Spit in the sink. | Spits in the sink
  rinse | Rinse your toothbrush. | Rinses the toothbrush
  away | Put your toothbrush away. | Puts the toothbrush away
`),
  },
  {
    id: 'self-care-bath',
    name: 'Washes in the bath',
    level: 2,
    description:
      "Check the water yourself, and stay within arm's reach the whole time. Never leave a child alone in the bath.",
    cards: parseCards(`
  in | Hold on and step into the tub. | Gets in carefully
  face | Wipe your face with the wet washcloth. | Washes face
  soap | Put soap on the washcloth. | Soaps the washcloth
  arms | Wash your arms. | Washes arms
  tummy | Wash your chest and tummy. | Washes chest and tummy
  legs | Wash your legs and feet. | Washes legs and feet
  shampoo | Rub the shampoo into your hair. | Rubs in shampoo
  rinse | Tip your head back so we can rinse. | Tips head back to rinse
  out | Hold on and step out. | Gets out carefully
  dry | Dry off with your towel. | Dries off
`),
  },
  {
    id: 'self-care-bedtime',
    name: 'Gets ready for bed',
    level: 2,
    description:
      'Keep the same order and time each night, with dim lights. A row of pictures can take over from your words.',
    cards: parseCards(`
  toys | Put your toys away for the night. | Puts toys away
  pajamas | Put on your pajamas. | Puts on pajamas
  toilet | Use the toilet before bed. | Uses the toilet
  teeth | Brush your teeth before bed. | Brushes teeth
  book | Pick a bedtime book. | Picks a book
  bed | Climb into bed. | Gets into bed
  blanket | Pull up your blanket. | Pulls up the blanket
`),
  },
  {
    id: 'self-care-laces',
    name: 'Ties shoes',
    level: 3,
    description:
      'Practice on a shoe on the table, with two laces of different colors. Sit beside your child so that you both see it the same way.',
    cards: parseCards(`
  pull | Pull both laces tight. | Tightens the laces
  cross | Cross the laces to make an X. | Crosses the laces
  under | Tuck one lace under and pull. | Ties the first knot
  first-loop | Make a loop with one lace. | Makes one loop
  second-loop | Make a loop with the other lace. | Makes a second loop
  cross-loops | Cross the two loops. | Crosses the loops
  through | Tuck one loop through the hole. | Tucks a loop through
  tighten | Pull both loops tight. | Tightens the bow
`),
  },
  {
    id: 'self-care-sandwich',
    name: 'Makes a sandwich',
    level: 3,
    description:
      'Use a blunt knife and a soft spread that is safe for your child. Eating the sandwich is the reward.',
    cards: parseCards(`
  plate | Get a plate and a butter knife. | Gets a plate and knife
  bread | Put two slices of bread on the plate. | Lays out the bread
  open | Open the jar. | Opens the jar
  scoop | Scoop some out with the knife. | Scoops the spread
  spread | Spread it on the bread. | Spreads it
  close | Put the other slice on top. | Closes the sandwich
  cut | Cut the sandwich in half. | Cuts the sandwich
  away | Put the food away. | Puts the food away
`),
  },
  {
    id: 'self-care-school',
    name: 'Gets ready to leave for school',
    level: 3,
    description:
      'Keep everything in the same spot near the door, and leave extra time. A picture checklist can take over from your words.',
    cards: parseCards(`
  open | Open your backpack. | Opens the backpack
  folder | Put your folder in. | Packs the folder
  lunch | Put your lunch in. | Packs lunch
  bottle | Fill your water bottle and pack it. | Fills and packs the bottle
  zip | Zip your backpack. | Zips the backpack
  weather | Check the weather and get what you need to wear. | Picks suitable outerwear
  wear | Put on your backpack. | Puts on the backpack
  door | Wait for me at the door. | Waits at the door
`),
  },
].map(addChainingNote);
