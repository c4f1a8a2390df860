import {call, put, takeEvery} from 'redux-saga/effects';

import {runExclusive} from '~/store/persistence/persistenceSaga';

import {dayLoaded, dayLoadFailed, dayRetained} from './daysSlice';

function* loadDay({payload}) {
  try {
    const day = yield call(runExclusive, snapshot =>
      snapshot.readDay(payload.childId, payload.localDate),
    );
    yield put(dayLoaded(day));
  } catch {
    yield put(dayLoadFailed(payload));
  }
}

export function* daysSaga() {
  yield takeEvery(dayRetained.type, loadDay);
}
