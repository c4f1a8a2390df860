import {buffers} from 'redux-saga';
import {
  actionChannel,
  all,
  call,
  delay,
  fork,
  take,
  takeEvery,
} from 'redux-saga/effects';

import {runTransaction} from '~/store/persistence/persistenceSaga';
import {storeCard} from '~/store/program/cardOperations';
import {epochChanged, syncSucceeded} from '~/store/sync/syncSlice';
import {getBackoffDelayMs} from '~/utils/backoff';

import {cleanupSaga} from './cleanupSaga';
import {indexFiles} from './imageFiles';
import {markAllImagesUnverified, removeExpiredImages} from './imageOperations';
import {importSaga} from './importSaga';
import {saveCardWithImages} from './mediaSlice';
import {takeImageOwnerTransaction} from './takeImageOwnerTransaction';
import {runTransferQueue, TRANSFER_QUEUES} from './transferSaga';

function* retryUntilSuccess(step, ...args) {
  for (let failureCount = 0; ; failureCount += 1) {
    try {
      return yield call(step, ...args);
    } catch {
      yield delay(getBackoffDelayMs(failureCount));
    }
  }
}

function* verifyImagesAfterRestore() {
  yield call(retryUntilSuccess, runTransaction, markAllImagesUnverified);
}

function* removeExpiredImagesOnce() {
  yield take(syncSucceeded.type);
  yield call(retryUntilSuccess, runTransaction, removeExpiredImages);
}

export function* mediaSaga() {
  yield takeImageOwnerTransaction(saveCardWithImages, 'card', storeCard);
  yield fork(importSaga);
  yield fork(cleanupSaga);
  yield fork(removeExpiredImagesOnce);
  yield takeEvery(epochChanged.type, verifyImagesAfterRestore);
  // A successful sync proves the connection. The channels also keep one that ends before the files are indexed.
  const triggerChannels = yield all(
    TRANSFER_QUEUES.map(() =>
      actionChannel(syncSucceeded.type, buffers.sliding(1)),
    ),
  );
  yield call(retryUntilSuccess, indexFiles);
  yield all(
    TRANSFER_QUEUES.map((queue, index) =>
      call(runTransferQueue, queue, triggerChannels[index]),
    ),
  );
}
