import {useDispatch, useSelector} from 'react-redux';

import {useChild} from '~/hooks/useChild';
import {selectHasHistoryFailed} from '~/store/history/historySelectors';
import {historyRequested} from '~/store/history/historySlice';

import {ErrorState} from './ErrorState';
import {LoadingState} from './LoadingState';

/** Shown while the child's history loads, or with Retry if it could not. */
export const PendingHistory = () => {
  const dispatch = useDispatch();
  const child = useChild();

  return useSelector(selectHasHistoryFailed) ? (
    <ErrorState onRetry={() => dispatch(historyRequested(child.id))} />
  ) : (
    <LoadingState />
  );
};
