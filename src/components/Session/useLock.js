import {useEffect, useState} from 'react';

/** Returns [isLocked, startLock]. The lock holds for `durationMs` after mounting and after the last `startLock()`. */
export const useLock = durationMs => {
  const [startCount, setStartCount] = useState(1);

  useEffect(() => {
    if (startCount === 0) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setStartCount(0), durationMs);
    return () => clearTimeout(timeoutId);
  }, [durationMs, startCount]);

  return [startCount > 0, () => setStartCount(count => count + 1)];
};
