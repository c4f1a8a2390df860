import {buffers} from 'redux-saga';
import {actionChannel, call, select, take} from 'redux-saga/effects';

import {transactionCommitted} from '~/store/persistence/actions';
import {runTransaction} from '~/store/persistence/persistenceSaga';

import {removeFile} from './imageFiles';
import {removeArchivedImages} from './imageOperations';
import {
  draftsReleased,
  filesIndexed,
  fileStored,
  selectImageDrafts,
  selectImageSources,
} from './mediaSlice';

const mayOrphanImages = ({records, deletedChildIds}) =>
  deletedChildIds.length > 0 ||
  Object.values(records.image).includes(null) ||
  Object.values({...records.skill, ...records.card}).some(
    record => record?.archivedAt,
  );

// An image can be deleted while its file downloads, so a stored file is a trigger too.
const isCleanupTrigger = action =>
  [filesIndexed, fileStored, draftsReleased].some(({match}) => match(action)) ||
  (transactionCommitted.match(action) && mayOrphanImages(action.payload));

function* removeOrphanedFiles() {
  const sources = yield select(selectImageSources);
  const drafts = yield select(selectImageDrafts);
  // Records are read after drafts and behind any queued save, so a draft that is being saved is in one of the two.
  const orphanedIds = yield call(runTransaction, transaction =>
    Object.keys(sources).filter(
      id => !drafts[id] && !transaction.getRecord('image', id),
    ),
  );
  for (const id of orphanedIds) {
    yield call(removeFile, id);
  }
}

/** Removes the images of archived cards, and the files that have neither a record nor an open form. */
export function* cleanupSaga() {
  const triggers = yield actionChannel(isCleanupTrigger, buffers.sliding(1));
  while (true) {
    yield take(triggers);
    try {
      yield call(removeOrphanedFiles);
      yield call(runTransaction, removeArchivedImages);
    } catch {
      // The next trigger or launch finds the same images again.
    }
  }
}
