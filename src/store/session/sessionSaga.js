import {call, fork, put, takeEvery, takeLatest} from 'redux-saga/effects';

import {transactionCommitted} from '~/store/persistence/actions';
import {
  runExclusive,
  runTransaction,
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
  evaluateRemainingCards,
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
import {SESSION_EVALUATION_PREFIX} from './sessionKeys';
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

const isEvaluationQueueChange = action =>
  transactionCommitted.match(action) &&
  Object.keys(action.payload.values).some(key =>
    key.startsWith(SESSION_EVALUATION_PREFIX),
  );

/** Each batch changes its queue, which starts the next batch. */
function* continueEvaluation() {
  try {
    yield call(runTransaction, evaluateRemainingCards);
  } catch {
    // The cards stay queued until the next session ends or the app is launched.
  }
}

export function* sessionSaga() {
  yield takeEvery(isEvaluationQueueChange, continueEvaluation);
  yield fork(continueEvaluation);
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
