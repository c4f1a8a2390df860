import {createSlice} from '@reduxjs/toolkit';
import omitBy from 'lodash/omitBy';

import {
  databaseOpened,
  transactionCommitted,
} from '~/store/persistence/actions';
import {RECORD_ENTITIES} from '~/store/persistence/entities';

/** Mirrors the stored records as `state.records[entity][id]`. */
export const recordsSlice = createSlice({
  name: 'records',
  initialState: Object.fromEntries(RECORD_ENTITIES.map(entity => [entity, {}])),
  extraReducers: builder =>
    builder
      .addCase(databaseOpened, (_state, {payload}) => payload.records)
      .addCase(transactionCommitted, (state, {payload}) => {
        for (const entity of RECORD_ENTITIES) {
          for (const [id, record] of Object.entries(payload.records[entity])) {
            if (record) {
              state[entity][id] = record;
            } else {
              delete state[entity][id];
            }
          }
          for (const childId of payload.deletedChildIds) {
            state[entity] = omitBy(state[entity], {childId});
          }
        }
      }),
});
