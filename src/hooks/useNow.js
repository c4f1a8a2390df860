import {useEffect, useReducer} from 'react';

const TICK_INTERVAL_MS = 1000;

/** Returns the time in epoch milliseconds, and re-renders every second. */
export const useNow = () => {
  const [, advanceTick] = useReducer(count => count + 1, 0);

  useEffect(() => {
    const intervalId = setInterval(advanceTick, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return Date.now();
};
