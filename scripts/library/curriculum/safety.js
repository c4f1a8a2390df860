const {defineSkills, parseCards} = require('../skillTables');

const addSupervisionNote = skill => ({
  ...skill,
  description: `${skill.description} A mastered card does not replace adult supervision.`,
});

module.exports = defineSkills({domain: 'Safety', presentation: 'instruction'}, [
  {
    id: 'safety-directions',
    name: 'Follows safety directions',
    level: 1,
    description:
      'Practice as a game indoors or in a fenced area, never near real danger. Use the same words every time, and give your best reward for a quick response.',
    cards: parseCards(`
  stop-beside | Stop! (Walk hand in hand, then stop.) | Stops beside you
  hand | Hold my hand. | Takes your hand
  come | Come to me. (Stand a few steps away.) | Comes right away
  walk | Walk with me. | Stays beside you for ten steps
  stop-ahead | Stop! (Say it when your child is a few steps ahead.) | Stops when ahead of you
  door | Wait at the door. | Waits at the door
  put-down | Put it down. (Practice with a harmless item.) | Puts the item down
  back | Step back. | Steps back
  down | Feet on the floor. (Practice from a low step.) | Climbs down
  here | Where are you? (Call from close by.) | Answers or shows themselves
`),
  },
  {
    id: 'safety-outings',
    name: 'Stays safe on outings',
    level: 1,
    description:
      'Practice with the car parked in a quiet spot and when you have time to spare. Stay within reach, and check every buckle and strap yourself.',
    cards: parseCards(`
  seat | Climb into your car seat. | Gets into the car seat
  buckle | Time to buckle up. | Helps with the straps
  stay | Stay buckled until I help you out. | Stays buckled
  car | Put your hand on the car and wait for me. | Waits with a hand on the car
  lot | Hold my hand in the parking lot. | Holds hands in the parking lot
  cart | Hold on to the cart. | Stays with the cart
  rail | Hold the railing on the stairs. | Holds the railing
  helmet | Put on your helmet before you ride. | Puts on a helmet
`),
  },
  {
    id: 'safety-street',
    name: 'Crosses the street with an adult',
    level: 2,
    description:
      'Each card is one step, so set the card order to Sequential. Begin with a pretend street made of tape, then move to a quiet real one. Hold hands throughout; young children cannot judge traffic alone.',
    cards: parseCards(`
  curb | Here is the curb. What do we do? | Stops at the curb
  hand | What do we do with our hands before we cross? | Takes your hand
  look | Check for cars. | Looks left, right and left again
  cars | Are any cars coming? | Answers correctly
  decide | Should we wait or walk? | Chooses correctly
  cross | It's safe now. Let's cross. | Walks straight across with you
  sidewalk | We made it. Where do we walk now? | Stays on the sidewalk
`),
  },
  {
    id: 'safety-safe-or-not',
    name: 'Tells safe from not safe',
    level: 2,
    description:
      'Ask in a neutral voice and mix the cards. “Yes” and “no,” a thumb up or down, signs and a speech device all count. After an unsafe one, say what to do instead. Never act out the unsafe ones.',
    cards: parseCards(`
  stove | Is it safe to touch a hot stove? | No, it can burn me
  helmet | Is it safe to ride with a helmet on? | Yes, a helmet protects my head
  street | Is it safe to run into the street? | No, a car could hit me
  sidewalk | Is it safe to walk on the sidewalk with your grown-up? | Yes, sidewalks are for walking
  matches | Is it safe to play with matches? | No, they can start a fire
  blocks | Is it safe to play with blocks? | Yes, blocks are toys
  outlet | Is it safe to poke things into an outlet? | No, it can shock me
  belt | Is it safe to ride buckled in your seat? | Yes, the buckle protects me
  swim | Is it safe to swim alone? | No, I need a grown-up
  rail | Is it safe to hold the railing on the stairs? | Yes, it helps me balance
  coin | Is it safe to put a coin in your mouth? | No, I could choke
  slide | Is it safe to go down the slide sitting up, feet first? | Yes, that is the safe way
`),
  },
  {
    id: 'safety-identification',
    name: 'Gives emergency information',
    level: 2,
    description:
      'Teach one answer at a time; a tune helps with numbers. Showing an ID bracelet or card, or using a speech device, counts. Explain that this information is for helpers such as police officers and teachers.',
    cards: parseCards(`
  name | What is your first and last name? | Gives full name
  caregiver | What is your grown-up's name? | Gives a caregiver's full name
  id | Show me your ID. | Shows an ID bracelet or card
  street | What street do you live on? | Gives the street name
  address | What is your address? | Gives the full address
  phone | What is your grown-up's phone number? | Gives the phone number
  allergy | Do you have any allergies? | Names allergies, or says no
  lost | Are you lost? (Pretend to be a store worker.) | “Yes, I need help”
`),
  },
  {
    id: 'safety-water',
    name: 'Knows water safety rules',
    level: 2,
    description:
      "Review these before every visit to water. Many children are drawn to it, so also use fences, locks and swimming lessons, and stay within arm's reach.",
    cards: parseCards(`
  ask | What do you do before you go near the water? | Ask my grown-up
  who | Who needs to be with you when you swim? | My grown-up
  walk | Do you walk or run next to the pool? | Walk
  boat | What do you wear on a boat? | A life jacket
  toy | Your toy falls in the pool. What do you do? | Leave it and tell a grown-up
  gate | The pool gate is open and nobody is there. What do you do? | Stay out and tell a grown-up
  thunder | You hear thunder while swimming. What do you do? | Get out and go inside
  trouble | Someone in the water needs help. What do you do? | Stay out and yell for help
`),
  },
  {
    id: 'safety-body',
    name: 'Speaks up about their body',
    level: 2,
    description:
      "Keep the tone calm, and teach with words and picture books, never with unwanted touch. Respect your child's “no” in daily life. Make sure that “stop,” “hurt” and body part names are in their signs or on their device.",
    cards: parseCards(`
  hurt | Teddy bumped his knee. Show me where it hurts. | Points to the bear's knee
  pain | Something hurts. What do you say? | “It hurts,” and shows where
  hug | You don't want a hug. What can you say? | “No, thank you”
  tickle | You want someone to stop tickling you. What do you say? | “Stop”
  ask | You want to hug a friend. What do you do first? | Ask
  private | Which parts of your body are private? | The parts my underwear covers
  change | Where do you change your clothes? | In a private place
  touch | Someone touches you in a way that feels wrong. What do you do? | Say no, get away and tell
  secret | Someone says to keep a touch a secret. What do you do? | Tell a grown-up I trust
  trusted | Who can you tell if you feel unsafe? | Names trusted adults
`),
  },
  {
    id: 'safety-home',
    name: 'Knows what to do about dangers at home',
    level: 3,
    description:
      'Talk through each situation, using pictures rather than the real thing. Any answer that means “keep away and get a grown-up” is correct. Keep dangerous items locked away.',
    cards: parseCards(`
  glass | You see broken glass on the floor. What do you do? | Stay back and tell a grown-up
  pills | You find some pills. What do you do? | Leave them and tell a grown-up
  lighter | You find a lighter. What do you do? | Leave it and tell a grown-up
  bottle | You find a bottle and don't know what is in it. What do you do? | Don't taste it; ask a grown-up
  high | You can't reach something up high. What do you do? | Ask for help
  door | The doorbell rings. What do you do? | Get my grown-up
  outside | You want to go outside. What do you do first? | Ask my grown-up
  cut | You cut your finger. What do you do? | Show a grown-up
  swallow | You swallowed something that is not food. What do you do? | Tell a grown-up right away
  gun | You see a gun. What do you do? | Don't touch it; leave and tell a grown-up
`),
  },
  {
    id: 'safety-emergencies',
    name: 'Knows what to do in an emergency',
    level: 3,
    description:
      'Make a family escape plan and walk through it together. Start with a quiet recording of the alarm. Practice dialing only on a toy phone, and use your local number if it is not 911.',
    cards: parseCards(`
  alarm | The smoke alarm goes off. What do you do? | Get outside
  meet | Where do we meet if there is a fire? | Names the family meeting place
  smoke | Show me how to move under smoke. | Crawls low
  clothes | Show me what to do if your clothes catch fire. | Stops, drops and rolls
  toy | There is a fire and your toy is inside. Do you go back in? | No, I stay outside
  firefighter | A firefighter is calling for you. What do you do? | Call out and don't hide
  number | What number do you call in an emergency? | 911
  dial | Show me how to call for help. (Offer a toy phone.) | Dials 911 on the toy phone
  wake | Your grown-up falls and won't wake up. What do you do? | Call 911
  not-emergency | You can't find your toy. Do you call 911? | No, that is not an emergency
`),
  },
  {
    id: 'safety-community',
    name: 'Stays safe away from home',
    level: 3,
    description:
      'Talk it through, then act it out with people your child knows, saying clearly that it is pretend. Point out workers and other helpers on real outings.',
    cards: parseCards(`
  lost | You can't find me in a store. What do you do? | Stay put and call out
  helper | Who can help if you are lost in a store? | A cashier or other worker
  ball | Your ball rolls into the street. What do you do? | Stop and get a grown-up
  signal | The crossing signal shows a red hand. What do you do? | Wait
  dog | You want to pet a dog you don't know. What do you do first? | Ask my grown-up and the owner
  berries | You find berries on a bush. Do you eat them? | No, I ask my grown-up
  ride | Someone you don't know offers you a ride. What do you do? | Say no, run and tell
  treat | Someone at the park offers you candy. What do you do? | Check with my grown-up first
  puppy | Someone you don't know asks you to come see their puppy. What do you do? | Don't go; tell my grown-up
  online | Someone in an online game asks where you live. What do you do? | Don't answer; tell my grown-up
  screen | You see something scary on a screen. What do you do? | Stop and tell my grown-up
`),
  },
]).map(addSupervisionNote);
