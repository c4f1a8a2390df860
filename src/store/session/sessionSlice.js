import {createSlice} from '@reduxjs/toolkit';
import mapValues from 'lodash/mapValues';

import {transactionCommitted} from '~/store/persistence/actions';

const INITIAL_STATE = {
  childId: null,
  sessionId: null,
  recordsByDate: null,
  hasFailed: false,
};

const extractSessionRecords = (day, sessionId) => {
  const {sessions, trials, reinforcementEvents, abcEvents, statusChanges} = day;
  return Object.freeze({
    sessions: sessions.filter(({id}) => id === sessionId),
    ...mapValues(
      {trials, reinforcementEvents, abcEvents, statusChanges},
      events => events.filter(event => event.sessionId === sessionId),
    ),
  });
};

const storeDays = (state, days) => {
  for (const day of days.filter(({childId}) => childId === state.childId)) {
    state.recordsByDate[day.localDate] = extractSessionRecords(
      day,
      state.sessionId,
    );
  }
};

/** Holds the records of the session on screen, from every day that it spans, and keeps them current. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: INITIAL_STATE,
  reducers: {
    /** Payload: {childId, sessionId, localDates}. */
    sessionRequested: (_state, {payload: {childId, sessionId}}) => ({
      ...INITIAL_STATE,
      childId,
      sessionId,
    }),
    sessionLoaded: (state, {payload: days}) => {
      state.recordsByDate = {};
      storeDays(state, days);
    },
    sessionLoadFailed: state => {
      state.hasFailed = true;
    },
    sessionReleased: () => INITIAL_STATE,
  },
  extraReducers: builder =>
    builder.addCase(transactionCommitted, (state, {payload}) => {
      if (state.recordsByDate) {
        storeDays(state, payload.days);
      }
    }),
});

export const {
  sessionRequested,
  sessionLoaded,
  sessionLoadFailed,
  sessionReleased,
} = sessionSlice.actions;
