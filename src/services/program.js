import countBy from 'lodash/countBy';
import filter from 'lodash/filter';
import sortBy from 'lodash/sortBy';

import {STATUSES} from './constants';

/** Returns the short name of `card` for lists and reports. */
export const getCardLabel = card =>
  card.displayText ?? card.targetResponse ?? card.sdText;

export const getCardImageKeys = card =>
  card.imageKey ? [card.imageKey, ...card.extraImageKeys] : [];

export const getCriteria = (child, skill) =>
  skill.criteriaOverride ?? child.criteria;

/** Returns the number of `cards` in each status, zeros included. */
export const countCardsByStatus = cards => {
  const counts = countBy(cards, 'status');
  return Object.fromEntries(
    STATUSES.map(status => [status, counts[status] ?? 0]),
  );
};

/** Returns the skills or cards in `records` that have `properties` and are not archived, in order. */
export const filterActiveRecords = (records, properties) =>
  sortBy(filter(records, {...properties, archivedAt: null}), [
    'sortOrder',
    'id',
  ]);
