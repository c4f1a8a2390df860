import {call, put, takeEvery} from 'redux-saga/effects';

import {takeCommand} from '~/store/commands';
import {runExclusive} from '~/store/persistence/persistenceSaga';

import {dayLoaded, dayLoadFailed, dayRetained, readDay} from './daysSlice';

const readStoredDay = ({childId, localDate}) =>
  runExclusive(snapshot => snapshot.readDay(childId, localDate));

function* loadDay({payload}) {
  try {
    yield put(dayLoaded(yield call(readStoredDay, payload)));
  } catch {
    yield put(dayLoadFailed(payload));
  }
}

export function* daysSaga() {
  yield takeEvery(dayRetained.type, loadDay);
  yield takeCommand(readDay, readStoredDay);
}
