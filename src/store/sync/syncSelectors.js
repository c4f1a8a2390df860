import {createSelector} from '@reduxjs/toolkit';

import {
  selectActiveUploadCount,
  selectFailedUploads,
} from '~/store/media/mediaSelectors';
import {filterValuesByPrefix} from '~/store/persistence/keys';
import {selectQueuedRequests} from '~/store/reports/reportsSelectors';
import {selectValue} from '~/store/values/valuesSlice';

import {HAS_PULLED_KEY, SYNC_ERROR_PREFIX} from './syncKeys';

export const selectOutboxEntryCount = state => state.sync.outboxEntryCount;

export const selectPullProgress = state => state.sync.pullProgress;

export const selectSyncFailure = state => state.sync.failure;

/** Selects why the last cycle failed: `offline`, `server_unavailable`, `request_refused`, `storage`, or null. */
export const selectSyncFailureReason = state =>
  state.sync.failure?.reason ?? null;

/** Whether the last cycle got no answer from the server. */
export const selectIsOffline = state =>
  selectSyncFailureReason(state) === 'offline';

export const selectHasPulled = state =>
  selectValue(state, HAS_PULLED_KEY) === true;

/** Selects the refused changes that await Retry or Discard. */
export const selectSyncErrors = createSelector(
  [state => state.values],
  values =>
    filterValuesByPrefix(values, SYNC_ERROR_PREFIX).filter(
      syncError => syncError.state === 'refused',
    ),
);

/** Selects the number of user actions, refused changes, pictures and reports that only this device holds. */
export const selectUnsentCount = state =>
  selectOutboxEntryCount(state) +
  selectSyncErrors(state).length +
  selectActiveUploadCount(state) +
  selectFailedUploads(state).length +
  selectQueuedRequests(state).length;

/** Selects `problems`, `offline`, `syncing` or `synced`. */
export const selectSyncStatus = state => {
  const reason = selectSyncFailureReason(state);
  if (
    selectSyncErrors(state).length > 0 ||
    selectFailedUploads(state).length > 0 ||
    ['request_refused', 'storage'].includes(reason)
  ) {
    return 'problems';
  }
  if (reason) {
    return 'offline';
  }
  const {hasSucceeded, outboxEntryCount, pullProgress} = state.sync;
  const isSending = outboxEntryCount > 0 || selectActiveUploadCount(state) > 0;
  return hasSucceeded && !isSending && !pullProgress ? 'synced' : 'syncing';
};
