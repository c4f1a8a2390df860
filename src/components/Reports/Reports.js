import {useIsFocused} from '@react-navigation/native';
import max from 'lodash/max';
import {useState} from 'react';
import {useSelector} from 'react-redux';

import {ErrorState} from '~/common/EmptyState/ErrorState';
import {LoadingState} from '~/common/EmptyState/LoadingState';
import {ChildTabScreen} from '~/components/ChildHome/ChildTabScreen';
import {useChild} from '~/hooks/useChild';
import {useToday} from '~/hooks/useToday';
import {t} from '~/localization';
import {
  selectRecordedDates,
  selectReportSend,
} from '~/store/reports/reportsSelectors';

import {DayReport} from './DayReport';
import {DayStepper} from './DayStepper';
import {EmailButton} from './EmailButton';
import {EmptyDay} from './EmptyDay';
import {useDayEvents} from './useDayEvents';

const FocusedReports = () => {
  'use memo';

  const child = useChild();
  const today = useToday();
  const [date, setDate] = useState(today);
  const {events, hasFailed, retry} = useDayEvents(child.id, date);
  const reportSend = useSelector(state =>
    selectReportSend(state, child.id, date),
  );
  const recordedDates = useSelector(state =>
    selectRecordedDates(state, child.id),
  );
  // After a flight west, or on a device in another zone, the last recorded day can be after today.
  const maxDate = max([today, recordedDates.at(-1)]);

  const renderBody = () => {
    if (!events) {
      return hasFailed ? <ErrorState onRetry={retry} /> : <LoadingState />;
    }
    return events.length === 0 ? (
      <EmptyDay
        date={date}
        today={today}
        recordedDates={recordedDates}
        onDateChange={setDate}
      />
    ) : (
      <DayReport
        key={date}
        date={date}
        events={events}
        reportSend={reportSend}
      />
    );
  };

  return (
    <ChildTabScreen
      title={t('childHome.tabs.Reports')}
      actions={
        <>
          <DayStepper
            date={date}
            today={today}
            maxDate={maxDate}
            onChange={setDate}
          />
          <EmailButton
            date={date}
            reportSend={reportSend}
            disabled={!events?.length}
          />
        </>
      }>
      {renderBody()}
    </ChildTabScreen>
  );
};

/** Renders only while focused, so that it opens on today and retains no day behind another tab. */
export const Reports = () => (useIsFocused() ? <FocusedReports /> : null);
