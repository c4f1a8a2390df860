import {createSelector} from '@reduxjs/toolkit';

import {listQuickFillItems} from '~/services/quickFill';

/** Selects the items of `list`, most used first. */
export const selectQuickFillItems = createSelector(
  [state => state.records.quickFillItem, (_state, list) => list],
  (itemsById, list) => listQuickFillItems(Object.values(itemsById), list),
);
