import mapValues from 'lodash/mapValues';
import {call, getContext, put} from 'redux-saga/effects';

import {takeCommand} from '~/store/commands';
import {RECENT_DAY_COUNT} from '~/store/history/historySlice';

import {databaseOpened, transactionCommitted} from './actions';
import {Database} from './Database';
import {openAccountStorage} from './deviceStorage';

const readInitialState = async (snapshot, storage) => {
  const recentAggregatesByChildId = {};
  for (const childId of Object.keys(snapshot.records.child)) {
    recentAggregatesByChildId[childId] = await snapshot.readRecentAggregates(
      childId,
      RECENT_DAY_COUNT,
    );
  }
  // Redux freezes its state, so it receives copies of the snapshot's mutable tables.
  return {
    records: mapValues(snapshot.records, recordsById => ({...recordsById})),
    values: {...snapshot.values},
    recentAggregatesByChildId,
    outboxEntryCount: storage.countKeys('outbox'),
  };
};

/** Opens the database of `accountId`, loads it into Redux and returns it. Commits reach Redux until `signal` aborts. */
export function* openDatabase(accountId, signal) {
  const platform = yield getContext('platform');
  const dispatch = yield getContext('dispatch');
  const database = yield call(
    Database.open,
    openAccountStorage(platform, accountId),
    commit => {
      if (!signal.aborted) {
        dispatch(transactionCommitted(commit));
      }
    },
  );
  yield put(
    databaseOpened(yield call([database, 'runExclusive'], readInitialState)),
  );
  return database;
}

/** Runs `operation(transaction, payload)` on the open database and returns its result once stored. */
export function* runTransaction(operation, payload) {
  const database = yield getContext('database');
  return yield call([database, 'runTransaction'], transaction =>
    operation(transaction, payload),
  );
}

/** Runs `job(snapshot, storage)` between transactions and returns its result. */
export function* runExclusive(job) {
  const database = yield getContext('database');
  return yield call([database, 'runExclusive'], job);
}

/** Handles each `command` with one transaction. */
export const takeTransaction = (command, operation) =>
  takeCommand(command, payload => runTransaction(operation, payload));
