import {JsonStorage} from './JsonStorage';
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

  async #commit(changeSet) {
    const entries = getStorageEntries(changeSet);
    if (changeSet.outboxChanges.length > 0) {
      this.#lastOutboxSequence += 1;
      entries.set(
        getOutboxKey(this.#lastOutboxSequence),
        changeSet.outboxChanges,
      );
    }
    if (entries.size === 0) {
      return;
    }
    await this.#storage.writeAtomically(entries);
    this.#snapshot.applyChangeSet(changeSet);
    if ([...entries.values()].includes(null)) {
      await this.#purgeRemovedEntries();
    }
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
