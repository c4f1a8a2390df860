import {createSlice, original} from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';

import {mergeAggregates} from '~/services/dayAggregate';
import {
  databaseOpened,
  transactionCommitted,
} from '~/store/persistence/actions';

/** Enough to include today when records from another time zone are dated up to two days ahead. */
export const RECENT_DAY_COUNT = 3;

/** Holds every day aggregate of the open child, and the latest few of each child. */
export const historySlice = createSlice({
  name: 'history',
  initialState: {
    childId: null,
    aggregates: null,
    hasFailed: false,
    recentAggregatesByChildId: {},
  },
  reducers: {
    historyRequested: (state, {payload: childId}) => {
      if (state.childId !== childId) {
        state.childId = childId;
        state.aggregates = null;
      }
      state.hasFailed = false;
    },
    historyLoaded: (state, {payload: aggregates}) => {
      state.aggregates = aggregates;
    },
    historyLoadFailed: state => {
      state.hasFailed = true;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(databaseOpened, (state, {payload}) => {
        state.aggregates = null;
        state.recentAggregatesByChildId = payload.recentAggregatesByChildId;
      })
      .addCase(transactionCommitted, (state, {payload}) => {
        // Reading through the draft would create a proxy for every day.
        const previous = original(state);
        for (const [childId, changedAggregates] of Object.entries(
          groupBy(payload.aggregates, 'childId'),
        )) {
          state.recentAggregatesByChildId[childId] = mergeAggregates(
            previous.recentAggregatesByChildId[childId] ?? [],
            changedAggregates,
          ).slice(-RECENT_DAY_COUNT);
          if (childId === previous.childId && previous.aggregates) {
            state.aggregates = mergeAggregates(
              previous.aggregates,
              changedAggregates,
            );
          }
        }
      }),
});

export const {historyRequested, historyLoaded, historyLoadFailed} =
  historySlice.actions;
