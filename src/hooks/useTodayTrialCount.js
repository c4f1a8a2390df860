import {useSelector} from 'react-redux';

import {selectRecentTrialCount} from '~/store/history/historySelectors';

import {useToday} from './useToday';

export const useTodayTrialCount = childId => {
  const today = useToday();
  return useSelector(state => selectRecentTrialCount(state, childId, today));
};
