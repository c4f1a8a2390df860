import {DEFAULT_CRITERIA} from '~/services/constants';
import {computeDayAggregate} from '~/services/dayAggregate';
import {
  createAbcEvent,
  createCard,
  createChild,
  createDay,
  createSession,
  createSkill,
  createTrial,
} from '~testing/factories';

import {computeGraph, listBehaviors, splitPointsAtPhases} from './graph';

const DATE_RANGE = {startDate: '2027-01-04', endDate: '2027-01-10'};
const CARDS = [
  createCard({id: 'cow', skillId: 'animals', status: 'mastered'}),
  createCard({
    id: 'pig',
    skillId: 'animals',
    archivedAt: '2027-01-09T00:00:00.000Z',
  }),
  createCard({id: 'apple', skillId: 'fruit'}),
];

const createTrials = (count, overrides) =>
  Array.from({length: count}, () =>
    createTrial({sessionId: 'teaching', cardId: 'cow', ...overrides}),
  );

const createAggregate = (dayOfMonth, fields) =>
  computeDayAggregate(
    createDay({
      localDate: `2027-01-${String(dayOfMonth).padStart(2, '0')}`,
      ...fields,
    }),
  );

const createGraph = (aggregates, config, source) =>
  computeGraph(
    {
      targetType: 'skill',
      targetId: 'animals',
      metric: 'percent_correct',
      chartType: 'line',
      ...config,
    },
    DATE_RANGE,
    {
      child: createChild(),
      skills: [createSkill({id: 'animals'})],
      cards: CARDS,
      annotations: [],
      aggregates,
      ...source,
    },
  );

const getValues = (...args) =>
  createGraph(...args).points.map(point => point.values[0].value);

describe('trial metrics', () => {
  const MIXED_DAY = createAggregate(5, {
    trials: [
      ...createTrials(1),
      ...createTrials(2, {prompt: 'verbal'}),
      ...createTrials(1, {result: 'no_response'}),
      ...createTrials(2, {isCorrection: true}),
    ],
  });

  it.each([
    ['percent_correct', 75],
    ['percent_independent', 25],
    ['trial_count', 6],
  ])('computes %s', (metric, expectedValue) => {
    expect(getValues([MIXED_DAY], {metric})).toEqual([expectedValue]);
  });

  it('splits the correct answers by prompt level', () => {
    const [point] = createGraph([MIXED_DAY], {metric: 'prompt_levels'}).points;
    expect(point.values.map(({count}) => count)).toEqual([1, 0, 2, 0, 0, 0]);
  });

  it('pools a day: 1 of 1 and 1 of 9 make 20%', () => {
    const trials = [
      ...createTrials(1),
      ...createTrials(1, {sessionId: 'second'}),
      ...createTrials(8, {sessionId: 'second', result: 'incorrect'}),
    ];
    expect(getValues([createAggregate(5, {trials})])).toEqual([20]);
  });

  it('has no point for a day without trials of the target', () => {
    expect(
      getValues([
        createAggregate(5, {trials: createTrials(1, {cardId: 'apple'})}),
      ]),
    ).toEqual([]);
  });

  it('includes both ends of the range and nothing outside it', () => {
    const aggregates = [3, 4, 10, 11].map(day =>
      createAggregate(day, {trials: createTrials(day)}),
    );
    expect(getValues(aggregates, {metric: 'trial_count'})).toEqual([4, 10]);
  });

  it.each([
    ['a card', {targetType: 'card', targetId: 'cow'}, 1],
    ['a skill with its deleted cards', {targetId: 'animals'}, 2],
    ['all skills', {targetId: null}, 3],
  ])('counts the trials of %s', (_name, target, expectedCount) => {
    const trials = CARDS.flatMap(card => createTrials(1, {cardId: card.id}));
    expect(
      getValues([createAggregate(5, {trials})], {
        ...target,
        metric: 'trial_count',
      }),
    ).toEqual([expectedCount]);
  });
});

describe('cumulative cards mastered', () => {
  const createMasteryDay = (day, cardId) =>
    createAggregate(day, {statusChanges: [{cardId, toStatus: 'mastered'}]});
  const TEACHING_DAY = createAggregate(5, {trials: createTrials(1)});
  const CONFIG = {metric: 'cumulative_mastered'};

  it('rises on the day of mastery', () => {
    expect(
      getValues([TEACHING_DAY, createMasteryDay(6, 'cow')], CONFIG),
    ).toEqual([0, 1]);
  });

  it('includes cards mastered before the range', () => {
    expect(
      getValues([createMasteryDay(1, 'cow'), TEACHING_DAY], CONFIG),
    ).toEqual([1]);
  });

  it('leaves out a card that is no longer mastered', () => {
    expect(
      getValues([createMasteryDay(1, 'pig'), TEACHING_DAY], CONFIG),
    ).toEqual([0]);
  });
});

describe('behavior frequency', () => {
  const CONFIG = {
    targetType: 'behavior',
    targetId: 'Throwing',
    metric: 'behavior_frequency',
  };
  const BEHAVIOR_DAY = createAggregate(5, {
    abcEvents: ['Throwing', 'throwing', 'Crying'].map(behavior =>
      createAbcEvent({behavior}),
    ),
  });

  it('counts a behavior in any case', () => {
    expect(getValues([BEHAVIOR_DAY], CONFIG)).toEqual([2]);
  });

  it('is zero only on a day with some record', () => {
    expect(
      getValues(
        [createAggregate(5, {trials: createTrials(1)}), createAggregate(6)],
        CONFIG,
      ),
    ).toEqual([0]);
  });

  it('lists each behavior once', () => {
    expect(listBehaviors([BEHAVIOR_DAY])).toEqual(['Crying', 'throwing']);
  });
});

describe('goal and phase lines', () => {
  const DAYS = [5, 6, 7].map(day =>
    createAggregate(day, {trials: createTrials(1)}),
  );
  const getRunLengths = graph =>
    splitPointsAtPhases(graph).map(run => run.length);
  const createAnnotatedGraph = overrides =>
    createGraph(
      DAYS,
      {},
      {
        annotations: [
          {date: '2027-01-07', skillId: null, type: 'phase', ...overrides},
        ],
      },
    );

  it('takes the goal from the skill’s own criteria', () => {
    const skills = [
      createSkill({
        id: 'animals',
        criteriaOverride: {...DEFAULT_CRITERIA, masteredPct: 100},
      }),
    ];
    expect(
      createGraph(
        DAYS,
        {targetType: 'card', targetId: 'cow', metric: 'percent_independent'},
        {skills},
      ).goal.percent,
    ).toBe(100);
  });

  it.each([
    [true, 'percent_independent', {percent: 90}],
    [true, 'percent_correct', null],
    [false, 'percent_independent', null],
    [false, 'percent_correct', {percent: 90}],
  ])(
    'with requireIndependent %s, the goal of %s is %j',
    (requireIndependent, metric, expectedGoal) => {
      const child = createChild({
        criteria: {...DEFAULT_CRITERIA, requireIndependent},
      });
      expect(createGraph(DAYS, {metric}, {child}).goal).toEqual(expectedGoal);
    },
  );

  it('marks a day that pools baseline and teaching', () => {
    const mixedDay = createAggregate(4, {
      sessions: [createSession({id: 'baseline', type: 'baseline'})],
      trials: [
        ...createTrials(5, {sessionId: 'baseline', result: 'incorrect'}),
        ...createTrials(5),
      ],
    });
    const {points, markers} = createGraph([mixedDay, ...DAYS]);
    expect(points[0]).toMatchObject({
      values: [{value: 50}],
      baselineCounts: {correctCount: 0, trialCount: 5},
    });
    expect(markers).toMatchObject([
      {date: '2027-01-04', phase: 'mixed', isLabelOnly: false},
      {date: '2027-01-05', phase: 'teaching'},
    ]);
  });

  it('breaks the line between baseline and teaching', () => {
    const baselineDay = createAggregate(4, {
      sessions: [createSession({id: 'baseline', type: 'baseline'})],
      trials: createTrials(1, {sessionId: 'baseline'}),
    });
    expect(getRunLengths(createGraph([baselineDay, ...DAYS]))).toEqual([1, 3]);
  });

  it('breaks the line at a phase line', () => {
    expect(getRunLengths(createAnnotatedGraph())).toEqual([2, 1]);
  });

  it('does not break the line at an event line', () => {
    expect(getRunLengths(createAnnotatedGraph({type: 'event'}))).toEqual([3]);
  });

  it('hides another skill’s line', () => {
    expect(createAnnotatedGraph({skillId: 'fruit'}).markers).toEqual([]);
  });
});
