const {
  addResponseModeNote,
  parseCards,
  splitWords,
} = require('../../skillTables');

const WEEKDAYS = splitWords(
  'Sunday Monday Tuesday Wednesday Thursday Friday Saturday',
);
const MONTHS = splitWords(
  'January February March April May June July August September October November December',
);

const createSuccessorCards = (unit, cycle) =>
  cycle.map((name, index) => ({
    key: name.toLowerCase(),
    sdText: `What ${unit} comes after ${name}?`,
    targetResponse: cycle[(index + 1) % cycle.length],
  }));

module.exports = [
  {
    id: 'concepts-weekdays',
    name: 'Know the order of the days',
    level: 3,
    description:
      'Sing the days in order first, pointing along a calendar. As a prompt, say the two days that lead up to the answer.',
    cards: createSuccessorCards('day', WEEKDAYS),
  },
  {
    id: 'concepts-months',
    name: 'Know the order of the months',
    level: 3,
    description:
      'Turn the pages of a calendar as you say the months, and link them to birthdays and holidays. Teach three or four in a row at a time.',
    cards: createSuccessorCards('month', MONTHS),
  },
  {
    id: 'concepts-calendar',
    name: 'Answer calendar questions',
    level: 3,
    description:
      'Look at a calendar together every morning. Checking it to find the answer is a useful skill, so it counts as correct.',
    cards: parseCards(`
  today | What day of the week is it today? | Names today
  tomorrow | What day will it be tomorrow? | Names tomorrow
  yesterday | What day was it yesterday? | Names yesterday
  month | What month is it? | Names this month
  season | What season is it? | Names this season
  weekend | Which days are the weekend? | Saturday and Sunday
  week | How many days are in a week? | Seven
  coldest | Which season is the coldest? | Winter
  hottest | Which season is the hottest? | Summer
  year | How many months are in a year? | Twelve
`),
  },
].map(skill => addResponseModeNote({...skill, presentation: 'instruction'}));
