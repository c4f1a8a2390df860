import sortBy from 'lodash/sortBy';

import {shuffleValues} from './random';

const NEXT_CORRECTION_STEP = {prompted: 'unprompted', unprompted: null};

/** Returns the rounds and error corrections that stand after `turns`, which are trials and skips. */
const replayTurns = (session, cardIds, turns) => {
  const state = {
    roundIndex: 0,
    remainingIds: new Set(cardIds),
    retestIds: new Set(),
    correctionStep: null,
  };
  for (const {cardId, result, isCorrection} of turns) {
    if (isCorrection) {
      // The sequence continues after a second error, so one hard card cannot hold up the session.
      state.correctionStep = NEXT_CORRECTION_STEP[state.correctionStep] ?? null;
      continue;
    }
    const isError = result === 'incorrect' || result === 'no_response';
    state.correctionStep = null;
    state.retestIds.delete(cardId);
    if (isError && session.isErrorCorrectionEnabled) {
      state.correctionStep = 'prompted';
      state.retestIds.add(cardId);
    }
    state.remainingIds.delete(cardId);
    if (state.remainingIds.size === 0) {
      state.roundIndex += 1;
      state.remainingIds = new Set(cardIds);
    }
  }
  return state;
};

const getNextRoundCardId = (session, state, lastCardId) => {
  const remainingIds = [...state.remainingIds];
  const orderedIds =
    session.cardOrder === 'random'
      ? shuffleValues(remainingIds, [session.id, 'round', state.roundIndex])
      : remainingIds;
  return orderedIds.find(id => id !== lastCardId) ?? orderedIds[0];
};

/**
 * Returns the turn that follows a session's `trials` and `skips` ({cardId, at}), or null without `cardIds`.
 *
 * @param {string[]} options.cardIds The session's cards that still exist, in order.
 * @returns {?{cardId: string, step: 'regular' | 'prompted' | 'unprompted' | 'retest', isCorrection: boolean}}
 */
export const getNextTurn = ({session, cardIds, trials, skips}) => {
  if (cardIds.length === 0) {
    return null;
  }
  const turns = sortBy([...trials, ...skips], 'at');
  const state = replayTurns(session, cardIds, turns);
  const lastTurn = turns.at(-1);

  if (state.correctionStep && cardIds.includes(lastTurn.cardId)) {
    return {
      cardId: lastTurn.cardId,
      step: state.correctionStep,
      isCorrection: true,
    };
  }
  // The card after a correction comes from the round, so two missed cards cannot alternate forever.
  const retestId = lastTurn?.isCorrection
    ? undefined
    : [...state.retestIds].find(id => cardIds.includes(id));
  const cardId =
    retestId ?? getNextRoundCardId(session, state, lastTurn?.cardId);
  return {
    cardId,
    step: state.retestIds.has(cardId) ? 'retest' : 'regular',
    isCorrection: false,
  };
};
