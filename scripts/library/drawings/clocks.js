const {range, times} = require('lodash');

const {INK, TONES, WHITE} = require('./palette');
const {defineOriginal, drawCircle, drawLine, getPolarPoint} = require('./svg');
const {drawText} = require('./text');

const HOURS = range(1, 13);

// Each time is [hour, minute].
const CLOCK_TIMES = {
  hours: HOURS.map(hour => [hour, 0]),
  halfHours: HOURS.map(hour => [hour, 30]),
  quarterHours: HOURS.map(hour => [hour, hour % 2 === 0 ? 15 : 45]),
  fiveMinutes: [
    [3, 5],
    [10, 10],
    [8, 20],
    [1, 25],
    [4, 35],
    [2, 40],
    [7, 50],
    [5, 55],
  ],
};

const formatTime = ([hour, minute]) =>
  `${hour}:${String(minute).padStart(2, '0')}`;
const getClockPictureName = time =>
  `clock_${formatTime(time).replace(':', '_')}`;

const drawRadialLine = (degrees, innerRadius, outerRadius, color, width) =>
  drawLine(
    `M${getPolarPoint(innerRadius, degrees)}L${getPolarPoint(outerRadius, degrees)}`,
    color,
    width,
  );

const drawClock = ([hour, minute]) => [
  drawCircle(64, 64, 59, TONES.teal.main),
  drawCircle(64, 64, 54, WHITE),
  times(60, index =>
    drawRadialLine(
      index * 6,
      index % 5 === 0 ? 50 : 51.5,
      53,
      INK,
      index % 5 === 0 ? 1.2 : 0.5,
    ),
  ),
  HOURS.map(numeral =>
    drawText(String(numeral), ...getPolarPoint(42.5, numeral * 30), 11.5),
  ),
  drawRadialLine(minute * 6, 0, 35.5, TONES.blue.main, 2.6),
  drawRadialLine(hour * 30 + minute / 2, 0, 22, TONES.red.main, 4.4),
  drawCircle(64, 64, 3.5, INK),
];

const drawings = Object.values(CLOCK_TIMES)
  .flat()
  .map(time =>
    defineOriginal(
      getClockPictureName(time),
      `Clock showing ${formatTime(time)}`,
      () => drawClock(time),
    ),
  );

module.exports = {CLOCK_TIMES, drawings, formatTime, getClockPictureName};
