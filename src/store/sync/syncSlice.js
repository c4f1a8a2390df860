import {createAction, createSlice} from '@reduxjs/toolkit';

import {createCommand} from '~/store/commands';
import {
  databaseOpened,
  transactionCommitted,
} from '~/store/persistence/actions';

/** Resolves once a cycle that started after the call has pushed the outbox and pulled. Rejects if it fails. */
export const syncNow = createCommand('sync/now');

/** Payload: the keys of sync errors. Queues their changes again. */
export const retrySyncErrors = createCommand('sync/retryErrors');

/** Payload: the keys of sync errors. The next cycle returns their records to the server's version. */
export const discardSyncErrors = createCommand('sync/discardErrors');

/** Starts a cycle as soon as possible, also during a backoff. */
export const syncRequested = createAction('sync/requested');

export const syncStarted = createAction('sync/started');

/** The server was restored from a backup, and the records have been resent. Dispatched at least once per restore. */
export const epochChanged = createAction('sync/epochChanged');

const storeOutboxEntryCount = (state, {payload}) => {
  state.outboxEntryCount = payload.outboxEntryCount;
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    outboxEntryCount: 0,
    hasSucceeded: false,
    /** The last cycle's {reason, retryAt}, or null if it succeeded. */
    failure: null,
    /** {receivedCount, totalCount} during a pull of several pages, else null. */
    pullProgress: null,
  },
  reducers: {
    pullProgressed: (state, {payload}) => {
      state.failure = null;
      state.pullProgress = payload;
    },
    syncSucceeded: state => {
      state.hasSucceeded = true;
      state.failure = null;
      state.pullProgress = null;
    },
    syncFailed: (state, {payload}) => {
      state.failure = payload;
      state.pullProgress = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(databaseOpened, storeOutboxEntryCount)
      .addCase(transactionCommitted, storeOutboxEntryCount),
});

export const {pullProgressed, syncSucceeded, syncFailed} = syncSlice.actions;
