import sortBy from 'lodash/sortBy';
import {call, delay, getContext, put, select, take} from 'redux-saga/effects';

import {checkImageExists, postImage} from '~/http/mediaApi';
import {getChangeKey} from '~/store/persistence/entities';
import {runTransaction} from '~/store/persistence/persistenceSaga';
import {getBackoffDelayMs} from '~/utils/backoff';

import {downloadFile, getImagePath} from './imageFiles';
import {storeUploadResult, storeVerificationResult} from './imageOperations';
import {
  selectPendingDownloads,
  selectPendingUploads,
  selectPendingVerifications,
} from './mediaSelectors';
import {uploadFailed, uploadSucceeded} from './mediaSlice';

const PAYLOAD_TOO_LARGE_STATUS = 413;
const INVALID_FILE_STATUS = 422;

/** Each attempt follows a successful sync, so further failures are not caused by a lost connection. */
const MAX_UNREPORTED_FAILURE_COUNT = 2;

function* uploadImage({id}) {
  const {files} = yield getContext('platform');
  const filePart = yield call(
    files.createUploadPart,
    yield call(getImagePath, id),
  );
  const {storageKey} = yield call(
    postImage,
    yield getContext('http'),
    filePart,
  );
  yield call(runTransaction, storeUploadResult, {id, storageKey});
  yield put(uploadSucceeded(id));
}

/** Reports a rejected file at once and any other error once it repeats. A rate limit ends without user action. */
function* reportUploadFailure({id}, error, failureCount) {
  if (error.status === PAYLOAD_TOO_LARGE_STATUS) {
    yield put(uploadFailed({id, code: 'image_too_large'}));
  } else if (error.status === INVALID_FILE_STATUS) {
    yield put(uploadFailed({id, code: error.code}));
  } else if (
    failureCount > MAX_UNREPORTED_FAILURE_COUNT &&
    !error.retryAfterSec
  ) {
    yield put(uploadFailed({id, code: 'repeated_failure'}));
  }
}

/** The server keeps a file only while a record references it, so the lookup waits until the record is pushed. */
function* verifyImage({id, storageKey}) {
  const pendingChangeKeys = yield call(runTransaction, transaction =>
    transaction.readPendingChangeKeys(),
  );
  if (pendingChangeKeys.has(getChangeKey({entity: 'image', id}))) {
    return;
  }
  const exists = yield call(
    checkImageExists,
    yield getContext('http'),
    storageKey,
  );
  yield call(runTransaction, storeVerificationResult, {id, storageKey, exists});
}

export const TRANSFER_QUEUES = [
  {
    selectImages: selectPendingUploads,
    transferImage: uploadImage,
    reportFailure: reportUploadFailure,
  },
  {selectImages: selectPendingDownloads, transferImage: downloadFile},
  {selectImages: selectPendingVerifications, transferImage: verifyImage},
];

/** A new storage key is a new transfer, without the failures of the previous one. */
const getTransferKey = image => `${image.id}/${image.storageKey}`;

/**
 * Transfers each image that is not backing off, those with the fewest failures first, so that none blocks the rest.
 * `failures` maps transfer keys to {count, retryAt}.
 */
function* runPass({selectImages, transferImage, reportFailure}, failures) {
  const getFailure = image =>
    failures.get(getTransferKey(image)) ?? {count: 0, retryAt: 0};
  const dueImages = (yield select(selectImages)).filter(
    image => getFailure(image).retryAt <= Date.now(),
  );
  for (const image of sortBy(dueImages, due => getFailure(due).count)) {
    try {
      yield call(transferImage, image);
      failures.delete(getTransferKey(image));
    } catch (error) {
      const count = getFailure(image).count + 1;
      const isRefusal = Boolean(error.status) && !error.retryAfterSec;
      failures.set(getTransferKey(image), {
        count,
        retryAt: isRefusal ? Date.now() + getBackoffDelayMs(count) : 0,
      });
      if (reportFailure) {
        yield call(reportFailure, image, error, count);
      }
      // Without a response, or with Retry-After, the remaining transfers would fail too.
      if (!isRefusal) {
        yield delay((error.retryAfterSec ?? 0) * 1000);
        return;
      }
    }
  }
}

/** Runs a pass over `queue` for each action in the channel `triggers`. */
export function* runTransferQueue(queue, triggers) {
  const failures = new Map();
  while (true) {
    yield take(triggers);
    yield call(runPass, queue, failures);
  }
}
