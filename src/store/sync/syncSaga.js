import {buffers} from 'redux-saga';
import {
  actionChannel,
  call,
  delay,
  flush,
  fork,
  getContext,
  put,
  race,
  select,
  take,
} from 'redux-saga/effects';

import {HttpError, UnexpectedBodyError} from '~/http/httpClient';
import {takeCommand} from '~/store/commands';
import {transactionCommitted} from '~/store/persistence/actions';
import {getBackoffDelayMs} from '~/utils/backoff';

import {runSyncCycle} from './syncCycle';
import {markDiscarded, requeueChanges} from './syncErrors';
import {selectSyncFailure} from './syncSelectors';
import {
  discardSyncErrors,
  retrySyncErrors,
  syncFailed,
  syncNow,
  syncRequested,
  syncStarted,
  syncSucceeded,
} from './syncSlice';
import {watchDevice, watchSocket} from './syncTriggers';

/** Lets the screen paint a tap's result before sync uses the thread. */
const LOCAL_CHANGE_DELAY_MS = 200;

/** Covers networks that block the socket. */
const POLL_INTERVAL_MS = 60_000;

const MAX_RETRY_AFTER_SEC = 3600;

// A 401 also ends the account's sagas, unless a running session defers that.
const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

const getFailureReason = error => {
  if (error instanceof UnexpectedBodyError) {
    return 'offline';
  }
  if (!(error instanceof HttpError)) {
    return 'storage';
  }
  if (error.status === null) {
    return 'offline';
  }
  return error.status >= 500 || TRANSIENT_CLIENT_STATUSES.includes(error.status)
    ? 'server_unavailable'
    : 'request_refused';
};

const isLocalChange = action =>
  transactionCommitted.match(action) && action.payload.outboxChanges.length > 0;

/** Runs one cycle and returns its error, or null. */
function* attemptCycle() {
  try {
    yield call(runSyncCycle, {
      database: yield getContext('database'),
      http: yield getContext('http'),
      dispatch: yield getContext('dispatch'),
    });
    return null;
  } catch (error) {
    return error;
  }
}

function* waitForLocalChange(localChanges) {
  yield take(localChanges);
  yield delay(LOCAL_CHANGE_DELAY_MS);
}

function* backOff(error, failureCount, requests) {
  const retryAfterMs =
    Math.min(error.retryAfterSec ?? 0, MAX_RETRY_AFTER_SEC) * 1000;
  yield put(
    syncFailed({
      reason: getFailureReason(error),
      retryAt: retryAfterMs > 0 ? Date.now() + retryAfterMs : null,
    }),
  );
  if (error.status === 401) {
    yield take(requests);
  } else if (retryAfterMs > 0) {
    yield delay(retryAfterMs);
  } else {
    yield race([take(requests), delay(getBackoffDelayMs(failureCount))]);
  }
}

function* runSyncLoop() {
  const requests = yield actionChannel(syncRequested.type, buffers.sliding(1));
  const localChanges = yield actionChannel(isLocalChange, buffers.sliding(1));
  let failureCount = 0;
  while (true) {
    yield put(syncStarted());
    yield flush(requests);
    yield flush(localChanges);
    const error = yield call(attemptCycle);
    if (error) {
      failureCount += 1;
      yield call(backOff, error, failureCount, requests);
    } else {
      failureCount = 0;
      yield put(syncSucceeded());
      yield race([
        take(requests),
        call(waitForLocalChange, localChanges),
        delay(POLL_INTERVAL_MS),
      ]);
    }
  }
}

/** Returns once a cycle that started after the call has pushed the outbox and pulled. Throws if that cycle fails. */
export function* waitForSync() {
  const lastFailure = yield select(selectSyncFailure);
  if (lastFailure?.retryAt > Date.now()) {
    throw new Error('Sync is paused by the server’s Retry-After header.');
  }
  yield put(syncRequested());
  yield take(syncStarted.type);
  const action = yield take([syncSucceeded.type, syncFailed.type]);
  if (syncFailed.match(action)) {
    throw new Error(`Sync failed with reason ${action.payload.reason}.`);
  }
}

const takeSyncErrorCommand = (command, updateSyncErrors) =>
  takeCommand(command, function* handleCommand(keys) {
    yield call(updateSyncErrors, yield getContext('database'), keys);
    yield put(syncRequested());
  });

export function* syncSaga() {
  yield takeCommand(syncNow, waitForSync);
  yield takeSyncErrorCommand(retrySyncErrors, requeueChanges);
  yield takeSyncErrorCommand(discardSyncErrors, markDiscarded);
  yield fork(watchDevice);
  yield fork(watchSocket);
  yield call(runSyncLoop);
}
