import {createCardSessions} from '~testing/createCardSessions';
import {
  createCard,
  createChild,
  createDay,
  createSkill,
  createTrial,
} from '~testing/factories';

import {listFindings} from './attention';
import {computeDayAggregate} from './dayAggregate';

const child = createChild();
const skill = createSkill();
const trainingCard = createCard({status: 'in_training'});
const masteredCard = createCard({
  status: 'mastered',
  statusChangedAt: '2020-05-20T12:00:00.000Z',
});

const listCardFindings = (
  card,
  {session = [], trial = []},
  today = '2020-06-10',
) =>
  listFindings({
    child,
    program: [{skill, cards: [card]}],
    aggregates: [
      computeDayAggregate(createDay({sessions: session, trials: trial})),
    ],
    today,
  });

const listTeachingFindings = patterns =>
  listCardFindings(trainingCard, createCardSessions(trainingCard, patterns));

/** Each digit of `indexes` is the position of one touch. */
const listTouchFindings = (indexes, choiceCount) =>
  listCardFindings(trainingCard, {
    trial: [...indexes].map(index =>
      createTrial({selectedIndex: Number(index), choiceCount}),
    ),
  });

describe('a stall', () => {
  test('is five counted sessions that end no better than they began', () => {
    expect(
      listTeachingFindings(['++--', '+---', '+++-', '+---', '++--']),
    ).toMatchObject([
      {
        type: 'stalled',
        card: trainingCard,
        percents: [50, 25, 75, 25, 50],
        requireIndependent: true,
      },
    ]);
  });

  test.each([
    ['a gain', ['+---', '+---', '+---', '+---', '++--']],
    ['four sessions', ['+--', '+--', '+--', '+--']],
    ['a session under the minimum', ['+--', '+--', '+-', '+--', '+--']],
    ['a last session at the goal', ['+++', '+--', '+--', '+--', '+++']],
  ])('is not reported after %s', (_description, patterns) => {
    expect(listTeachingFindings(patterns)).toEqual([]);
  });
});

describe('prompt dependence', () => {
  test('is 80% of correct trials prompted, and replaces the stall', () => {
    expect(
      listTeachingFindings(['+pp', '+pp', 'ppp', 'ppp', '+pp']),
    ).toMatchObject([
      {type: 'prompt_dependence', promptedCount: 12, correctCount: 15},
    ]);
  });

  test('is not reported under 80%', () => {
    expect(listTeachingFindings(['ppp', '+pp', '+pp', '+pp', '+pp'])).toEqual(
      [],
    );
  });

  test('is not reported without any correct trial', () => {
    expect(
      listTeachingFindings(['---', '---', '---', '---', '---']),
    ).toMatchObject([{type: 'stalled'}]);
  });
});

describe('position bias', () => {
  test.each([
    [3, '22222222222222000111', 'last', 14],
    [2, '00000000000000000111', 'first', 17],
  ])('is reported with %i options', (choiceCount, indexes, position, count) => {
    expect(listTouchFindings(indexes, choiceCount)).toEqual([
      {type: 'position_bias', position, count, touchCount: 20},
    ]);
  });

  test.each([
    ['13 of 20 with three options', 3, '22222222222220000111'],
    ['16 of 20 with two options', 2, '00000000000000001111'],
    ['fewer than 20 touches', 3, '0000000000000000000'],
  ])('is not reported for %s', (_description, choiceCount, indexes) => {
    expect(listTouchFindings(indexes, choiceCount)).toEqual([]);
  });
});

describe('maintenance', () => {
  test('reports a check a week after mastery', () => {
    expect(listCardFindings(masteredCard, {})).toMatchObject([
      {type: 'checks_due', cards: [masteredCard]},
    ]);
  });

  test('reports nothing before then', () => {
    expect(listCardFindings(masteredCard, {}, '2020-05-25')).toEqual([]);
  });

  test('reports a failed check with its counts', () => {
    const history = createCardSessions(masteredCard, ['+--'], 'maintenance');

    expect(listCardFindings(masteredCard, history)).toMatchObject([
      {
        type: 'needs_review',
        correctCount: 1,
        trialCount: 3,
        percent: 90,
        requireIndependent: true,
      },
    ]);
  });
});
