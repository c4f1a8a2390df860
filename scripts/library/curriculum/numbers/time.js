const {
  CLOCK_TIMES,
  formatTime,
  getClockPictureName,
} = require('../../drawings/clocks');
const {addResponseModeNote} = require('../../skillTables');

const getSpokenTime = ([hour, minute]) =>
  minute === 0 ? `${hour} o'clock` : formatTime([hour, minute]);

const createTimeCard = (time, sdText) => ({
  key: time.join('-'),
  sdText,
  targetResponse: getSpokenTime(time),
});

const createClockCards = (
  times,
  createInstruction = () => 'What time does the clock show?',
) =>
  times.map(time => ({
    ...createTimeCard(time, createInstruction(time)),
    imageRefs: [getClockPictureName(time)],
  }));

const readingSkills = [
  {
    id: 'numbers-clock-hours',
    name: 'Tell time to the hour',
    level: 2,
    description:
      "Explain that the short red hand tells the hour, and that the long blue hand pointing straight up means “o'clock.” A toy clock with hands that move is a good prompt.",
    cards: createClockCards(CLOCK_TIMES.hours),
  },
  {
    id: 'numbers-clock-half-hours',
    name: 'Tell time to the half hour',
    level: 3,
    description:
      'The long hand pointing straight down means “thirty.” The short hand is between two numbers, and the hour is the one it has just passed. “Half past” is also correct.',
    cards: createClockCards(CLOCK_TIMES.halfHours),
  },
  {
    id: 'numbers-clock-quarter-hours',
    name: 'Tell time to the quarter hour',
    level: 3,
    description:
      'The long hand on the 3 means fifteen, and on the 9 it means forty-five. Remind your child to use the hour that the short hand has passed. “Quarter past” and “quarter to” are also correct.',
    cards: createClockCards(CLOCK_TIMES.quarterHours),
  },
  {
    id: 'numbers-clock-five-minutes',
    name: 'Tell time to five minutes',
    level: 3,
    description:
      'Teach counting by fives first. Read the hour, then count by fives from the top of the clock around to the long hand.',
    cards: createClockCards(CLOCK_TIMES.fiveMinutes),
  },
  {
    id: 'numbers-digital-time',
    name: 'Read a digital clock',
    level: 3,
    description:
      "Read the hour, then the minutes. Two zeros are “o'clock,” and 9:05 is “nine oh five.” Link the times to things in your child's day.",
    cards: [
      [7, 0],
      [12, 0],
      [3, 0],
      [8, 30],
      [5, 30],
      [10, 15],
      [2, 45],
      [6, 20],
      [11, 50],
      [9, 5],
    ].map(time => ({
      ...createTimeCard(time, 'What time does this say?'),
      displayText: formatTime(time),
    })),
  },
].map(addResponseModeNote);

module.exports = [
  {
    id: 'numbers-find-clock-hours',
    name: 'Find the clock that shows the hour',
    level: 2,
    presentation: 'choice',
    description:
      'Have your child find the short red hand on each clock and see which number it points to. No speech is needed.',
    cards: createClockCards(
      CLOCK_TIMES.hours,
      time => `Touch the clock that shows ${getSpokenTime(time)}.`,
    ),
  },
  ...readingSkills,
];
