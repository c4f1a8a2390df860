import {useEffect, useMemo, useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';

import {useLayout} from '~/hooks/useLayout';
import {summarizeDay} from '~/services/dailySummary';

import {EmailTile} from './EmailTile';
import {EventEditor} from './EventEditor';
import {RecipientsDialog} from './RecipientsDialog';
import {SessionNotes} from './SessionNotes';
import {SkillResults} from './SkillResults';
import {StatusChanges} from './StatusChanges';
import {styles} from './styles';
import {Timeline} from './Timeline';
import {Totals} from './Totals';

const SummaryTiles = ({summary, reportSend, ...emailProps}) => {
  const {skills, statusChanges, sessionsWithNotes} = summary;
  const emailTile = <EmailTile reportSend={reportSend} {...emailProps} />;
  return (
    <>
      {reportSend && emailTile}
      {skills.length > 0 && <SkillResults skills={skills} />}
      {statusChanges.length > 0 && (
        <StatusChanges statusChanges={statusChanges} />
      )}
      {sessionsWithNotes.length > 0 && (
        <SessionNotes sessions={sessionsWithNotes} />
      )}
      {!reportSend && emailTile}
    </>
  );
};

/** The summary and the `events` of a day that has some. */
export const DayReport = ({date, events, reportSend}) => {
  const {hasTwoPanes, gutter} = useLayout();
  const [selectedEvent, setSelectedEvent] = useState(null);
  const [isEditingRecipients, setIsEditingRecipients] = useState(false);
  const summary = useMemo(() => summarizeDay(events), [events]);
  const sidePaneRef = useRef(null);
  const listRef = useRef(null);

  // The Email tile moves to the top when a report is queued, and must come into view.
  const reportId = reportSend?.id;
  useEffect(() => {
    sidePaneRef.current?.scrollTo({y: 0, animated: false});
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [reportId]);

  const summaryTiles = (
    <SummaryTiles
      summary={summary}
      date={date}
      reportSend={reportSend}
      onEditRecipients={() => setIsEditingRecipients(true)}
    />
  );
  const timelineProps = {
    events,
    showsUtcOffsets: summary.hasSeveralUtcOffsets,
    onSelect: setSelectedEvent,
  };
  const padding = {paddingHorizontal: gutter, paddingBottom: gutter};

  return (
    <>
      {hasTwoPanes ? (
        <View style={[styles.fill, styles.stack, padding]}>
          <Totals summary={summary} />
          <View style={styles.panes}>
            <Timeline {...timelineProps} style={styles.timelinePane} />
            <ScrollView
              ref={sidePaneRef}

              style={styles.sidePane}
              contentContainerStyle={styles.stack}>
              {summaryTiles}
            </ScrollView>
          </View>
        </View>
      ) : (
        <Timeline
          {...timelineProps}
          ref={listRef}

          contentContainerStyle={padding}
          ListHeaderComponentStyle={[styles.stack, styles.listHeader]}
          ListHeaderComponent={
            <>
              <Totals summary={summary} />
              {summaryTiles}
            </>
          }
        />
      )}
      {isEditingRecipients && (
        <RecipientsDialog onClose={() => setIsEditingRecipients(false)} />
      )}
      {selectedEvent && (
        <EventEditor
          event={selectedEvent}
          onClose={() => setSelectedEvent(null)}
        />
      )}
    </>
  );
};
