const {createInstructionFactory} = require('../../conceptSkills');

const DIRECTION_METHOD =
  'Say the whole direction once, in your everyday voice, without gestures. Wait about three seconds. If your child needs help, show the action, or guide them gently if they are comfortable with touch. Give less help each time.';

const createDirectionSkill = createInstructionFactory({
  domain: 'Listening',
  method: DIRECTION_METHOD,
});

module.exports = [
  {
    id: 'listening-one-step-directions',
    name: 'One-step directions',
    level: 1,
    note: 'Skip any movement that is hard for your child’s body.',
    table: `
      clap | Clap your hands. | Claps hands
      stand | Stand up. | Stands up
      sit | Sit down. | Sits down
      wave | Wave. | Waves
      come | Come here. | Comes to you
      jump | Jump. | Jumps
      arms_up | Put your arms up. | Raises both arms
      stomp | Stomp your feet. | Stomps feet
      turn | Turn around. | Turns around
      high_five | Give me five. | Gives a high five`,
  },
  {
    id: 'listening-own-body',
    name: 'Touch your body parts',
    level: 1,
    note: 'A mirror or a song can make this more fun.',
    table: `
      head | Touch your head. | Touches head
      nose | Touch your nose. | Touches nose
      tummy | Touch your tummy. | Touches tummy
      feet | Touch your feet. | Touches feet
      ears | Touch your ears. | Touches ears
      mouth | Touch your mouth. | Touches mouth
      eyes | Point to your eyes. | Points to eyes
      hair | Touch your hair. | Touches hair
      knees | Touch your knees. | Touches knees
      arm | Touch your arm. | Touches arm`,
  },
  {
    id: 'listening-give-objects',
    name: 'Give me the object',
    level: 1,
    note: 'Put the real object on the table with one or two others, and move them around between turns.',
    table: `
      ball | Give me the ball. | Gives the ball
      cup | Give me the cup. | Gives the cup
      spoon | Give me the spoon. | Gives the spoon
      shoe | Give me the shoe. | Gives the shoe
      book | Give me the book. | Gives the book
      car | Give me the car. | Gives the car
      block | Give me the block. | Gives the block
      sock | Give me the sock. | Gives the sock
      crayon | Give me the crayon. | Gives the crayon
      hat | Give me the hat. | Gives the hat`,
  },
  {
    id: 'listening-object-actions',
    name: 'Directions with toys',
    level: 2,
    note: 'Set out a ball, a toy car, a book, a doll and a few blocks.',
    table: `
      roll_ball | Roll the ball. | Rolls the ball
      push_car | Push the car. | Pushes the car
      open_book | Open the book. | Opens the book
      hug_doll | Hug the doll. | Hugs the doll
      stack_blocks | Stack the blocks. | Stacks the blocks
      kick_ball | Kick the ball. | Kicks the ball
      close_book | Close the book. | Closes the book
      rock_doll | Rock the doll. | Rocks the doll
      shake_car | Shake the car. | Shakes the car
      hide_block | Hide a block. | Hides a block`,
  },
  {
    id: 'listening-more-own-body',
    name: 'Touch more body parts',
    level: 2,
    note: 'Mix in a few body parts your child already knows.',
    table: `
      shoulders | Touch your shoulders. | Touches shoulders
      toes | Touch your toes. | Touches toes
      cheek | Touch your cheek. | Touches cheek
      chin | Touch your chin. | Touches chin
      neck | Touch your neck. | Touches neck
      back | Touch your back. | Touches back
      elbow | Touch your elbow. | Touches elbow
      thumb | Show me your thumb. | Shows a thumb
      forehead | Touch your forehead. | Touches forehead
      wrist | Touch your wrist. | Touches wrist
      ankle | Touch your ankle. | Touches ankle
      eyebrow | Touch your eyebrow. | Touches eyebrow`,
  },
  {
    id: 'listening-around-the-room',
    name: 'Directions around the home',
    level: 2,
    note: 'Start close to the thing you name, then try from farther away.',
    table: `
      door | Go to the door. | Goes to the door
      table | Go to the table. | Goes to the table
      couch | Sit on the couch. | Sits on the couch
      shoes | Get your shoes. | Brings shoes
      book | Bring me a book. | Brings a book
      light | Turn on the light. | Turns on the light
      close_door | Close the door. | Closes the door
      trash | Put this in the trash. | Throws it away
      sink | Put the cup in the sink. | Puts the cup in the sink
      kitchen | Go to the kitchen. | Goes to the kitchen`,
  },
  {
    id: 'listening-two-step-directions',
    name: 'Two-step directions',
    level: 2,
    note: 'Teach each step alone first. Count it correct when both steps are done in order.',
    table: `
      stand_jump | Stand up and jump. | Stands, then jumps
      clap_wave | Clap your hands and wave. | Claps, then waves
      nose_clap | Touch your nose and clap. | Touches nose, then claps
      stand_turn | Stand up and turn around. | Stands, then turns around
      jump_sit | Jump and sit down. | Jumps, then sits
      head_tummy | Touch your head and pat your tummy. | Touches head, then pats tummy
      stomp_arms | Stomp your feet and put your arms up. | Stomps, then raises arms
      ball_give | Get the ball and give it to me. | Gets the ball, then gives it
      book_open | Get a book and open it. | Gets a book, then opens it
      door_knock | Go to the door and knock. | Goes to the door, then knocks
      knees_wave | Touch your knees and wave. | Touches knees, then waves
      cup_table | Pick up the cup and put it on the table. | Moves the cup to the table`,
  },
  {
    id: 'listening-three-step-directions',
    name: 'Three-step directions',
    level: 3,
    note: 'Your child may repeat the steps to remember them. Count it correct when all three are done in order.',
    table: `
      stand_jump_sit | Stand up, jump and sit down. | Stands, jumps, sits
      clap_stomp_wave | Clap, stomp and wave. | Claps, stomps, waves
      head_knees_toes | Touch your head, your knees and your toes. | Touches head, knees, toes
      stand_turn_clap | Stand up, turn around and clap. | Stands, turns, claps
      nose_ears_five | Touch your nose, touch your ears and give me five. | Touches nose, ears, gives five
      door_knock_return | Go to the door, knock and come back. | Goes, knocks, comes back
      book_sit_open | Get a book, sit down and open it. | Gets a book, sits, opens it
      crayon_line_give | Get a crayon, draw a line and give me the paper. | Gets a crayon, draws, gives the paper`,
  },
  {
    id: 'listening-before-and-after',
    name: 'Directions with before and after',
    level: 3,
    note: 'In the later cards, the action you say first is done last.',
    table: `
      clap_before_jump | Clap before you jump. | Claps, then jumps
      after_wave_stomp | After you wave, stomp your feet. | Waves, then stomps
      nose_before_stand | Touch your nose before you stand up. | Touches nose, then stands
      after_turn_sit | After you turn around, sit down. | Turns around, then sits
      before_clap_head | Before you clap, touch your head. | Touches head, then claps
      jump_after_wave | Jump after you wave. | Waves, then jumps
      before_stand_knees | Before you stand up, pat your knees. | Pats knees, then stands
      five_after_stomp | Give me five after you stomp. | Stomps, then gives five`,
  },
  {
    id: 'listening-if-directions',
    name: 'Directions with if',
    level: 3,
    note: 'Sometimes the right answer is to do nothing. Praise that just as much.',
    table: `
      nose | If you have a nose, jump. | Jumps
      tail | If you have a tail, jump. | Does not jump
      cow | If a cow says moo, wave. | Waves
      dog | If a dog says meow, wave. | Does not wave
      ice | If ice is cold, touch your head. | Touches head
      pig | If pigs can fly, touch your head. | Does not touch head
      fish | If fish swim, stomp. If not, clap. | Stomps
      banana | If bananas are blue, stomp. If not, clap. | Claps`,
  },
].map(createDirectionSkill);
