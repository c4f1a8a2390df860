import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';

import {computeDayAggregate, mergeAggregates} from '~/services/dayAggregate';

import {DayDraft} from './DayDraft';
import {
  createDeleteChange,
  createUpsertChange,
  getChangeKey,
  getChildId,
  isDayEntity,
  toRecord,
} from './entities';
import {filterValuesByPrefix, getDayKey, getTombstoneKey} from './keys';

const EARLIEST_UPDATED_AT = new Date(0).toISOString();

const getNextUpdatedAt = previousRecord => {
  const earliestTime = previousRecord
    ? Date.parse(previousRecord.updatedAt) + 1
    : 0;
  return new Date(Math.max(Date.now(), earliestTime)).toISOString();
};

/**
 * The staged changes of one user action or one part of a pull. Reads include what is staged.
 * Await each call before the next; `Database.runTransaction` stores the result.
 */
export class Transaction {
  #snapshot;
  #records;
  #values = {};
  #dayDrafts = new Map();
  #tombstones = new Map();
  #outboxChanges = [];

  constructor(snapshot) {
    this.#snapshot = snapshot;
    this.#records = mapValues(snapshot.records, () => ({}));
  }

  /** Returns a record of one of RECORD_ENTITIES, or null. */
  getRecord(entity, id) {
    const stagedRecords = this.#records[entity];
    return id in stagedRecords
      ? stagedRecords[id]
      : (this.#snapshot.records[entity][id] ?? null);
  }

  /** Returns a record of any entity, or null. */
  async findRecord(entity, {id, childId, localDate}) {
    return isDayEntity(entity)
      ? (await this.#readDayDraft(childId, localDate)).getRecord(entity, id)
      : this.getRecord(entity, id);
  }

  listRecords(entity) {
    return Object.values({
      ...this.#snapshot.records[entity],
      ...this.#records[entity],
    }).filter(Boolean);
  }

  isDeleted(entity, id) {
    return (
      this.#tombstones.has(getTombstoneKey(entity, id)) ||
      this.#snapshot.isDeleted(entity, id)
    );
  }

  async readDay(childId, localDate) {
    return (await this.#readDayDraft(childId, localDate)).toDay();
  }

  /** Returns every day aggregate of a child, oldest first. */
  async readAggregates(childId) {
    const stagedAggregates = this.#getModifiedDays()
      .filter(day => day.childId === childId)
      .map(computeDayAggregate);
    const storedAggregates = await this.#snapshot.readAggregates(childId);
    return mergeAggregates(storedAggregates, stagedAggregates);
  }

  /** Returns a device-only value, or null. */
  getValue(key) {
    return key in this.#values
      ? this.#values[key]
      : (this.#snapshot.values[key] ?? null);
  }

  /** Returns the device-only values whose keys start with `prefix`. */
  listValues(prefix) {
    return filterValuesByPrefix(
      {...this.#snapshot.values, ...this.#values},
      prefix,
    );
  }

  /** Sets a device-only value; null removes it. One with a child's id in its key or as `childId` is erased with that child. */
  setValue(key, value) {
    this.#values[key] = value;
  }

  /**
   * Stores a local change to `record` and queues it for sync. Returns the stored record.
   * An automatic change keeps `updatedAt`, so that it loses to a person's edit on another device.
   */
  async save(entity, record, {isAutomatic = false} = {}) {
    if (!record.id) {
      throw new Error(`Cannot save a ${entity} without an id.`);
    }
    if (!this.#isWritable(entity, record)) {
      throw new Error(
        `Cannot save ${entity} ${record.id}: it or its child is deleted.`,
      );
    }
    const previousRecord = await this.findRecord(entity, record);
    const updatedAt = isAutomatic
      ? (previousRecord?.updatedAt ?? EARLIEST_UPDATED_AT)
      : getNextUpdatedAt(previousRecord);
    const storedRecord = {...record, updatedAt};
    await this.#stageRecord(entity, storedRecord);
    this.#outboxChanges.push(createUpsertChange(entity, storedRecord));
    return storedRecord;
  }

  /** Deletes `record` and queues the deletion for sync. Deleting a child erases all of its records. */
  async remove(entity, record) {
    const change = createDeleteChange(entity, record, new Date().toISOString());
    await this.#stageDeletion(change);
    this.#outboxChanges.push(change);
  }

  /** Erases `record` from this device only, without a tombstone. */
  async eraseLocally(entity, {id, childId, localDate}) {
    if (isDayEntity(entity)) {
      (await this.#readDayDraft(childId, localDate)).deleteRecord(entity, id);
    } else {
      this.#records[entity][id] = null;
    }
  }

  /** Queues `changes` for sync without storing their records. */
  queueChanges(changes) {
    this.#outboxChanges.push(...changes);
  }

  /** Returns the Set of change keys in the stored outbox. It reads every entry, so call it after a push. */
  async readPendingChangeKeys() {
    const changes = await this.#snapshot.readOutboxChanges();
    return new Set(changes.map(getChangeKey));
  }

  /**
   * Stores a pulled `change` without queueing it. A deletion wins in any arrival order.
   * Returns the record that it stored or erased, or null if the device already agreed.
   */
  async applyRemoteChange(change) {
    const {entity} = change;
    const record = toRecord(change);
    if (!this.#isWritable(entity, record)) {
      return null;
    }
    const previousRecord = await this.findRecord(entity, record);
    if (change.op === 'delete') {
      await this.#stageDeletion(change);
      return previousRecord;
    }
    if (isEqual(record, previousRecord)) {
      return null;
    }
    await this.#stageRecord(entity, record);
    return record;
  }

  /** Returns everything staged. In `records` and `values`, null marks a removal. */
  getChangeSet() {
    // Shallow freezing lets Immer skip these large values when they enter Redux.
    const days = this.#getModifiedDays().map(Object.freeze);
    return {
      records: this.#records,
      values: this.#values,
      days,
      aggregates: days.map(day => Object.freeze(computeDayAggregate(day))),
      tombstones: [...this.#tombstones.values()],
      outboxChanges: this.#outboxChanges,
    };
  }

  #isWritable(entity, record) {
    return (
      !this.isDeleted(entity, record.id) &&
      !this.isDeleted('child', getChildId(entity, record))
    );
  }

  #getModifiedDays() {
    return [...this.#dayDrafts.values()]
      .filter(draft => draft.isModified)
      .map(draft => draft.toDay());
  }

  async #readDayDraft(childId, localDate) {
    const key = getDayKey(childId, localDate);
    if (!this.#dayDrafts.has(key)) {
      this.#dayDrafts.set(
        key,
        new DayDraft(await this.#snapshot.readDay(childId, localDate)),
      );
    }
    return this.#dayDrafts.get(key);
  }

  async #stageRecord(entity, record) {
    if (isDayEntity(entity)) {
      const draft = await this.#readDayDraft(record.childId, record.localDate);
      draft.setRecord(entity, record);
    } else {
      this.#records[entity][record.id] = record;
    }
  }

  async #stageDeletion(change) {
    this.#tombstones.set(getTombstoneKey(change.entity, change.id), change);
    await this.eraseLocally(change.entity, toRecord(change));
  }
}
