import {DEFAULT_CRITERIA} from './constants';
import {evaluateMastery, getNextGoal} from './mastery';

/** Each score is [independentCorrectCount, trialCount, overrides]. */
const createInput = (scores, {status = 'in_training', ...criteria} = {}) => ({
  status,
  criteria: {...DEFAULT_CRITERIA, ...criteria},
  sessionAggregates: scores.map(
    ([correctCount, trialCount, overrides], index) => ({
      sessionId: `session-${index + 1}`,
      localDate: '2027-01-10',
      trialCount,
      correctCount,
      independentCorrectCount: correctCount,
      ...overrides,
    }),
  ),
});

const getStatus = (scores, options) =>
  evaluateMastery(createInput(scores, options)).status;

const PERFECT = [4, 4];
const FAILED = [1, 4];
const TOO_SHORT = [0, 2];
const PROMPTED = [0, 4, {correctCount: 4}];

describe('evaluateMastery', () => {
  it('leaves a card without sessions not started', () => {
    expect(getStatus([], {status: 'not_started'})).toBe('not_started');
  });

  it('starts training with any session, counted or not', () => {
    expect(getStatus([TOO_SHORT], {status: 'not_started'})).toBe('in_training');
  });

  it('acquires at the second perfect session and masters at the third', () => {
    expect(evaluateMastery(createInput([PERFECT, PERFECT, PERFECT]))).toEqual({
      status: 'mastered',
      transitions: [
        {toStatus: 'acquired', sessionId: 'session-2'},
        {toStatus: 'mastered', sessionId: 'session-3'},
      ],
    });
  });

  it('accepts a score exactly at the criterion', () => {
    expect(
      getStatus([
        [4, 5],
        [4, 5],
      ]),
    ).toBe('acquired');
  });

  it('does not round 17 of 19 up to 90%', () => {
    expect(getStatus([PERFECT, PERFECT, [17, 19]])).toBe('acquired');
  });

  it('breaks a streak at a failed session', () => {
    expect(getStatus([PERFECT, FAILED, PERFECT])).toBe('in_training');
  });

  it('skips a session with too few trials', () => {
    expect(getStatus([PERFECT, TOO_SHORT, PERFECT])).toBe('acquired');
  });

  it('keeps a criterion that was met earlier in the history', () => {
    expect(getStatus([PERFECT, PERFECT, FAILED])).toBe('acquired');
  });

  it('never lowers a status', () => {
    expect(
      evaluateMastery(createInput([FAILED], {status: 'mastered'})),
    ).toEqual({status: 'mastered', transitions: []});
  });

  it('does not credit prompted trials when independence is required', () => {
    expect(getStatus([PROMPTED, PROMPTED])).toBe('in_training');
  });

  it('credits prompted trials when independence is not required', () => {
    expect(getStatus([PROMPTED, PROMPTED], {requireIndependent: false})).toBe(
      'acquired',
    );
  });

  it('uses only the first counted session of a day when different days are required', () => {
    const nextDay = [4, 4, {localDate: '2027-01-11'}];
    expect(
      getStatus([FAILED, PERFECT, nextDay], {requireDifferentDays: true}),
    ).toBe('in_training');
  });

  it('logs only the highest status when one session earns both', () => {
    const input = createInput([PERFECT, PERFECT], {masteredSessions: 2});
    expect(evaluateMastery(input).transitions).toEqual([
      {toStatus: 'mastered', sessionId: 'session-2'},
    ]);
  });
});

describe('getNextGoal', () => {
  it('counts the current streak toward the next status', () => {
    expect(
      getNextGoal(createInput([PERFECT, PERFECT], {status: 'acquired'})),
    ).toEqual({
      status: 'mastered',
      percent: 90,
      streakLength: 2,
      remainingSessionCount: 1,
    });
  });

  it('returns null for a mastered card', () => {
    expect(getNextGoal(createInput([], {status: 'mastered'}))).toBeNull();
  });
});
