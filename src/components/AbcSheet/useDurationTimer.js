import clamp from 'lodash/clamp';
import {useState} from 'react';

import {MAX_DURATION_SEC} from './abcSchema';

export const getTimerSec = (startMs, nowMs) =>
  clamp(Math.floor((nowMs - startMs) / 1000), 0, MAX_DURATION_SEC);

/** A stopwatch for the `durationSec` field of `form`. `startMs` is null while it is stopped. */
export const useDurationTimer = (form, startsRunning) => {
  const [startMs, setStartMs] = useState(() =>
    startsRunning ? Date.now() : null,
  );
  const setDuration = text =>
    form.setValue('durationSec', text, {shouldValidate: true});

  return {
    startMs,
    /** Continues from the seconds in the field. */
    start: () => {
      const initialSec = Number(form.getValues('durationSec')) || 0;
      setStartMs(Date.now() - initialSec * 1000);
      setDuration('');
    },
    stop: () => {
      setDuration(String(getTimerSec(startMs, Date.now())));
      setStartMs(null);
    },
    cancel: () => setStartMs(null),
  };
};
