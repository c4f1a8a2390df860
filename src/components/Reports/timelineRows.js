import {t} from '~/localization';

import {describeEvent, formatSessionTime} from './eventText';

const createSessionHeading = session => ({
  id: session.id,
  heading: {...describeEvent(session), time: formatSessionTime(session)},
});

const createGapHeading = event => ({
  id: `before-${event.id}`,
  heading: {
    title: t(
      event.sessionId
        ? 'reports.events.continuedSession'
        : 'reports.events.outsideSession',
    ),
  },
});

/**
 * Returns the list's rows for a result of `listDayEvents`: {id, event} or {id, heading}.
 * An event that does not belong to the session above it, such as one after midnight, gets a heading of its own.
 */
export const createTimelineRows = events => {
  const rows = [];
  let sessionId;
  for (const event of events) {
    if (event.entity === 'session') {
      sessionId = event.id;
      rows.push(createSessionHeading(event));
      continue;
    }
    if (event.sessionId !== sessionId) {
      sessionId = event.sessionId;
      rows.push(createGapHeading(event));
    }
    rows.push({id: event.id, event});
  }
  return rows;
};
