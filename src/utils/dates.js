import {addMinutes} from 'date-fns/addMinutes';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';

/** Returns the YYYY-MM-DD day of `date` in the device's time zone. */
export const toLocalDate = date => formatISO(date, {representation: 'date'});

/** Returns midnight of `localDate` in the device's time zone. */
export const parseLocalDate = localDate => parseISO(localDate);

/** Returns an event's time fields for `date`, by default in the device's time zone. */
export const createEventTime = (
  date = new Date(),
  utcOffsetMin = 0 - date.getTimezoneOffset(),
) => ({
  at: date.toISOString(),
  localDate: addMinutes(date, utcOffsetMin).toISOString().slice(0, 10),
  utcOffsetMin,
});
