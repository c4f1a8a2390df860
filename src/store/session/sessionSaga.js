import {call, put, takeLatest} from 'redux-saga/effects';

import {
  runExclusive,
  takeTransaction,
} from '~/store/persistence/persistenceSaga';

import {
  removeTrial,
  storeAbcEvent,
  storeReinforcementEvent,
  storeSkip,
  storeTrial,
} from './eventOperations';
import {
  closeSessionAtLastEvent,
  closeSessionNow,
  createSession,
  storeInterruption,
  storePauseState,
  storeSessionNotes,
} from './lifecycleOperations';
import {
  endSession,
  finishInterruptedSession,
  recordAbcEvent,
  recordReinforcer,
  recordTrial,
  resumeInterruptedSession,
  saveSessionNotes,
  setSessionPaused,
  skipCard,
  startSession,
  undoTrial,
} from './sessionActions';
import {
  sessionLoaded,
  sessionLoadFailed,
  sessionRequested,
} from './sessionSlice';

function* loadSession({payload: {childId, localDates}}) {
  try {
    const days = yield call(runExclusive, snapshot =>
      Promise.all(localDates.map(date => snapshot.readDay(childId, date))),
    );
    yield put(sessionLoaded(days));
  } catch {
    yield put(sessionLoadFailed());
  }
}

export function* sessionSaga() {
  yield takeLatest(sessionRequested.type, loadSession);
  yield takeTransaction(startSession, createSession);
  yield takeTransaction(recordTrial, storeTrial);
  yield takeTransaction(undoTrial, removeTrial);
  yield takeTransaction(skipCard, storeSkip);
  yield takeTransaction(recordReinforcer, storeReinforcementEvent);
  yield takeTransaction(recordAbcEvent, storeAbcEvent);
  yield takeTransaction(setSessionPaused, storePauseState);
  yield takeTransaction(endSession, closeSessionNow);
  yield takeTransaction(resumeInterruptedSession, storeInterruption);
  yield takeTransaction(finishInterruptedSession, closeSessionAtLastEvent);
  yield takeTransaction(saveSessionNotes, storeSessionNotes);
}
