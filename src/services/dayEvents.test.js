import {
  createAbcEvent,
  createCard,
  createDay,
  createReinforcementEvent,
  createSession,
  createSkill,
  createTrial,
} from '~testing/factories';

import {listDayEvents} from './dayEvents';

const EMPTY_PROGRAM = {skillsById: {}, cardsById: {}};
const ARCHIVED_AT = '2027-01-11T00:00:00.000Z';

describe('listDayEvents', () => {
  it('orders all entities by time', () => {
    const day = createDay({
      sessions: [createSession({startedAt: '2027-01-10T09:01:00.000Z'})],
      trials: [createTrial({at: '2027-01-10T09:03:00.000Z'})],
      reinforcementEvents: [
        createReinforcementEvent({at: '2027-01-10T09:02:00.000Z'}),
      ],
      abcEvents: [createAbcEvent({at: '2027-01-10T09:00:00.000Z'})],
    });

    expect(
      listDayEvents(day, EMPTY_PROGRAM).map(event => event.entity),
    ).toEqual(['abcEvent', 'session', 'reinforcementEvent', 'trial']);
  });

  it('lists a trial before the status change recorded at the same time', () => {
    const trial = createTrial();
    const day = createDay({
      trials: [trial],
      statusChanges: [{id: 'change', cardId: trial.cardId, at: trial.at}],
    });

    expect(
      listDayEvents(day, EMPTY_PROGRAM).map(event => event.entity),
    ).toEqual(['trial', 'statusChange']);
  });

  it('keeps the labels of an archived card and skill', () => {
    const skill = createSkill({archivedAt: ARCHIVED_AT});
    const card = createCard({skillId: skill.id, archivedAt: ARCHIVED_AT});
    const day = createDay({trials: [createTrial({cardId: card.id})]});

    const [event] = listDayEvents(day, {
      skillsById: {[skill.id]: skill},
      cardsById: {[card.id]: card},
    });

    expect(event).toMatchObject({cardLabel: 'Cow', skillName: 'Farm animals'});
  });

  it('lists a trial whose card has not been pulled', () => {
    const day = createDay({trials: [createTrial()]});

    expect(listDayEvents(day, EMPTY_PROGRAM)[0]).toMatchObject({
      cardLabel: 'Card not synced yet',
      skillId: null,
      skillName: 'Skill not synced yet',
    });
  });
});

describe('status changes from several devices', () => {
  const START = {fromStatus: 'not_started', toStatus: 'in_training'};
  const ACQUISITION = {fromStatus: 'in_training', toStatus: 'acquired'};
  const DEMOTION = {fromStatus: 'acquired', toStatus: 'in_training'};

  it.each([
    {
      name: 'lists a repeated promotion once',
      changes: [START, START, ACQUISITION, ACQUISITION],
      expected: ['in_training', 'acquired'],
    },
    {
      name: 'omits an automatic change that a manual one preceded',
      changes: [{...START, toStatus: 'acquired', setBy: 'manual'}, START],
      expected: ['acquired'],
    },
    {
      name: 'keeps a manual change from a stale status',
      changes: [START, {...START, toStatus: 'mastered', setBy: 'manual'}],
      expected: ['in_training', 'mastered'],
    },
    {
      name: 'keeps a higher promotion from a stale status',
      changes: [ACQUISITION, {...ACQUISITION, toStatus: 'mastered'}],
      expected: ['acquired', 'mastered'],
    },
    {
      name: 'keeps a promotion after a demotion',
      changes: [ACQUISITION, DEMOTION, ACQUISITION],
      expected: ['acquired', 'in_training', 'acquired'],
    },
    {
      name: 'keeps the same change of another card',
      changes: [START, {...START, cardId: 'pig'}],
      expected: ['in_training', 'in_training'],
    },
  ])('$name', ({changes, expected}) => {
    const day = createDay({
      statusChanges: changes.map((change, index) => ({
        cardId: 'cow',
        setBy: 'auto',
        at: `2027-01-10T09:0${index}:00.000Z`,
        ...change,
      })),
    });

    expect(
      listDayEvents(day, EMPTY_PROGRAM).map(event => event.toStatus),
    ).toEqual(expected);
  });
});
