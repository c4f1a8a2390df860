import chunk from 'lodash/chunk';

import {postChanges} from '~/http/syncApi';
import {MAX_CHANGES_PER_OUTBOX_ENTRY} from '~/store/persistence/Database';

import {storeEpoch} from './epoch';
import {storePushOutcomes} from './syncErrors';

const MAX_BATCH_CHANGE_COUNT = MAX_CHANGES_PER_OUTBOX_ENTRY;
const MAX_BATCH_CHARACTER_COUNT = 900_000;

/** A tap can be stored between two reads. */
const KEYS_PER_READ = 50;

/** Returns the outbox entries after `afterKey` that fit in one request, and whether more follow. */
const readBatch = async (database, afterKey) => {
  const keys = await database.runExclusive((_snapshot, storage) =>
    storage.listKeys('outbox').filter(key => key > afterKey),
  );
  const entries = [];
  let changeCount = 0;
  let characterCount = 0;
  for (const readKeys of chunk(keys, KEYS_PER_READ)) {
    const values = await database.runExclusive((_snapshot, storage) =>
      storage.readMany(readKeys),
    );
    for (const [index, changes] of values.entries()) {
      changeCount += changes.length;
      characterCount += JSON.stringify(changes).length;
      const isOverLimit =
        changeCount > MAX_BATCH_CHANGE_COUNT ||
        characterCount > MAX_BATCH_CHARACTER_COUNT;
      if (isOverLimit && entries.length > 0) {
        return {entries, hasMore: true};
      }
      entries.push({key: readKeys[index], changes});
    }
  }
  return {entries, hasMore: false};
};

const isWaitingForChild = ({error}) => error?.code === 'unknown_child';

/** Sends `entries`, and leaves in them only the changes that wait for their child. Returns each {key, change, error?}. */
const pushBatch = async ({database, http}, entries) => {
  const items = entries.flatMap(({key, changes}) =>
    changes.map(change => ({key, change})),
  );
  const {epoch, results} = await postChanges(
    http,
    items.map(({change}) => change),
  );
  const outcomes = items.map((item, index) => ({
    ...item,
    error: results[index].error,
  }));
  // Both are stored before the entries are removed, so a kill loses neither.
  await storeEpoch(database, epoch);
  await storePushOutcomes(
    database,
    outcomes.filter(outcome => !isWaitingForChild(outcome)),
  );

  const remainingChangesByKey = new Map(entries.map(({key}) => [key, []]));
  outcomes
    .filter(isWaitingForChild)
    .forEach(({key, change}) => remainingChangesByKey.get(key).push(change));
  await database.replaceOutboxEntries(remainingChangesByKey);
  return outcomes;
};

/** Sends the outbox, oldest first. An entry written during the last request waits for the next cycle. */
export const pushOutbox = async connection => {
  let afterKey = '';
  while (true) {
    const {entries, hasMore} = await readBatch(connection.database, afterKey);
    if (entries.length === 0) {
      return;
    }
    const outcomes = await pushBatch(connection, entries);
    const hasAcceptedChild = outcomes.some(
      ({change, error}) => change.entity === 'child' && !error,
    );
    if (hasAcceptedChild) {
      // Earlier entries may have been waiting for this child.
      afterKey = '';
    } else if (hasMore) {
      afterKey = entries.at(-1).key;
    } else {
      return;
    }
  }
};
