import keyBy from 'lodash/keyBy';

import {listDayEvents} from '~/services/dayEvents';
import {toReportEvent} from '~/services/reportEvents';
import {createId} from '~/utils/ids';

/** A request is the device-only value {id, childId, date, errorCode}, kept until its ReportSend is pulled. */
export const REQUEST_PREFIX = 'reportRequest/';

export const getRequestKey = ({childId, date}) =>
  `${REQUEST_PREFIX}${childId}/${date}`;

const listPendingReports = transaction =>
  transaction
    .listRecords('reportSend')
    .filter(report => report.status === 'pending');

/** Reuses the id of the day's unfinished report, so that a second tap sends nothing twice. */
export const storeRequest = (transaction, {childId, date, id}) => {
  const key = getRequestKey({childId, date});
  const unfinishedReport =
    transaction.getValue(key) ??
    listPendingReports(transaction).find(
      report => report.childId === childId && report.date === date,
    );
  transaction.setValue(key, {
    id: id ?? unfinishedReport?.id ?? createId(),
    childId,
    date,
    errorCode: null,
  });
};

/** A server restored from a backup can have lost a report that it had accepted. */
export const requeuePendingReports = transaction =>
  listPendingReports(transaction).forEach(report =>
    storeRequest(transaction, report),
  );

export const readReportEvents = async (transaction, {childId, date}) =>
  listDayEvents(await transaction.readDay(childId, date), {
    skillsById: keyBy(transaction.listRecords('skill'), 'id'),
    cardsById: keyBy(transaction.listRecords('card'), 'id'),
  }).map(toReportEvent);

/** Removes `request`, or with `errorCode` keeps it as refused until the user retries. */
export const settleRequest = (transaction, {request, errorCode}) =>
  transaction.setValue(
    getRequestKey(request),
    errorCode ? {...request, errorCode} : null,
  );
