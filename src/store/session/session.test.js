import fc from 'fast-check';
import times from 'lodash/times';
import uniq from 'lodash/uniq';

import {DEFAULT_CRITERIA, RESULTS} from '~/services/constants';
import {getElapsedSec} from '~/services/sessionTime';
import {createCard, createSession, createTrial} from '~testing/factories';
import {startApp, waitForState} from '~testing/startApp';
import {
  attachSession,
  createFarmProgram,
  startSessionApp,
} from '~testing/startSessionApp';

import {
  endSession,
  finishInterruptedSession,
  recordReinforcer,
  resumeInterruptedSession,
  setSessionPaused,
  skipCard,
  undoTrial,
} from './sessionActions';

const START_MS = new Date(2027, 0, 10, 23, 59).getTime();
const ONE_TRIAL_CRITERIA = {
  ...DEFAULT_CRITERIA,
  acquiredSessions: 1,
  minTrialsPerSession: 1,
};

const setClock = offsetSec => jest.setSystemTime(START_MS + offsetSec * 1000);

const getStatuses = app => app.getCards().map(card => card.status);

const relaunchApp = async (app, command) => {
  app.stop();
  const {store} = await startApp({platform: app.platform});
  return attachSession(store, await store.dispatch(command()));
};

beforeEach(() => {
  jest.useFakeTimers({
    now: START_MS,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});

afterEach(() => {
  jest.useRealTimers();
});

describe('a first trial', () => {
  it('starts training its card and logs the change', async () => {
    const app = await startSessionApp();
    await app.scoreTurn();
    expect(getStatuses(app)).toEqual([
      'in_training',
      'not_started',
      'not_started',
    ]);
    expect(app.getRecords().statusChanges).toMatchObject([
      {fromStatus: 'not_started', toStatus: 'in_training', setBy: 'auto'},
    ]);
  });

  it('leaves a manual status alone', async () => {
    const app = await startSessionApp(
      createFarmProgram({card: {statusSetBy: 'manual'}}),
    );
    await app.scoreTurn();
    expect(getStatuses(app)[0]).toBe('not_started');
  });
});

describe('a baseline session', () => {
  it('changes no status', async () => {
    const app = await startSessionApp(
      createFarmProgram({child: {criteria: ONE_TRIAL_CRITERIA}}),
      {type: 'baseline'},
    );
    await app.scoreTurn();
    await app.dispatch(endSession());
    expect(getStatuses(app)[0]).toBe('not_started');
  });

  it('gives no reinforcement feedback', async () => {
    const app = await startSessionApp(undefined, {type: 'baseline'});
    await app.scoreTurn();
    expect(app.getFeedback()).toBeNull();
  });
});

it('links a reinforcer to the last trial', async () => {
  const app = await startSessionApp();
  await app.scoreTurn();
  const {trial} = await app.scoreTurn();
  await app.dispatch(recordReinforcer('Bubbles'));
  expect(app.getRecords().reinforcementEvents).toMatchObject([
    {trialId: trial.id, reinforcer: 'Bubbles'},
  ]);
});

it('keeps trials in order when the clock is set back', async () => {
  const app = await startSessionApp();
  await app.scoreTurn('correct');
  setClock(-3600);
  await app.scoreTurn('incorrect');
  await app.scoreTurn('no_response');
  expect(app.getRecords().trials.map(trial => trial.result)).toEqual([
    'correct',
    'incorrect',
    'no_response',
  ]);
});

it('leaves a pause out of an interval schedule', async () => {
  const app = await startSessionApp(
    createFarmProgram({child: {schedule: {type: 'FI', value: 30}}}),
  );
  await app.dispatch(setSessionPaused(true));
  setClock(40);
  await app.dispatch(setSessionPaused(false));
  await app.scoreTurn();
  expect(app.getFeedback()).toBeNull();
});

it('counts a session that crosses midnight as one', async () => {
  const program = createFarmProgram({
    child: {criteria: {...ONE_TRIAL_CRITERIA, minTrialsPerSession: 2}},
  });
  const app = await startSessionApp(program, {cardIds: [program.card[0].id]});
  await app.scoreTurn();
  setClock(120);
  await app.scoreTurn();
  await app.dispatch(endSession());
  expect(app.getRecords().trials.map(trial => trial.localDate)).toEqual([
    '2027-01-10',
    '2027-01-11',
  ]);
  expect(getStatuses(app)[0]).toBe('acquired');
});

it('ends a session that promotes more cards than one write holds', async () => {
  const program = createFarmProgram({child: {criteria: ONE_TRIAL_CRITERIA}});
  const {childId, skillId} = program.card[0];
  const cards = times(520, () => createCard({childId, skillId}));
  const session = createSession({childId});
  const trials = cards.map(card =>
    createTrial({childId, sessionId: session.id, cardId: card.id}),
  );
  const app = await startSessionApp({
    ...program,
    card: cards,
    session: [session],
    trial: trials,
  });
  await app.dispatch(endSession());
  await waitForState(
    app.store,
    () => !getStatuses(app).includes('not_started'),
  );
  expect(uniq(getStatuses(app))).toEqual(['acquired']);
});

describe('after the app was killed', () => {
  it('resumes on the same turn, even past midnight', async () => {
    const app = await startSessionApp(
      createFarmProgram({skill: {presentation: 'choice'}}),
      {cardOrder: 'random'},
    );
    await app.scoreTurn();
    setClock(120);
    await app.scoreTurn();
    await app.dispatch(skipCard(app.getTurn().cardId));
    const resumedApp = await relaunchApp(app, resumeInterruptedSession);
    expect(resumedApp.getTurn()).toEqual(app.getTurn());
  });

  it('does not count the time away', async () => {
    const app = await startSessionApp();
    setClock(20);
    await app.scoreTurn();
    setClock(3600);
    const {getRecords} = await relaunchApp(app, resumeInterruptedSession);
    expect(getElapsedSec(getRecords().session, Date.now())).toBeCloseTo(20, 1);
  });

  it('finishes at the last event and evaluates mastery', async () => {
    const app = await startSessionApp(
      createFarmProgram({child: {criteria: ONE_TRIAL_CRITERIA}}),
    );
    setClock(20);
    await app.scoreTurn();
    setClock(3600);
    const finishedApp = await relaunchApp(app, finishInterruptedSession);
    const {endedAt} = finishedApp.getRecords().session;
    expect((Date.parse(endedAt) - START_MS) / 1000).toBeCloseTo(20, 1);
    expect(getStatuses(finishedApp)[0]).toBe('acquired');
  });
});

it('returns to the state before any trial on undo', async () => {
  const performAction = (app, action) => {
    if (action === 'reinforce') {
      return app.dispatch(recordReinforcer('Praise'));
    }
    return action === 'skip'
      ? app.dispatch(skipCard(app.getTurn().cardId))
      : app.scoreTurn(action);
  };
  const readState = app => ({
    records: app.getRecords(),
    turn: app.getTurn(),
    cards: app.getCards(),
    feedback: app.getFeedback(),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.record({
        cardOrder: fc.constantFrom('random', 'sequential'),
        isErrorCorrectionEnabled: fc.boolean(),
      }),
      fc.constantFrom(
        {type: 'CRF', value: 1},
        {type: 'VR', value: 2},
        {type: 'VI', value: 10},
      ),
      fc.array(fc.constantFrom(...RESULTS, 'reinforce', 'skip'), {
        maxLength: 12,
      }),
      fc.constantFrom(...RESULTS),
      fc.subarray(['reinforce', 'skip']),
      async (sessionFields, schedule, earlierActions, result, laterActions) => {
        const app = await startSessionApp(
          createFarmProgram({
            child: {schedule},
            skill: {presentation: 'choice'},
          }),
          sessionFields,
        );
        for (const action of earlierActions) {
          jest.setSystemTime(Date.now() + 9000);
          await performAction(app, action);
        }
        const stateBefore = readState(app);

        const receipt = await app.scoreTurn(result);
        for (const action of laterActions) {
          await performAction(app, action);
        }
        await app.dispatch(undoTrial(receipt));

        expect(readState(app)).toEqual(stateBefore);
        app.stop();
      },
    ),
    {seed: 20270110, numRuns: 60},
  );
});
