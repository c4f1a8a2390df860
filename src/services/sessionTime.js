import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

export const isSessionPaused = session =>
  session.pauseIntervals.at(-1)?.endedAt === null;

/** Returns the seconds that `session` had run at `timeMs` (epoch milliseconds), pauses excluded. */
export const getElapsedSec = (session, timeMs) => {
  const pausedMs = sumBy(session.pauseIntervals, ({startedAt, endedAt}) => {
    const endMs = endedAt ? Math.min(Date.parse(endedAt), timeMs) : timeMs;
    return Math.max(0, endMs - Date.parse(startedAt));
  });
  return Math.max(0, timeMs - Date.parse(session.startedAt) - pausedMs) / 1000;
};

/** Returns the `events` that `getReinforcementFeedback` takes. */
export const listScheduleEvents = ({session, trials, reinforcementEvents}) =>
  sortBy([...trials, ...reinforcementEvents], 'at').map(({result, at}) => {
    const elapsedSec = getElapsedSec(session, Date.parse(at));
    return result
      ? {type: 'trial', result, elapsedSec}
      : {type: 'reinforcement', elapsedSec};
  });
