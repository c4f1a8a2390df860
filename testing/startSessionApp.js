import chunk from 'lodash/chunk';
import omit from 'lodash/omit';

import {
  createTrialFields,
  getSessionFeedback,
  getTurnView,
  indexSessionCards,
} from '~/services/sessionView';
import {selectProgram} from '~/store/records/recordsSelectors';
import {recordTrial, startSession} from '~/store/session/sessionActions';
import {
  selectActiveSession,
  selectSessionRecords,
} from '~/store/session/sessionSelectors';
import {sessionRequested} from '~/store/session/sessionSlice';
import {createId} from '~/utils/ids';

import {createCard, createChild, createSkill} from './factories';
import {seedAccount} from './seedAccount';
import {createSignedInPlatform, startApp, waitForState} from './startApp';

/** `seedAccount` is one transaction, which writes at most 500 keys. */
const CARDS_PER_SEED = 400;

/** Returns Maya with one skill and its cards Cow, Pig and Horse, as `seedAccount` takes them. */
export const createFarmProgram = ({
  child: childFields,
  skill: skillFields,
  card: cardFields,
} = {}) => {
  const child = createChild(childFields);
  const skill = createSkill({childId: child.id, ...skillFields});
  const cards = ['Cow', 'Pig', 'Horse'].map((name, sortOrder) =>
    createCard({
      childId: child.id,
      skillId: skill.id,
      sdText: `Find the ${name.toLowerCase()}.`,
      targetResponse: name,
      imageKey: `library:${name.toLowerCase()}_noto`,
      sortOrder,
      ...cardFields,
    }),
  );
  return {child: [child], skill: [skill], card: cards};
};

/** Loads `activeSession` into `store`, and returns functions that read and score it as the Session screen does. */
export const attachSession = async (store, activeSession) => {
  store.dispatch(sessionRequested(activeSession));
  await waitForState(store, selectSessionRecords);

  const getRecords = () => selectSessionRecords(store.getState());
  const getProgram = () =>
    selectProgram(store.getState(), activeSession.childId);
  const getTurn = () =>
    getTurnView({
      ...getRecords(),
      sessionCards: indexSessionCards(
        getRecords().session.cardIds,
        getProgram(),
      ),
      skips: selectActiveSession(store.getState()).skips,
    });
  return {
    dispatch: store.dispatch,
    getRecords,
    getTurn,
    getCards: () => getProgram()[0].cards,
    getFeedback: () => getSessionFeedback(getRecords()),
    scoreTurn: (result = 'correct') =>
      store.dispatch(
        recordTrial(
          createTrialFields(getTurn(), {result, prompt: 'independent'}),
        ),
      ),
  };
};

/** Starts the real store with `program` and a session of all its cards. Adds `attachSession` to the result of `startApp`. */
export const startSessionApp = async (
  program = createFarmProgram(),
  sessionFields = {},
) => {
  const platform = await createSignedInPlatform();
  for (const cards of chunk(program.card, CARDS_PER_SEED)) {
    await seedAccount(platform, {card: cards});
  }
  await seedAccount(platform, omit(program, 'card'));
  const app = await startApp({platform});
  const activeSession = await app.store.dispatch(
    startSession({
      childId: program.child[0].id,
      deviceId: createId(),
      type: 'teaching',
      cardIds: program.card.map(card => card.id),
      cardOrder: 'sequential',
      isErrorCorrectionEnabled: false,
      ...sessionFields,
    }),
  );
  return {...app, ...(await attachSession(app.store, activeSession))};
};
