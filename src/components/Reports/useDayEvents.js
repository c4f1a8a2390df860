import {useMemo} from 'react';
import {useSelector} from 'react-redux';

import {useDay} from '~/hooks/useDay';
import {listDayEvents} from '~/services/dayEvents';
import {selectRecordsById} from '~/store/records/recordsSelectors';

/** Returns {events, hasFailed, retry}. `events` is a result of `listDayEvents`, or null while loading. */
export const useDayEvents = (childId, localDate) => {
  const {day, hasFailed, retry} = useDay(childId, localDate);
  const skillsById = useSelector(state => selectRecordsById(state, 'skill'));
  const cardsById = useSelector(state => selectRecordsById(state, 'card'));
  const events = useMemo(
    () => day && listDayEvents(day, {skillsById, cardsById}),
    [day, skillsById, cardsById],
  );
  return {events, hasFailed, retry};
};
