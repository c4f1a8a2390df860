import {createSlice} from '@reduxjs/toolkit';

import {createCommand} from '~/store/commands';
import {transactionCommitted} from '~/store/persistence/actions';
import {getDayKey} from '~/store/persistence/keys';

/** Payload: {childId, localDate}. Resolves to the stored day without retaining it. */
export const readDay = createCommand('days/read');

const getEntryKey = ({childId, localDate}) => getDayKey(childId, localDate);

const storeDay = (state, day) => {
  const entry = state[getEntryKey(day)];
  if (entry) {
    entry.day = day;
    entry.hasFailed = false;
  }
};

/** Holds the days on screen. A day stays loaded and current while it is retained. */
export const daysSlice = createSlice({
  name: 'days',
  initialState: {},
  reducers: {
    dayRetained: (state, {payload}) => {
      state[getEntryKey(payload)] ??= {retainCount: 0, day: null};
      state[getEntryKey(payload)].retainCount += 1;
      state[getEntryKey(payload)].hasFailed = false;
    },
    dayReleased: (state, {payload}) => {
      const entry = state[getEntryKey(payload)];
      if (entry?.retainCount > 1) {
        entry.retainCount -= 1;
      } else {
        delete state[getEntryKey(payload)];
      }
    },
    dayLoaded: (state, {payload}) => storeDay(state, payload),
    dayLoadFailed: (state, {payload}) => {
      const entry = state[getEntryKey(payload)];
      if (entry) {
        entry.hasFailed = true;
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(transactionCommitted, (state, {payload}) => {
      payload.days.forEach(day => storeDay(state, day));
    }),
});

export const {dayRetained, dayReleased, dayLoaded, dayLoadFailed} =
  daysSlice.actions;

/** Selects {day, hasFailed} of a retained day. */
export const selectDayEntry = (state, childId, localDate) =>
  state.days[getDayKey(childId, localDate)];
