/** Entities stored one record a key and held in memory. */
export const RECORD_ENTITIES = [
  'child',
  'skill',
  'card',
  'image',
  'quickFillItem',
  'graphConfig',
  'graphAnnotation',
  'reportSend',
];

/** Entities stored inside their child's day, with the day's field for each. */
export const DAY_COLLECTIONS = {
  session: 'sessions',
  trial: 'trials',
  reinforcementEvent: 'reinforcementEvents',
  abcEvent: 'abcEvents',
  statusChange: 'statusChanges',
};

export const isDayEntity = entity => entity in DAY_COLLECTIONS;

export const getChildId = (entity, record) =>
  entity === 'child' ? record.id : record.childId;

export const createEmptyDay = (childId, localDate) => ({
  childId,
  localDate,
  ...Object.fromEntries(
    Object.values(DAY_COLLECTIONS).map(collection => [collection, []]),
  ),
});

/** Returns the sync change that creates or replaces a record. */
export const createUpsertChange = (entity, {id, updatedAt, ...payload}) => ({
  entity,
  id,
  op: 'upsert',
  payload,
  updatedAt,
});

/** Returns the record that an upsert `change` carries. */
export const toRecord = ({id, payload, updatedAt}) => ({
  ...payload,
  id,
  updatedAt,
});

/** Returns the key that all changes to one record share. */
export const getChangeKey = ({entity, id}) => `${entity}/${id}`;

export const getChangeChildId = change =>
  getChildId(change.entity, toRecord(change)) ?? null;

/** Returns the sync change that deletes `record`. It is also the stored tombstone. */
export const createDeleteChange = (entity, record, updatedAt) => ({
  entity,
  id: record.id,
  op: 'delete',
  payload: {
    childId: getChildId(entity, record),
    localDate: isDayEntity(entity) ? record.localDate : null,
  },
  updatedAt,
});

/** Tells whether a device-only value belongs to one of `childIds`, by its `key` or its `childId`. */
export const isChildValue = (key, value, childIds) =>
  childIds.some(childId => key.includes(childId) || value.childId === childId);
