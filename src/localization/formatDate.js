import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {isThisYear} from 'date-fns/isThisYear';
import {parseISO} from 'date-fns/parseISO';

import {t} from './index';

const DAYS_PER_WEEK = 7;

/** Returns "Jan 4", with the year when it is not this one. */
export const formatShortDate = date =>
  format(date, isThisYear(date) ? 'MMM d' : 'MMM d, yyyy');

export const formatLocalDate = localDate =>
  formatShortDate(parseISO(localDate));

/** Returns "yesterday", "on Friday" or "on Jan 4". */
export const formatPastDay = date => {
  const dayCount = differenceInCalendarDays(new Date(), date);
  if (dayCount === 1) {
    return t('common.yesterday');
  }
  const isWithinWeek = dayCount > 0 && dayCount < DAYS_PER_WEEK;
  return t('common.onDay', {
    day: isWithinWeek ? format(date, 'EEEE') : formatShortDate(date),
  });
};
