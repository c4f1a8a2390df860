const {createInstructionFactory} = require('../../conceptSkills');
const REQUEST_METHOD = require('./method');

const createSituationSkill = createInstructionFactory({
  domain: 'Requesting',
  method: `The words in parentheses tell you how to set up a reason to ask. ${REQUEST_METHOD}`,
});

module.exports = [
  {
    id: 'requesting-more',
    name: 'Asks for more',
    level: 1,
    note: '“More” alone is enough at first. As soon as you can, add the name of the thing: “more bubbles.”',
    table: `
      bubbles | (Blow bubbles once, then pause.) | More bubbles
      snack | (Give one small piece of a snack, then pause.) | More snack
      music | (Play a favorite song, then pause it.) | More music
      drink | (Pour a small sip of a favorite drink, then pause.) | More drink
      swing | (Push the swing a few times, then let it slow down.) | More swinging
      blocks | (Hand over two blocks and keep the rest in view.) | More blocks`,
  },
  {
    id: 'requesting-actions',
    name: 'Asks for an action',
    level: 1,
    note: 'Keep it playful, and stop when your child loses interest.',
    table: `
      go | (Hold a toy car at the top of a ramp.) Ready, set… | Go
      open | (Show a favorite toy inside a clear, closed box.) | Open
      up | (Hold out your arms when your child wants to be lifted.) | Up
      down | (While you hold your child, wait until they lean toward the floor.) | Down
      push | (Hold the swing still with your child on it.) | Push
      blow | (Hold the bubble wand near your mouth and wait.) | Blow
      spin | (Hold a spinning toy still and wait.) | Spin
      out | (Stand at the door when your child wants to go outside.) | Out`,
  },
  {
    id: 'requesting-help',
    name: 'Asks for help',
    level: 1,
    note: '“Help” alone is a full answer. Step in before your child gets upset.',
    table: `
      jar | (Hand over a favorite toy in a tightly closed container.) | Help with the lid
      wrapper | (Hand over a snack that is still in its wrapper.) | Help with the wrapper
      shelf | (Put a favorite toy in view but out of reach.) | Help reaching
      toy | (Hand over a toy that needs to be wound up or switched on.) | Help with the toy
      zipper | (Wait nearby when a zipper is hard to start.) | Help with the zipper
      straw | (Hand over a juice box with the straw still attached.) | Help with the straw`,
  },
  {
    id: 'requesting-no',
    name: 'Says no and all done',
    level: 1,
    note: 'Always respect the answer, so your child learns that it works.',
    table: `
      food | (Offer a food your child does not like.) Want this? | No (to a food)
      toy | (Offer a toy your child does not care for.) Want this? | No (to a toy)
      meal | (When your child stops eating.) More or all done? | All done (eating)
      game | (When your child tires of a game.) More or all done? | All done (playing)
      stop | (When your child pulls away from a game, pause and wait.) | Stop
      wrong | (Hand over a different item than the one your child asked for.) | Not that one`,
  },
  {
    id: 'requesting-break',
    name: 'Asks for a break',
    level: 2,
    note: 'Offer the words at the first sign of strain, and give the break every time.',
    table: `
      table | (After a few turns of table work, pause and wait.) | Break (from table work)
      hard | (When a task gets hard, pause and wait.) | Break (from a hard task)
      chore | (Partway through cleaning up, pause and wait.) | Break (from a chore)
      noise | (When the room gets noisy.) What do you need? | Quiet, please
      move | (When your child gets restless.) What do you need? | I need to move
      space | (When people are crowding your child.) What do you need? | I need space`,
  },
  {
    id: 'requesting-missing',
    name: 'Asks for what is missing',
    level: 2,
    note: 'Use activities your child knows well, and keep the missing item close by.',
    table: `
      spoon | (Serve cereal or yogurt without a spoon.) | I need a spoon
      crayon | (Give paper for coloring, but no crayons.) | I need a crayon
      paper | (Give crayons, but no paper.) | I need paper
      piece | (Give a puzzle with one piece held back.) | I need the piece
      shoe | (When it is time to go out, give only one shoe.) | I need my shoe
      brush | (Set out paint and paper, but no brush.) | I need a brush
      cup | (Bring a favorite drink, but no cup.) | I need a cup
      wand | (Give the bubbles without the wand.) | I need the wand`,
  },
  {
    id: 'requesting-needs',
    name: 'Tells what they need',
    level: 2,
    note: 'Use these when the moment comes up by itself.',
    table: `
      drink | (After active play.) What do you need? | I need a drink
      hungry | (Just before a meal.) What do you need? | I need to eat
      bathroom | (When your child shows signs of needing the toilet.) What do you need? | Bathroom
      tissue | (When your child has a runny nose.) What do you need? | I need a tissue
      cold | (When your child looks cold.) What do you need? | I need my coat
      rest | (When your child looks tired.) What do you need? | I need to rest
      hug | (When your child comes close for comfort, open your arms.) | I want a hug`,
  },
  {
    id: 'requesting-describing',
    name: 'Asks for a certain one',
    level: 2,
    note: 'Give exactly the one your child asks for.',
    table: `
      color | (Hold up two crayons of different colors.) Which one? | Asks by color, such as “red crayon”
      size | (Hold up a big ball and a little ball.) Which one? | Big ball or little ball
      speed | (Before you push a toy car.) How should it go? | Go fast or go slow
      number | (Show a few crackers.) How many? | Asks for a number, such as “two crackers”
      song | (Offer to sing.) Which song? | Names a song
      location | (Hold a sticker over a picture.) Where should it go? | Tells where to put it`,
  },
  {
    id: 'requesting-attention',
    name: 'Asks other people to join in',
    level: 3,
    note: 'Practice with different adults, then with other children.',
    table: `
      name | (Hold a favorite toy and turn a little away.) | Calls your name
      look | (When your child finishes a drawing, look busy nearby.) | Look at this
      play | (Sit near a game for two without joining in.) | Play with me
      turn | (Play with a favorite toy yourself.) | Can I have a turn?
      move | (Stand in the way of something your child wants.) | Excuse me
      come | (Stay seated when your child wants something in another room.) | Come with me
      time | (During a favorite activity.) It is almost time to stop. | One more minute, please`,
  },
  {
    id: 'requesting-information',
    name: 'Asks for information',
    level: 3,
    note: 'Answer right away, and let the answer lead to something good.',
    table: `
      what | (Shake a bag with a surprise inside.) | What is it?
      where | (Put a toy out of sight.) I hid your toy. | Where is it?
      who | (Give a treat to someone nearby.) Someone has your treat. | Who has it?
      which | (Hide a toy under one of three cups.) It is under a cup. | Which cup?
      when | We are going to the park later. | When are we going?
      how | (Hand over a new toy.) It can do a trick. | How does it work?
      why | (Put a shoe on your head and smile.) | Why did you do that?
      repeat | (Mumble where a treat is hidden.) | Can you say that again?
      meaning | (Use a word your child does not know yet.) | What does that mean?`,
  },
].map(createSituationSkill);
