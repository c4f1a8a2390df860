import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';

import {
  getChangeChildId,
  getChangeKey,
  isDayEntity,
  toRecord,
} from '~/store/persistence/entities';
import {createId} from '~/utils/ids';

const UNKNOWN_CHILD = {code: 'unknown_child', message: 'No child has this id.'};

const isAppendOnly = entity => isDayEntity(entity) && entity !== 'session';

/** The last write wins and a tie goes to `incoming`, but the first `archivedAt` stays. */
const mergeEdit = (stored, incoming) => {
  const winner = incoming.updatedAt >= stored.updatedAt ? incoming : stored;
  const archivedAt = stored.payload.archivedAt ?? incoming.payload.archivedAt;
  return archivedAt
    ? {...winner, payload: {...winner.payload, archivedAt}}
    : winner;
};

/** One account on the in-memory server. It follows the API's conflict rules but validates no fields. */
export class MemoryAccount {
  epoch = createId();
  isDeleted = false;
  listeners = new Set();

  /** Replace it to refuse a change: return {code, message, fields?}. */
  getRefusal = _change => null;

  #pageSize;
  #revision = 0;
  /** {change, revision} by change key, in revision order. */
  #rows = new Map();

  constructor({pageSize = 2000}) {
    this.#pageSize = pageSize;
  }

  listRecords(entity) {
    return [...this.#rows.values()]
      .filter(({change}) => change.entity === entity && change.op === 'upsert')
      .map(({change}) => toRecord(change));
  }

  /** Applies `changes` as POST /sync does. Tests also call it to act as another device or as the server. */
  push(changes) {
    const initialRevision = this.#revision;
    const errorsByChange = new Map();
    const childrenFirst = partition(changes, {entity: 'child'}).flat();
    for (const change of childrenFirst) {
      errorsByChange.set(
        change,
        this.getRefusal(change) ?? this.#apply(change),
      );
    }
    if (this.#revision > initialRevision) {
      this.listeners.forEach(listener => listener());
    }
    const results = changes.map(change => {
      const {entity, id} = change;
      const error = errorsByChange.get(change);
      return error
        ? {entity, id, status: error === UNKNOWN_CHILD ? 409 : 422, error}
        : {entity, id, status: 200};
    });
    return {epoch: this.epoch, results};
  }

  pull(since) {
    const rows = [...this.#rows.values()].filter(row => row.revision > since);
    const page = rows.slice(0, this.#pageSize);
    const hasMore = rows.length > page.length;
    const cursor = hasMore ? page.at(-1).revision : this.#revision;
    return {
      epoch: this.epoch,
      changes: page.map(({change}) => change),
      cursor,
      hasMore,
      remainingCount: this.#revision - cursor,
    };
  }

  /** Returns a function that restores the present records under a new epoch. */
  createBackup() {
    const rows = [...this.#rows];
    const revision = this.#revision;
    return () => {
      this.#rows = new Map(rows);
      this.#revision = revision;
      this.epoch = createId();
    };
  }

  /** Returns the error that refuses `change`, or null. */
  #apply(change) {
    const childId = getChangeChildId(change);
    const child = this.#rows.get(`child/${childId}`)?.change;
    const stored = this.#rows.get(getChangeKey(change))?.change;
    const belongsToChild = childId !== null && change.entity !== 'child';

    if (belongsToChild && child?.op === 'delete') {
      return null;
    }
    if (change.op === 'delete') {
      this.#applyDeletion(change, stored);
    } else if (belongsToChild && !child) {
      return UNKNOWN_CHILD;
    } else {
      this.#applyUpsert(change, stored);
    }
    return null;
  }

  #applyDeletion(change, stored) {
    if (stored?.op === 'delete') {
      return;
    }
    if (change.entity === 'child') {
      for (const [key, row] of this.#rows) {
        if (getChangeChildId(row.change) === change.id) {
          this.#rows.delete(key);
        }
      }
    }
    this.#write(change);
  }

  /** A losing write stores the winner again, so that its device pulls it. */
  #applyUpsert(change, stored) {
    if (!stored) {
      this.#write(change);
    } else if (!isEqual(stored, change)) {
      const isFinal = stored.op === 'delete' || isAppendOnly(change.entity);
      this.#write(isFinal ? stored : mergeEdit(stored, change));
    }
  }

  #write(change) {
    this.#revision += 1;
    this.#rows.delete(getChangeKey(change));
    this.#rows.set(getChangeKey(change), {change, revision: this.#revision});
  }
}
