import {combineSlices} from '@reduxjs/toolkit';

import {accountClosed, authSlice} from './auth/authSlice';
import {daysSlice} from './days/daysSlice';
import {historySlice} from './history/historySlice';
import {mediaSlice} from './media/mediaSlice';
import {recordsSlice} from './records/recordsSlice';
import {sessionSlice} from './session/sessionSlice';
import {syncSlice} from './sync/syncSlice';
import {valuesSlice} from './values/valuesSlice';

const combinedReducer = combineSlices(
  authSlice,
  daysSlice,
  historySlice,
  mediaSlice,
  recordsSlice,
  sessionSlice,
  syncSlice,
  valuesSlice,
);

export const rootReducer = (state, action) =>
  combinedReducer(accountClosed.match(action) ? undefined : state, action);
