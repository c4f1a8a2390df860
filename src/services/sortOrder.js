import maxBy from 'lodash/maxBy';

/** The gap between appended records. It lets a moved record take a value between two others. */
const SORT_ORDER_STEP = 1024;

/** Returns the `sortOrder` of the record appended at `offset` after `records`. */
export const getNextSortOrder = (records, offset = 0) =>
  (maxBy(records, 'sortOrder')?.sortOrder ?? 0) +
  (offset + 1) * SORT_ORDER_STEP;

const findSortOrderBetween = (previous, next) => {
  if (!previous) {
    return next.sortOrder - SORT_ORDER_STEP;
  }
  if (!next) {
    return previous.sortOrder + SORT_ORDER_STEP;
  }
  const midpoint = Math.floor((previous.sortOrder + next.sortOrder) / 2);
  return midpoint > previous.sortOrder ? midpoint : null;
};

/**
 * Moves the record `id` of the sorted `records` to `toIndex`, and returns the records whose `sortOrder` changes.
 * That is the moved record alone, unless no integer is free between its new neighbors.
 */
export const moveRecord = (records, id, toIndex) => {
  const record = records.find(candidate => candidate.id === id);
  const others = records.filter(candidate => candidate !== record);
  const index = Math.max(0, Math.min(toIndex, others.length));
  if (!record || records[index] === record) {
    return [];
  }
  const sortOrder = findSortOrderBetween(others[index - 1], others[index]);
  if (sortOrder !== null) {
    return [{...record, sortOrder}];
  }
  return [...others.slice(0, index), record, ...others.slice(index)].flatMap(
    (candidate, newIndex) => {
      const newSortOrder = getNextSortOrder([], newIndex);
      return newSortOrder === candidate.sortOrder
        ? []
        : {...candidate, sortOrder: newSortOrder};
    },
  );
};
