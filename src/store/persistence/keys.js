const OUTBOX_SEQUENCE_LENGTH = 12;
const BULK_KINDS = ['record', 'day', 'aggregate', 'outbox', 'tombstone'];

export const getRecordKey = (entity, id) => `record/${entity}/${id}`;

export const getDayKey = (childId, localDate) => `day/${childId}/${localDate}`;

export const getAggregateKey = (childId, localDate) =>
  `aggregate/${childId}/${localDate}`;

export const getTombstoneKey = (entity, id) => `tombstone/${entity}/${id}`;

/** Zero-padded, so that the keys sort in the order written. */
export const getOutboxKey = sequence =>
  `outbox/${String(sequence).padStart(OUTBOX_SEQUENCE_LENGTH, '0')}`;

/** Returns the segments of `key` after its kind. */
export const getKeyParts = key => key.split('/').slice(1);

/** Returns the prefix of `key`, or `value` for a device-only value such as `cursor`. */
export const getKeyKind = key => {
  const [prefix] = key.split('/', 1);
  return BULK_KINDS.includes(prefix) ? prefix : 'value';
};

/** Returns the device-only `values` whose keys start with `prefix`. */
export const filterValuesByPrefix = (values, prefix) =>
  Object.entries(values)
    .filter(([key, value]) => key.startsWith(prefix) && value !== null)
    .map(([, value]) => value);
