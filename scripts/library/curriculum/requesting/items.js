const {parseConceptCards} = require('../../conceptSkills');
const REQUEST_METHOD = require('./method');

const createItemSkill = ({note, table, ...skill}) => ({
  ...skill,
  domain: 'Requesting',
  description: `${REQUEST_METHOD} Have the real thing ready beside the picture, and remove the cards your child does not care for. ${note}`,
  presentation: 'picture',
  cards: parseConceptCards(table),
});

module.exports = [
  {
    id: 'requesting-snacks',
    name: 'Asks for snacks and drinks',
    level: 1,
    note: 'Offer small pieces, so there are many chances to ask. Have your child sit to eat, and use only foods they can chew safely and are not allergic to.',
    table: `
      cookie | What do you want?
      juice | What do you want?
      milk | What do you want?
      apple | What do you want?
      banana | What do you want?
      cheese | What do you want?
      pretzel | What do you want?
      strawberry | What do you want?
      bread | What do you want?
      ice_cream | What do you want?`,
  },
  {
    id: 'requesting-toys',
    name: 'Asks for toys',
    level: 1,
    note: 'Play with the toy yourself first, to make it interesting.',
    table: `
      ball | What do you want?
      bubbles | What do you want?
      car | What do you want?
      book | What do you want?
      train | What do you want?
      teddy_bear | What do you want?
      puzzle | What do you want?
      drum | What do you want?
      crayon | What do you want?
      robot | What do you want?`,
  },
  {
    id: 'requesting-i-want',
    name: 'Asks with “I want”',
    level: 2,
    note: 'Begin once your child asks easily with single words.',
    table: `
      cookie | What do you want? | I want a cookie
      juice | What do you want? | I want juice
      ball | What do you want? | I want the ball
      bubbles | What do you want? | I want bubbles
      book | What do you want? | I want a book
      pizza | What do you want? | I want pizza
      orange | What do you want? | I want an orange
      music_notes | What do you want? | I want music
      tv | What do you want? | I want to watch TV
      paint | What do you want? | I want to paint`,
  },
  {
    id: 'requesting-can-i',
    name: 'Asks with a question',
    level: 3,
    note: 'Accept any friendly wording.',
    table: `
      crayon | What do you want? | Can I have a crayon?
      sandwich | What do you want? | Can I have a sandwich?
      headphones | What do you want? | Can I have my headphones?
      bike | What do you want? | Can I ride my bike?
      slide | What do you want? | Can I go on the slide?
      video_game | What do you want? | Can I play a game?
      book | What do you want? | Can we read a book?
      puzzle | What do you want? | Can we do a puzzle?`,
  },
  {
    id: 'requesting-activities',
    name: 'Asks for an activity',
    level: 2,
    note: 'Offer only what you can do right now.',
    table: `
      swimming | What do you want to do? | Go swimming
      dancing | What do you want to do? | Dance
      riding_a_bike | What do you want to do? | Ride my bike
      taking_a_bath | What do you want to do? | Take a bath
      walking | What do you want to do? | Go for a walk
      climbing | What do you want to do? | Climb
      throwing | What do you want to do? | Play catch
      using_a_computer | What do you want to do? | Use the computer`,
  },
  {
    id: 'requesting-meals',
    name: 'Asks for a meal',
    level: 2,
    note: 'Offer foods your child already enjoys.',
    table: `
      pizza | What do you want to eat?
      sandwich | What do you want to eat?
      spaghetti | What do you want to eat?
      rice | What do you want to eat?
      soup | What do you want to eat?
      pancakes | What do you want to eat?
      waffle | What do you want to eat?
      egg | What do you want to eat?`,
  },
].map(createItemSkill);
