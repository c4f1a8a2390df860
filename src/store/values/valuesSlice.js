import {createSlice} from '@reduxjs/toolkit';

import {createCommand} from '~/store/commands';
import {
  databaseOpened,
  transactionCommitted,
} from '~/store/persistence/actions';
import {isChildValue} from '~/store/persistence/entities';

/** Payload: {key, value}. Stores a device-only value, such as a preference. */
export const saveValue = createCommand('values/save');

export const selectValue = (state, key) => state.values[key] ?? null;

/** Mirrors the stored device-only values as `state.values[key]`. */
export const valuesSlice = createSlice({
  name: 'values',
  initialState: {},
  extraReducers: builder =>
    builder
      .addCase(databaseOpened, (_state, {payload}) => payload.values)
      .addCase(transactionCommitted, (state, {payload}) => {
        Object.assign(state, payload.values);
        for (const [key, value] of Object.entries(state)) {
          if (
            value === null ||
            isChildValue(key, value, payload.deletedChildIds)
          ) {
            delete state[key];
          }
        }
      }),
});
