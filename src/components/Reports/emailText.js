import {format} from 'date-fns/format';

import {t} from '~/localization';
import {formatShortDate} from '~/localization/formatDate';

const describePending = ({reportSend, child, isOffline}) => {
  if (reportSend.isLocal && isOffline) {
    return t('reports.email.offline', {count: child.reportRecipients.length});
  }
  return t(
    reportSend.lastError ? 'reports.email.retrying' : 'reports.email.sending',
  );
};

const describeSent = ({reportSend}) => {
  const sentAt = new Date(reportSend.updatedAt);
  return t('reports.email.sent', {
    count: reportSend.sentCount,
    date: formatShortDate(sentAt),
    time: format(sentAt, 'h:mm a'),
  });
};

const describeFailed = ({reportSend, child}) => {
  const cause = t(
    [
      `reports.email.errors.${reportSend.lastError}`,
      'reports.email.errors.other',
    ],
    {name: child.firstName},
  );
  return reportSend.sentCount > 0
    ? `${cause} ${t('reports.email.reached', reportSend)}`
    : cause;
};

const DESCRIBERS = {
  pending: describePending,
  sent: describeSent,
  failed: describeFailed,
};

/** Returns the Email tile's sentence. `reportSend` is a result of `selectReportSend`. */
export const describeEmail = ({reportSend, child, isOffline}) =>
  reportSend
    ? DESCRIBERS[reportSend.status]({reportSend, child, isOffline})
    : t('reports.email.unsent', {
        count: child.reportRecipients.length,
        recipients: child.reportRecipients.join(', '),
      });
