import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';

import {parseLocalDate, toLocalDate} from '~/utils/dates';

/** The ranges that end today, with their length in days. */
export const PRESET_RANGES = {'7d': 7, '30d': 30, '90d': 90};

export const shiftLocalDate = (localDate, dayCount) =>
  toLocalDate(addDays(parseLocalDate(localDate), dayCount));

/** Returns the number of days from `startDate` to `localDate`. */
export const getDayIndex = (startDate, localDate) =>
  differenceInCalendarDays(
    parseLocalDate(localDate),
    parseLocalDate(startDate),
  );

/** Returns the custom `range` between two dates given in either order. */
export const createCustomRange = (firstDate, secondDate) =>
  [firstDate, secondDate].sort().join('/');

/** Returns the inclusive {startDate, endDate} of `range`: a key of PRESET_RANGES or `<date>/<date>`. */
export const resolveRange = (range, today) => {
  if (range in PRESET_RANGES) {
    return {
      startDate: shiftLocalDate(today, 1 - PRESET_RANGES[range]),
      endDate: today,
    };
  }
  const [startDate, endDate] = range.split('/');
  return {startDate, endDate};
};

export const isInRange = (localDate, {startDate, endDate}) =>
  localDate >= startDate && localDate <= endDate;
