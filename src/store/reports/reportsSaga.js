import isEmpty from 'lodash/isEmpty';
import {
  call,
  delay,
  fork,
  getContext,
  put,
  select,
  take,
  takeEvery,
  takeLatest,
} from 'redux-saga/effects';

import {postReport} from '~/http/reportsApi';
import {transactionCommitted} from '~/store/persistence/actions';
import {
  runTransaction,
  takeTransaction,
} from '~/store/persistence/persistenceSaga';
import {waitForSync} from '~/store/sync/syncSaga';
import {selectSyncErrors, selectSyncFailure} from '~/store/sync/syncSelectors';
import {
  epochChanged,
  syncRequested,
  syncSucceeded,
} from '~/store/sync/syncSlice';
import {getBackoffDelayMs} from '~/utils/backoff';

import {
  removeEvent,
  replaceAbcEvent,
  replaceTrial,
} from './correctionOperations';
import {
  deleteEvent,
  editAbcEvent,
  editTrial,
  sendReport,
} from './reportsActions';
import {selectHasPendingReport, selectQueuedRequests} from './reportsSelectors';
import {
  readReportEvents,
  requeuePendingReports,
  settleRequest,
  storeRequest,
} from './requestOperations';

/** Refusals that a repeated request would meet again. Any other failure leaves the request queued. */
const REFUSAL_STATUSES = [400, 404, 409, 413, 422];

/** Posts `request` and pulls its ReportSend. Returns the code of a refusal, or null. */
function* submitRequest(request) {
  // With the child's last edit refused, the server could still hold a recipient who was removed.
  const syncErrors = yield select(selectSyncErrors);
  if (syncErrors.some(({change}) => change.id === request.childId)) {
    return 'child_not_found';
  }
  const events = yield call(runTransaction, readReportEvents, request);
  try {
    yield call(postReport, yield getContext('http'), {...request, events});
  } catch (error) {
    if (REFUSAL_STATUSES.includes(error.status)) {
      return error.code;
    }
    throw error;
  }
  yield call(waitForSync);
  return null;
}

function* submitOldestRequest() {
  // The server reads the recipients from the synced child.
  yield call(waitForSync);
  const [request] = yield select(selectQueuedRequests);
  if (request) {
    const errorCode = yield call(submitRequest, request);
    yield call(runTransaction, settleRequest, {request, errorCode});
  }
}

function* runRequestLoop() {
  let failureCount = 0;
  while (true) {
    while (isEmpty(yield select(selectQueuedRequests))) {
      yield take(transactionCommitted.type);
    }
    try {
      yield call(submitOldestRequest);
      failureCount = 0;
    } catch (error) {
      if (yield select(selectSyncFailure)) {
        yield take(syncSucceeded.type);
      } else {
        failureCount += 1;
        yield delay(
          Math.max(
            getBackoffDelayMs(failureCount),
            (error.retryAfterSec ?? 0) * 1000,
          ),
        );
      }
    }
  }
}

const isReportSendChange = action =>
  transactionCommitted.match(action) &&
  !isEmpty(action.payload.records.reportSend);

/** Covers a blocked socket, and a worker that cannot reach the sockets. */
function* pollPendingReports() {
  for (let count = 0; yield select(selectHasPendingReport); count += 1) {
    yield delay(getBackoffDelayMs(count));
    yield put(syncRequested());
  }
}

function* requeueAfterRestore() {
  try {
    yield call(runTransaction, requeuePendingReports);
  } catch {
    // The report still shows as pending, and Email report queues it again.
  }
}

export function* reportsSaga() {
  yield takeTransaction(sendReport, storeRequest);
  yield takeTransaction(editTrial, replaceTrial);
  yield takeTransaction(editAbcEvent, replaceAbcEvent);
  yield takeTransaction(deleteEvent, removeEvent);
  yield fork(pollPendingReports);
  yield takeLatest(isReportSendChange, pollPendingReports);
  yield takeEvery(epochChanged.type, requeueAfterRestore);
  yield call(runRequestLoop);
}
