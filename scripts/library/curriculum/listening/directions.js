const {createCardsFromRows} = require('../../conceptSkills');

const DIRECTION_METHOD =
  'Say the direction once, in your everyday voice, without gestures. Wait about three seconds. If your child needs help, show the action, or guide them gently if they are comfortable with touch. Give less help each time.';

const createDirectionSkill = ({note, rows, ...skill}) => ({
  ...skill,
  domain: 'Listening',
  description: `${DIRECTION_METHOD} ${note}`,
  presentation: 'instruction',
  cards: createCardsFromRows(rows),
});

// prettier-ignore
module.exports = [
  {
    id: 'listening-one-step-directions',
    name: 'One-step directions',
    level: 1,
    note: 'Skip any movement that is hard for your child’s body.',
    rows: [
      ['clap', 'Clap your hands.', 'Claps hands'],
      ['stand', 'Stand up.', 'Stands up'],
      ['sit', 'Sit down.', 'Sits down'],
      ['wave', 'Wave.', 'Waves'],
      ['come', 'Come here.', 'Comes to you'],
      ['jump', 'Jump.', 'Jumps'],
      ['arms_up', 'Put your arms up.', 'Raises both arms'],
      ['stomp', 'Stomp your feet.', 'Stomps feet'],
      ['turn', 'Turn around.', 'Turns around'],
      ['high_five', 'Give me five.', 'Gives a high five'],
    ],
  },
].map(createDirectionSkill);
