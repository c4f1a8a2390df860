import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';

import {DAY_COLLECTIONS} from './entities';

const getRecordTime = record => record.at ?? record.startedAt;

/** An editable copy of one stored day. */
export class DayDraft {
  isModified = false;
  #storedDay;
  #recordsByEntity;

  constructor(storedDay) {
    this.#storedDay = storedDay;
    this.#recordsByEntity = mapValues(DAY_COLLECTIONS, collection =>
      keyBy(storedDay[collection], 'id'),
    );
  }

  getRecord(entity, id) {
    return this.#recordsByEntity[entity][id] ?? null;
  }

  setRecord(entity, record) {
    this.#recordsByEntity[entity][record.id] = record;
    this.isModified = true;
  }

  deleteRecord(entity, id) {
    if (this.getRecord(entity, id)) {
      delete this.#recordsByEntity[entity][id];
      this.isModified = true;
    }
  }

  /** Returns the day with each collection oldest first. */
  toDay() {
    const day = {...this.#storedDay};
    for (const [entity, collection] of Object.entries(DAY_COLLECTIONS)) {
      day[collection] = sortBy(
        Object.values(this.#recordsByEntity[entity]),
        getRecordTime,
      );
    }
    return day;
  }
}
