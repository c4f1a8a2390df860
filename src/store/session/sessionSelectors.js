import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';

import {selectValue} from '~/store/values/valuesSlice';

import {ACTIVE_SESSION_KEY} from './sessionKeys';

export const selectActiveSession = state =>
  selectValue(state, ACTIVE_SESSION_KEY);

export const selectHasSessionFailed = state => state.session.hasFailed;

/**
 * Selects {session, trials, reinforcementEvents, abcEvents, statusChanges} of the session on screen, each oldest
 * first, or null until they are loaded. `session` is null if it was deleted.
 */
export const selectSessionRecords = createSelector(
  [state => state.session.recordsByDate],
  recordsByDate => {
    if (!recordsByDate) {
      return null;
    }
    const listRecords = collection =>
      sortBy(
        Object.values(recordsByDate).flatMap(records => records[collection]),
        'at',
      );
    return {
      session: listRecords('sessions')[0] ?? null,
      trials: listRecords('trials'),
      reinforcementEvents: listRecords('reinforcementEvents'),
      abcEvents: listRecords('abcEvents'),
      statusChanges: listRecords('statusChanges'),
    };
  },
  {memoize: lruMemoize},
);
