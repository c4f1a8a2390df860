import {useEffect, useReducer} from 'react';

/** Returns the whole seconds left until `deadlineMs` (epoch milliseconds), and re-renders as they pass. */
export const useCountdown = deadlineMs => {
  const [tickCount, advanceTick] = useReducer(count => count + 1, 0);

  useEffect(() => {
    const remainingMs = deadlineMs - Date.now();
    if (remainingMs <= 0) {
      return undefined;
    }
    const timeoutId = setTimeout(advanceTick, remainingMs % 1000 || 1000);
    return () => clearTimeout(timeoutId);
  }, [deadlineMs, tickCount]);

  return Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000));
};
