import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import filter from 'lodash/filter';
import sortBy from 'lodash/sortBy';

import {selectAggregates} from '~/store/history/historySelectors';
import {selectRecord} from '~/store/records/recordsSelectors';

const createChildRecordsSelector = (entity, sortField) =>
  createSelector(
    [state => state.records[entity], (_state, childId) => childId],
    (recordsById, childId) =>
      sortBy(filter(recordsById, {childId}), [sortField, 'id']),
  );

export const selectGraphConfigs = createChildRecordsSelector(
  'graphConfig',
  'createdAt',
);

/** Selects the `source` of `computeGraph`, archived skills and cards included, or null until the history is loaded. */
export const selectGraphSource = createSelector(
  [
    (state, childId) => selectRecord(state, 'child', childId),
    createChildRecordsSelector('skill', 'sortOrder'),
    createChildRecordsSelector('card', 'sortOrder'),
    createChildRecordsSelector('graphAnnotation', 'date'),
    selectAggregates,
  ],
  (child, skills, cards, annotations, aggregates) =>
    child && aggregates && {child, skills, cards, annotations, aggregates},
  {memoize: lruMemoize},
);
