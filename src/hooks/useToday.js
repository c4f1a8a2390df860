import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

import {toLocalDate} from '~/utils/dates';

const REFRESH_INTERVAL_MS = 30_000;

const getToday = () => toLocalDate(new Date());

/** Returns today's local date, and follows midnight and time zone changes. */
export const useToday = () => {
  const [today, setToday] = useState(getToday);

  useEffect(() => {
    const refreshToday = () => setToday(getToday());
    const intervalId = setInterval(refreshToday, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshToday);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, []);

  return today;
};
