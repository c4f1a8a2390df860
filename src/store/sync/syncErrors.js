// A sync error holds a change that the server refused. Its `state` is one of:
//   refused    listed for the user, with Retry and Discard
//   discarded  the next pull must start from zero, to fetch the server's version
//   restoring  that pull is under way; a record that it does not bring was never accepted

import chunk from 'lodash/chunk';
import keyBy from 'lodash/keyBy';

import {
  getChangeChildId,
  getChangeKey,
  toRecord,
} from '~/store/persistence/entities';
import {getTombstoneKey} from '~/store/persistence/keys';
import {deriveId} from '~/utils/ids';

import {CURSOR_KEY, SYNC_ERROR_PREFIX} from './syncKeys';

/** Erasing a record writes up to three keys: its day, the aggregate and the sync error. */
const ITEMS_PER_TRANSACTION = 150;

/** Runs `operation(transaction, item)` for each of `items`, in as many transactions as the key limit requires. */
const runForEach = async (database, items, operation) => {
  for (const batch of chunk(items, ITEMS_PER_TRANSACTION)) {
    await database.runTransaction(async transaction => {
      for (const item of batch) {
        await operation(transaction, item);
      }
    });
  }
};

/** Returns the stored sync errors by the key of their change. */
export const indexSyncErrors = transaction =>
  keyBy(transaction.listValues(SYNC_ERROR_PREFIX), ({change}) =>
    getChangeKey(change),
  );

const readSyncErrors = async (database, state) =>
  Object.values(await database.runTransaction(indexSyncErrors)).filter(
    syncError => syncError.state === state,
  );

const createSyncError = ({change, error}) => ({
  // Values that name a deleted child are erased, but a refused deletion must stay listed.
  key: `${SYNC_ERROR_PREFIX}${deriveId(getChangeKey(change))}`,
  childId: change.op === 'delete' ? null : getChangeChildId(change),
  change,
  error,
  state: 'refused',
});

/** Takes pushed {change, error?} in order. A record's last outcome creates or clears its sync error. */
export const storePushOutcomes = async (database, outcomes) => {
  const syncErrors = await database.runTransaction(indexSyncErrors);
  const relevantOutcomes = Object.values(
    keyBy(outcomes, ({change}) => getChangeKey(change)),
  ).filter(({change, error}) => error || syncErrors[getChangeKey(change)]);

  await runForEach(database, relevantOutcomes, (transaction, outcome) => {
    const syncError = createSyncError(outcome);
    transaction.setValue(syncError.key, outcome.error ? syncError : null);
  });
};

export const requeueChanges = (database, keys) =>
  runForEach(database, keys, (transaction, key) => {
    const syncError = transaction.getValue(key);
    if (syncError) {
      transaction.queueChanges([syncError.change]);
      transaction.setValue(key, null);
    }
  });

export const markDiscarded = (database, keys) =>
  runForEach(database, keys, (transaction, key) => {
    const syncError = transaction.getValue(key);
    if (syncError) {
      transaction.setValue(key, {...syncError, state: 'discarded'});
    }
  });

/** Rewinds the cursor if a change was discarded. Call it before a pull. Returns whether any record is being restored. */
export const startRestoringDiscarded = async database => {
  const syncErrors = await readSyncErrors(database, 'discarded');
  const tombstoneKeys = syncErrors
    .filter(({change}) => change.op === 'delete')
    .map(({change}) => getTombstoneKey(change.entity, change.id));
  await database.runExclusive((_snapshot, storage) =>
    storage.removeMany(tombstoneKeys),
  );
  await runForEach(database, syncErrors, (transaction, syncError) => {
    transaction.setValue(syncError.key, {...syncError, state: 'restoring'});
    transaction.setValue(CURSOR_KEY, 0);
  });
  return (await readSyncErrors(database, 'restoring')).length > 0;
};

/** Erases the discarded records that the server does not hold. Call it after an exhaustive pull. */
export const finishRestoringDiscarded = async database => {
  const syncErrors = await readSyncErrors(database, 'restoring');
  await runForEach(database, syncErrors, async (transaction, {key, change}) => {
    transaction.setValue(key, null);
    const pendingKeys = await transaction.readPendingChangeKeys();
    if (change.op === 'delete' || pendingKeys.has(getChangeKey(change))) {
      return;
    }
    if (change.entity === 'child') {
      // The tombstone also makes the server acknowledge the child's waiting records.
      await transaction.remove('child', toRecord(change));
    } else {
      await transaction.eraseLocally(change.entity, toRecord(change));
    }
  });
};
