import chunk from 'lodash/chunk';
import partition from 'lodash/partition';

import {JsonStorage, MAX_KEYS_PER_CALL} from './JsonStorage';
import {
  getAggregateKey,
  getDayKey,
  getKeyParts,
  getOutboxKey,
  getRecordKey,
  getTombstoneKey,
} from './keys';
import {migrateStorage} from './migrations';
import {Snapshot} from './Snapshot';
import {Transaction} from './Transaction';

/** An entry is sent whole, so it must fit in one request. */
export const MAX_CHANGES_PER_OUTBOX_ENTRY = 1000;

/** A removal is written as null, because one atomic write cannot also remove keys. */
const getStorageEntries = ({records, values, days, aggregates, tombstones}) =>
  new Map([
    ...Object.entries(records).flatMap(([entity, recordsById]) =>
      Object.entries(recordsById).map(([id, record]) => [
        getRecordKey(entity, id),
        record,
      ]),
    ),
    ...Object.entries(values),
    ...days.map(day => [getDayKey(day.childId, day.localDate), day]),
    ...aggregates.map(aggregate => [
      getAggregateKey(aggregate.childId, aggregate.localDate),
      aggregate,
    ]),
    ...tombstones.map(change => [
      getTombstoneKey(change.entity, change.id),
      change,
    ]),
  ]);

/** One account's data on this device. Every read and write goes through one serial queue. */
export class Database {
  #storage;
  #snapshot;
  #onCommit;
  #lastOutboxSequence;
  #queueTail = Promise.resolve();
  #isClosed = false;

  /** `onCommit(commit)` runs after each stored transaction, before the next one starts. */
  static async open(asyncStorage, onCommit) {
    const storage = await JsonStorage.open(asyncStorage);
    await migrateStorage(storage);
    const database = new Database(
      storage,
      await Snapshot.load(storage),
      onCommit,
    );
    await database.#purgeRemovedEntries();
    return database;
  }

  constructor(storage, snapshot, onCommit) {
    this.#storage = storage;
    this.#snapshot = snapshot;
    this.#onCommit = onCommit;
    const lastOutboxKey = storage.listKeys('outbox').at(-1);
    this.#lastOutboxSequence = lastOutboxKey
      ? Number(getKeyParts(lastOutboxKey)[0])
      : 0;
  }

  /** Runs `job(snapshot, storage)` between transactions and returns its result. */
  runExclusive(job) {
    if (this.#isClosed) {
      return Promise.reject(new Error('The database is closed.'));
    }
    const result = this.#queueTail.then(() =>
      job(this.#snapshot, this.#storage),
    );
    // The caller receives the failure; the queue only needs to continue.
    this.#queueTail = result.catch(() => {});
    return result;
  }

  /** Runs `operation(transaction)`, stores all that it staged in one write, and returns its result. */
  runTransaction(operation) {
    return this.runExclusive(async () => {
      const transaction = new Transaction(this.#snapshot);
      const result = await operation(transaction);
      await this.#commit(transaction.getChangeSet());
      return result;
    });
  }

  /** Gives each outbox key in the Map `changesByKey` its remaining changes, and removes the keys that have none. */
  replaceOutboxEntries(changesByKey) {
    const [emptyEntries, remainingEntries] = partition(
      [...changesByKey],
      ([, changes]) => changes.length === 0,
    );
    return this.runExclusive(async () => {
      for (const entries of chunk(remainingEntries, MAX_KEYS_PER_CALL)) {
        await this.#storage.writeAtomically(new Map(entries));
      }
      await this.#storage.removeMany(emptyEntries.map(([key]) => key));
      this.#notifyCommit(new Transaction(this.#snapshot).getChangeSet());
    });
  }

  /** Refuses further jobs, and resolves when the queued ones have finished. The storage can then be opened again. */
  close() {
    this.#isClosed = true;
    return this.#queueTail;
  }

  async #commit(changeSet) {
    const entries = getStorageEntries(changeSet);
    for (const changes of chunk(
      changeSet.outboxChanges,
      MAX_CHANGES_PER_OUTBOX_ENTRY,
    )) {
      this.#lastOutboxSequence += 1;
      entries.set(getOutboxKey(this.#lastOutboxSequence), changes);
    }
    if (entries.size === 0) {
      return;
    }
    await this.#storage.writeAtomically(entries);
    this.#snapshot.applyChangeSet(changeSet);
    if ([...entries.values()].includes(null)) {
      await this.#purgeRemovedEntries();
    }
    this.#notifyCommit(changeSet);
  }

  #notifyCommit(changeSet) {
    this.#onCommit({
      ...changeSet,
      deletedChildIds: changeSet.tombstones
        .filter(({entity}) => entity === 'child')
        .map(({id}) => id),
      outboxEntryCount: this.#storage.countKeys('outbox'),
    });
  }

  async #purgeRemovedEntries() {
    const keys = [
      ...this.#snapshot.dropRemovedEntries(),
      ...this.#snapshot
        .listDeletedChildIds()
        .flatMap(childId => [
          ...this.#storage.listKeys('day', childId),
          ...this.#storage.listKeys('aggregate', childId),
        ]),
    ];
    // The removal is already committed, so a failure here must not fail it. The next open purges again.
    await this.#storage.removeMany(keys).catch(() => {});
  }
}
