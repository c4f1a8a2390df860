import {combineSlices} from '@reduxjs/toolkit';

import {accountClosed, authSlice} from './auth/authSlice';
import {daysSlice} from './days/daysSlice';
import {historySlice} from './history/historySlice';
import {mediaSlice} from './media/mediaSlice';
import {recordsSlice} from './records/recordsSlice';
import {syncSlice} from './sync/syncSlice';
import {sessionSlice} from './session/sessionSlice';
import {valuesSlice} from './values/valuesSlice';

const SLICES = [
  authSlice,
  daysSlice,
  historySlice,
  mediaSlice,
  recordsSlice,
  syncSlice,
  sessionSlice,
  valuesSlice,
];

const combinedReducer = combineSlices(...SLICES);

export const rootReducer = (state, action) =>
  combinedReducer(accountClosed.match(action) ? undefined : state, action);
