import {useEffect, useReducer} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {dayReleased, dayRetained, selectDayEntry} from '~/store/days/daysSlice';

/** Keeps one day of a child loaded and current. Returns {day, hasFailed, retry}; `day` is null while loading. */
export const useDay = (childId, localDate) => {
  const dispatch = useDispatch();
  const [attemptCount, retry] = useReducer(count => count + 1, 0);
  const entry = useSelector(state => selectDayEntry(state, childId, localDate));

  useEffect(() => {
    dispatch(dayRetained({childId, localDate}));
    return () => {
      dispatch(dayReleased({childId, localDate}));
    };
  }, [dispatch, childId, localDate, attemptCount]);

  return {day: entry?.day ?? null, hasFailed: entry?.hasFailed ?? false, retry};
};
