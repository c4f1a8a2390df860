import countBy from 'lodash/countBy';

import {getNextTurn} from './cardSequence';
import {getCriteria} from './program';
import {getReinforcementFeedback} from './reinforcement';
import {listScheduleEvents} from './sessionTime';
import {createStimulus} from './stimulus';

/** Returns the trials that a card needs in a session of `sessionType` for that session to count. */
const getRequiredTrialCount = (sessionType, criteria) =>
  sessionType === 'teaching' ? criteria.minTrialsPerSession : 1;

/** Returns a Map from each of `cardIds` that is still in `program` to its {card, skill, skillCards}, in order. */
export const indexSessionCards = (cardIds, program) => {
  const entriesById = new Map(
    program.flatMap(({skill, cards}) =>
      cards.map(card => [card.id, {card, skill, skillCards: cards}]),
    ),
  );
  return new Map(
    cardIds
      .filter(id => entriesById.has(id))
      .map(id => [id, entriesById.get(id)]),
  );
};

/** Returns the next turn (see `getNextTurn`) with its `skill` and `stimulus`, or null if no card is left. */
export const getTurnView = ({session, sessionCards, trials, skips}) => {
  const cardIds = [...sessionCards.keys()];
  const turn = getNextTurn({session, cardIds, trials, skips});
  if (!turn) {
    return null;
  }
  const entry = sessionCards.get(turn.cardId);
  return {
    ...turn,
    skill: entry.skill,
    stimulus: createStimulus({
      ...entry,
      trials,
      seed: session.id,
      isCorrection: turn.isCorrection,
    }),
  };
};

/** Returns the fields of the trial that scores `turn`, a result of `getTurnView`. */
export const createTrialFields = (
  turn,
  {result, prompt, selectedIndex = null},
) => ({
  cardId: turn.cardId,
  result,
  prompt,
  isCorrection: turn.isCorrection,
  selectedIndex,
  targetIndex: turn.stimulus.targetIndex,
  choiceCount: turn.stimulus.options.length || null,
});

/** Returns the stimulus that would follow a correct answer to `turn`. */
export const getUpcomingStimulus = (turn, {trials, ...options}) => {
  const expectedTrial = createTrialFields(turn, {result: 'correct'});
  // Without `at`, the trial sorts after every stored turn.
  return getTurnView({...options, trials: [...trials, expectedTrial]}).stimulus;
};

/** Returns the scored and required trials of the card `cardId`, and whether every card has enough. */
export const getTrialProgress = ({
  child,
  session,
  sessionCards,
  trials,
  cardId,
}) => {
  const trialCounts = countBy(
    trials.filter(trial => !trial.isCorrection),
    'cardId',
  );
  const getCounts = id => ({
    trialCount: trialCounts[id] ?? 0,
    requiredCount: getRequiredTrialCount(
      session.type,
      getCriteria(child, sessionCards.get(id).skill),
    ),
  });
  return {
    ...getCounts(cardId),
    isComplete: [...sessionCards.keys()]
      .map(getCounts)
      .every(counts => counts.trialCount >= counts.requiredCount),
  };
};

/** Returns the reinforcement feedback for a session's `records`. A baseline session has none. */
export const getSessionFeedback = records =>
  records.session.type === 'baseline'
    ? null
    : getReinforcementFeedback({
        schedule: records.session.schedule,
        seed: records.session.id,
        events: listScheduleEvents(records),
      });
