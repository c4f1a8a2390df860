import {addMinutes} from 'date-fns/addMinutes';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

// No time zone changed its offset on this date, so every wall-clock time exists on it.
const REFERENCE_DATE = '2001-07-18';

const padNumber = value => String(value).padStart(2, '0');

/** Returns HH:mm:ss as the recording device's clock showed it, whatever this device's time zone. */
export const getRecordedTime = ({at, utcOffsetMin}) =>
  addMinutes(new Date(at), utcOffsetMin).toISOString().slice(11, 19);

/** Returns the recorded time of `event` in a date-fns `pattern`, by default "9:11:04 AM". */
export const formatRecordedTime = (event, pattern = 'h:mm:ss a') =>
  format(parseISO(`${REFERENCE_DATE}T${getRecordedTime(event)}`), pattern);

/** Returns "UTC+05:30" for a `utcOffsetMin` of 330. */
export const formatUtcOffset = utcOffsetMin => {
  const sign = utcOffsetMin < 0 ? '-' : '+';
  const minutes = Math.abs(utcOffsetMin);
  return `UTC${sign}${padNumber(Math.floor(minutes / 60))}:${padNumber(minutes % 60)}`;
};
