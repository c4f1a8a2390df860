import {
  createUpsertChange,
  DAY_COLLECTIONS,
} from '~/store/persistence/entities';
import {getKeyKind, getKeyParts} from '~/store/persistence/keys';

import {CURSOR_KEY, EPOCH_KEY, RESEND_POSITION_KEY} from './syncKeys';

/** In alphabetical order, so that the keys of all three form one sorted list. */
const RESENT_KINDS = ['day', 'record', 'tombstone'];
const MAX_CHANGES_PER_RESEND = 500;

/** Stores the server's `epoch`. Returns true if it replaced another, which starts a resend and a pull from zero. */
export const storeEpoch = (database, epoch) =>
  database.runTransaction(transaction => {
    const storedEpoch = transaction.getValue(EPOCH_KEY);
    if (storedEpoch === epoch) {
      return false;
    }
    transaction.setValue(EPOCH_KEY, epoch);
    if (storedEpoch === null) {
      return false;
    }
    transaction.setValue(CURSOR_KEY, 0);
    transaction.setValue(RESEND_POSITION_KEY, '');
    // The server refuses a record whose child it does not know, so children go first.
    transaction.queueChanges(
      transaction
        .listRecords('child')
        .map(child => createUpsertChange('child', child)),
    );
    return true;
  });

const toChanges = (key, value) => {
  switch (getKeyKind(key)) {
    case 'tombstone':
      return [value];
    case 'day':
      return Object.entries(DAY_COLLECTIONS).flatMap(([entity, collection]) =>
        value[collection].map(record => createUpsertChange(entity, record)),
      );
    default: {
      const [entity] = getKeyParts(key);
      return entity === 'reportSend' ? [] : [createUpsertChange(entity, value)];
    }
  }
};

const readNextResend = async (snapshot, storage) => {
  const keys = RESENT_KINDS.flatMap(kind => storage.listKeys(kind)).filter(
    key => key > snapshot.values[RESEND_POSITION_KEY],
  );
  const changes = [];
  let lastKey = null;
  for (const key of keys) {
    const value = await storage.read(key);
    changes.push(...(value ? toChanges(key, value) : []));
    lastKey = key;
    if (changes.length >= MAX_CHANGES_PER_RESEND) {
      break;
    }
  }
  return {changes, lastKey};
};

/** Queues the next stored records after the resend position and advances it. Returns false when none was left. */
export const queueNextResend = async database => {
  const {changes, lastKey} = await database.runExclusive(readNextResend);
  if (lastKey === null) {
    return false;
  }
  await database.runTransaction(transaction => {
    transaction.queueChanges(changes);
    transaction.setValue(RESEND_POSITION_KEY, lastKey);
  });
  return true;
};
