import {getElapsedSec} from './sessionTime';

const toTime = sec => new Date(sec * 1000).toISOString();

const SESSION = {
  startedAt: toTime(100),
  pauseIntervals: [
    {startedAt: toTime(110), endedAt: toTime(130)},
    {startedAt: toTime(150), endedAt: null},
  ],
};

it.each([
  ['before the start', 90, 0],
  ['before a pause', 105, 5],
  ['within a pause', 120, 10],
  ['after a pause', 140, 20],
  ['within an open pause', 900, 30],
])('measures the running time %s', (_name, timeSec, expectedSec) => {
  expect(getElapsedSec(SESSION, timeSec * 1000)).toBe(expectedSec);
});
