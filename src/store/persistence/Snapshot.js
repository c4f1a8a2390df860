import {mergeAggregates} from '~/services/dayAggregate';

import {createEmptyDay, isChildValue, RECORD_ENTITIES} from './entities';
import {getDayKey, getKeyParts, getRecordKey, getTombstoneKey} from './keys';

/**
 * The committed state of one account. Records and device-only values stay in memory, and so do the
 * aggregates of the child last read and the day last edited here, so that a tap writes without reading first.
 * Other days are read from storage on demand.
 */
export class Snapshot {
  records = Object.fromEntries(RECORD_ENTITIES.map(entity => [entity, {}]));
  values = {};
  #storage;
  #aggregateCache = {childId: null, aggregates: []};
  #lastEditedDay = null;

  static async load(storage) {
    const snapshot = new Snapshot(storage);
    const recordKeys = storage.listKeys('record');
    (await storage.readMany(recordKeys)).forEach((record, index) => {
      const [entity, id] = getKeyParts(recordKeys[index]);
      snapshot.records[entity][id] = record;
    });
    const valueKeys = storage.listKeys('value');
    (await storage.readMany(valueKeys)).forEach((value, index) => {
      snapshot.values[valueKeys[index]] = value;
    });
    return snapshot;
  }

  constructor(storage) {
    this.#storage = storage;
  }

  isDeleted(entity, id) {
    return this.#storage.hasKey(getTombstoneKey(entity, id));
  }

  async readDay(childId, localDate) {
    const key = getDayKey(childId, localDate);
    if (
      this.#isLastEditedDay({childId, localDate}) &&
      this.#storage.hasKey(key)
    ) {
      return this.#lastEditedDay;
    }
    const day = await this.#storage.read(key);
    return Object.freeze(day ?? createEmptyDay(childId, localDate));
  }

  /** Returns every day aggregate of a child, oldest first. */
  async readAggregates(childId) {
    if (this.#aggregateCache.childId !== childId) {
      const aggregates = await this.readRecentAggregates(childId, Infinity);
      this.#aggregateCache = {childId, aggregates};
    }
    return this.#aggregateCache.aggregates;
  }

  /** Returns a child's last `dayCount` day aggregates, oldest first. */
  async readRecentAggregates(childId, dayCount) {
    const keys = this.#storage.listKeys('aggregate', childId).slice(-dayCount);
    return (await this.#storage.readMany(keys)).map(Object.freeze);
  }

  async readOutboxChanges() {
    const keys = this.#storage.listKeys('outbox');
    return (await this.#storage.readMany(keys)).flat();
  }

  applyChangeSet({records, values, days, aggregates, outboxChanges}) {
    for (const entity of RECORD_ENTITIES) {
      Object.assign(this.records[entity], records[entity]);
    }
    Object.assign(this.values, values);
    for (const day of days) {
      if (outboxChanges.length > 0 || this.#isLastEditedDay(day)) {
        this.#lastEditedDay = day;
      }
    }
    const cache = this.#aggregateCache;
    const changedAggregates = aggregates.filter(
      ({childId}) => childId === cache.childId,
    );
    if (changedAggregates.length > 0) {
      cache.aggregates = mergeAggregates(cache.aggregates, changedAggregates);
    }
  }

  /**
   * Drops the records and values that were removed or belong to a deleted child.
   * Returns their storage keys. The same rule hides them again after a kill that preceded the removal of the keys.
   */
  dropRemovedEntries() {
    const deletedChildIds = this.listDeletedChildIds();
    const removedKeys = [];
    for (const entity of RECORD_ENTITIES) {
      for (const [id, record] of Object.entries(this.records[entity])) {
        if (record === null || deletedChildIds.includes(record.childId)) {
          delete this.records[entity][id];
          removedKeys.push(getRecordKey(entity, id));
        }
      }
    }
    for (const [key, value] of Object.entries(this.values)) {
      if (value === null || isChildValue(key, value, deletedChildIds)) {
        delete this.values[key];
        removedKeys.push(key);
      }
    }
    return removedKeys;
  }

  listDeletedChildIds() {
    return this.#storage
      .listKeys('tombstone', '/child/')
      .map(key => getKeyParts(key)[1]);
  }

  #isLastEditedDay({childId, localDate}) {
    return (
      this.#lastEditedDay?.childId === childId &&
      this.#lastEditedDay.localDate === localDate
    );
  }
}
