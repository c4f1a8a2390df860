const SECONDS_PER_MINUTE = 60;

/** Returns minutes and seconds, such as "6:02" or "75:00". */
export const formatStopwatch = totalSec => {
  const minutes = Math.floor(totalSec / SECONDS_PER_MINUTE);
  const seconds = Math.floor(totalSec % SECONDS_PER_MINUTE);
  return `${minutes}:${String(seconds).padStart(2, '0')}`;
};
