import {
  createAbcEvent,
  createCard,
  createChild,
  createDay,
  createSession,
  createSkill,
  createTrial,
} from '~testing/factories';

import {computeDayAggregate} from './dayAggregate';
import {computeProgressReport} from './progressReport';

const createAggregate = (localDate, results, type = 'teaching') =>
  computeDayAggregate(
    createDay({
      localDate,
      sessions: [createSession({id: localDate, type})],
      trials: results.map(result =>
        createTrial({sessionId: localDate, cardId: 'card', result}),
      ),
    }),
  );

const createReport = ({aggregates = [], abcEvents = []}) =>
  computeProgressReport({
    dateRange: {startDate: '2027-01-04', endDate: '2027-01-10'},
    abcEvents,
    source: {
      child: createChild(),
      skills: [createSkill({id: 'skill'})],
      cards: [createCard({id: 'card', skillId: 'skill'})],
      annotations: [],
      aggregates,
    },
  });

describe('computeProgressReport', () => {
  it('finds a baseline from before the range', () => {
    const aggregates = [
      createAggregate('2026-12-01', ['correct', 'incorrect'], 'baseline'),
      createAggregate('2027-01-05', ['correct']),
    ];
    expect(createReport({aggregates}).skills[0].baselineCounts).toMatchObject({
      trialCount: 2,
      correctCount: 1,
    });
  });

  it('counts a baseline whose trials all came after midnight', () => {
    const aggregates = [
      createAggregate('2027-01-04', [], 'baseline'),
      computeDayAggregate(
        createDay({
          localDate: '2027-01-05',
          trials: [createTrial({sessionId: '2027-01-04', cardId: 'card'})],
        }),
      ),
    ];
    expect(createReport({aggregates}).skills[0].baselineCounts.trialCount).toBe(
      1,
    );
  });

  it('pools the last three days taught in the range as the current level', () => {
    const aggregates = [
      createAggregate('2027-01-04', ['incorrect']),
      ...['2027-01-05', '2027-01-07', '2027-01-09'].map(date =>
        createAggregate(date, ['correct']),
      ),
      createAggregate('2027-01-11', ['incorrect']),
    ];
    expect(createReport({aggregates}).skills[0].currentCounts).toMatchObject({
      trialCount: 3,
      correctCount: 3,
    });
  });

  it('includes maintenance checks in the current level', () => {
    const aggregates = [
      createAggregate('2027-01-05', ['correct']),
      createAggregate('2027-01-09', ['incorrect'], 'maintenance'),
    ];
    expect(createReport({aggregates}).skills[0].currentCounts).toMatchObject({
      trialCount: 2,
      correctCount: 1,
    });
  });

  it('leaves out a skill without trials in the range', () => {
    expect(
      createReport({aggregates: [createAggregate('2026-12-01', ['correct'])]})
        .skills,
    ).toEqual([]);
  });

  it('ranks a behavior’s antecedents, ignoring case and blanks', () => {
    const abcEvents = ['Noise', 'Waiting', 'waiting', ''].map(antecedent =>
      createAbcEvent({antecedent}),
    );
    expect(createReport({abcEvents}).behaviors).toMatchObject([
      {
        behavior: 'Throwing',
        count: 4,
        antecedents: [
          {text: 'Waiting', count: 2},
          {text: 'Noise', count: 1},
        ],
      },
    ]);
  });
});
