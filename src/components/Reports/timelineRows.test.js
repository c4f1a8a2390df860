import {createAbcEvent, createSession, createTrial} from '~testing/factories';

import {createTimelineRows} from './timelineRows';

const session = {
  ...createSession({utcOffsetMin: 480}),
  entity: 'session',
  at: '2027-01-10T09:00:00.000Z',
};
const trial = {...createTrial({sessionId: session.id}), entity: 'trial'};
const abcEvent = {...createAbcEvent(), entity: 'abcEvent'};

const listTitles = events =>
  createTimelineRows(events).map(row => row.heading?.title ?? row.event.entity);

describe('createTimelineRows', () => {
  it('names a session by its recorded local time', () => {
    expect(createTimelineRows([session])[0].heading).toMatchObject({
      title: 'Evening session',
      time: '5:00 PM – 5:15 PM',
    });
  });

  it('separates an event outside the session', () => {
    expect(listTitles([session, trial, abcEvent])).toEqual([
      'Evening session',
      'trial',
      'Outside a session',
      'abcEvent',
    ]);
  });

  it('heads the trials of a session that began the day before', () => {
    expect(listTitles([trial])).toEqual(['Session, continued', 'trial']);
  });
});
