import {call, put, select, takeLatest} from 'redux-saga/effects';

import {runExclusive} from '~/store/persistence/persistenceSaga';

import {selectAggregates} from './historySelectors';
import {
  historyLoaded,
  historyLoadFailed,
  historyRequested,
} from './historySlice';

function* loadHistory({payload: childId}) {
  if (yield select(selectAggregates, childId)) {
    return;
  }
  try {
    yield put(
      historyLoaded(
        yield call(runExclusive, snapshot => snapshot.readAggregates(childId)),
      ),
    );
  } catch {
    yield put(historyLoadFailed());
  }
}

export function* historySaga() {
  yield takeLatest(historyRequested.type, loadHistory);
}
