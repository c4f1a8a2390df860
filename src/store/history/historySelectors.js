import {createSelector, lruMemoize} from '@reduxjs/toolkit';

import {indexCardHistory} from '~/services/cardHistory';

import {RECENT_DAY_COUNT} from './historySlice';

const NO_AGGREGATES = [];

/** Selects all day aggregates of `childId`, oldest first, or null until they are loaded. */
export const selectAggregates = (state, childId) =>
  state.history.childId === childId ? state.history.aggregates : null;

export const selectHasHistoryFailed = state => state.history.hasFailed;

/** Selects the lookup of a card's teaching sessions (see `indexCardHistory`), or null until loaded. */
export const selectCardHistory = createSelector(
  [selectAggregates],
  aggregates => aggregates && indexCardHistory(aggregates),
  {memoize: lruMemoize},
);

const selectRecentAggregates = (state, childId) =>
  state.history.recentAggregatesByChildId[childId] ?? NO_AGGREGATES;

export const selectRecentTrialCount = (state, childId, localDate) =>
  selectRecentAggregates(state, childId).find(
    aggregate => aggregate.localDate === localDate,
  )?.totalTrialCount ?? 0;

/** Selects the last recent day with trials, or null. */
export const selectLastTrialDate = (state, childId) =>
  selectRecentAggregates(state, childId).findLast(
    aggregate => aggregate.totalTrialCount > 0,
  )?.localDate ?? null;

/** Selects whether the child can have days before the recent ones. */
export const selectMayHaveOlderDays = (state, childId) =>
  selectRecentAggregates(state, childId).length === RECENT_DAY_COUNT;
