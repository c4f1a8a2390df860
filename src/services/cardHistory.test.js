import {createDay, createSession, createTrial} from '~testing/factories';

import {indexCardHistory} from './cardHistory';
import {computeDayAggregate} from './dayAggregate';

const CARD = {id: 'card', reopenedAt: null};

const createCardTrial = overrides =>
  createTrial({sessionId: 'session', cardId: CARD.id, ...overrides});

const createSessionDay = (sessionOverrides, trials = [createCardTrial()]) =>
  createDay({
    sessions: [createSession({id: 'session', ...sessionOverrides})],
    trials,
  });

const getHistory = (days, card = CARD) =>
  indexCardHistory(days.map(computeDayAggregate))(card);

describe('indexCardHistory', () => {
  it('keeps prompted and no-response trials in the denominator', () => {
    const trials = [
      createCardTrial(),
      createCardTrial({prompt: 'verbal'}),
      createCardTrial({result: 'no_response'}),
    ];
    expect(getHistory([createSessionDay({}, trials)])).toMatchObject([
      {trialCount: 3, correctCount: 2, independentCorrectCount: 1},
    ]);
  });

  it('leaves correction trials out of every count', () => {
    const trials = [createCardTrial(), createCardTrial({isCorrection: true})];
    expect(getHistory([createSessionDay({}, trials)])).toMatchObject([
      {trialCount: 1, correctCount: 1},
    ]);
  });

  it('sums a session that crosses midnight', () => {
    const nextDay = createDay({
      localDate: '2027-01-11',
      trials: [createCardTrial()],
    });
    expect(getHistory([createSessionDay(), nextDay])).toMatchObject([
      {localDate: '2027-01-10', trialCount: 2},
    ]);
  });

  it('ignores a session that has not ended', () => {
    expect(getHistory([createSessionDay({endedAt: null})])).toEqual([]);
  });

  it('ignores a baseline session', () => {
    expect(getHistory([createSessionDay({type: 'baseline'})])).toEqual([]);
  });

  it('ignores a session from before the card was reopened', () => {
    const card = {...CARD, reopenedAt: '2027-01-10T12:00:00.000Z'};
    expect(getHistory([createSessionDay()], card)).toEqual([]);
  });
});
