import {createSelector} from '@reduxjs/toolkit';
import maxBy from 'lodash/maxBy';

import {selectAggregates} from '~/store/history/historySelectors';
import {filterValuesByPrefix} from '~/store/persistence/keys';
import {selectValue} from '~/store/values/valuesSlice';

import {getRequestKey, REQUEST_PREFIX} from './requestOperations';

export const selectQueuedRequests = state =>
  filterValuesByPrefix(state.values, REQUEST_PREFIX).filter(
    request => !request.errorCode,
  );

export const selectHasPendingReport = state =>
  Object.values(state.records.reportSend).some(
    report => report.status === 'pending',
  );

const selectLatestReport = (state, childId, date) =>
  maxBy(
    Object.values(state.records.reportSend).filter(
      report => report.childId === childId && report.date === date,
    ),
    'createdAt',
  );

/**
 * Selects a day's latest ReportSend, or null. A request that the server has not confirmed takes its place
 * as {id, status, lastError, isLocal}.
 */
export const selectReportSend = createSelector(
  [
    (state, childId, date) =>
      selectValue(state, getRequestKey({childId, date})),
    selectLatestReport,
  ],
  (request, report) =>
    request
      ? {
          id: request.id,
          status: request.errorCode ? 'failed' : 'pending',
          lastError: request.errorCode,
          isLocal: true,
        }
      : (report ?? null),
);

const hasRecords = aggregate =>
  aggregate.totalTrialCount +
    aggregate.reinforcerCount +
    aggregate.sessions.length +
    aggregate.behaviorCounts.length +
    aggregate.statusChanges.length >
  0;

/** Selects the days on which a child has records, oldest first. It is empty while the history loads. */
export const selectRecordedDates = createSelector(
  [selectAggregates],
  aggregates =>
    (aggregates ?? []).filter(hasRecords).map(({localDate}) => localDate),
);
