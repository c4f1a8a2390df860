import countBy from 'lodash/countBy';
import intersection from 'lodash/intersection';
import keyBy from 'lodash/keyBy';
import minBy from 'lodash/minBy';
import range from 'lodash/range';

import {isSameText} from '~/utils/text';

import {getCardImageKeys, getCardLabel, hasFace} from './program';
import {drawIndex, shuffleValues} from './random';

const MIN_OPTION_COUNT = 2;

const haveSameText = (first, second, field) =>
  Boolean(first[field] && second[field]) &&
  isSameText(first[field], second[field]);

/** Tells whether one card could be taken as the answer to the other. */
const isAmbiguousPair = (first, second, presentation) =>
  intersection(getCardImageKeys(first), getCardImageKeys(second)).length > 0 ||
  haveSameText(first, second, 'displayText') ||
  haveSameText(first, second, 'targetResponse') ||
  // Match cards usually share one instruction; there the sample tells them apart.
  (presentation === 'choice' && haveSameText(first, second, 'sdText'));

const chooseDistractors = (card, candidates, {presentation, choiceCount}) => {
  const rowCards = [card];
  for (const candidate of candidates) {
    if (
      rowCards.length < choiceCount &&
      candidate.id !== card.id &&
      hasFace(candidate) &&
      !rowCards.some(other => isAmbiguousPair(other, candidate, presentation))
    ) {
      rowCards.push(candidate);
    }
  }
  return rowCards.slice(1);
};

const createFace = (card, pictureIndex) => {
  const imageKeys = getCardImageKeys(card);
  return {
    label: getCardLabel(card),
    imageKey: imageKeys[pictureIndex % imageKeys.length] ?? null,
    displayText: card.displayText,
  };
};

const buildStimulus = ({
  card,
  skill,
  candidates,
  pictureIndex,
  getTargetIndex,
}) => {
  const {presentation} = skill;
  const singleStimulus = {
    card,
    presentation: presentation === 'instruction' ? 'instruction' : 'picture',
    sample:
      presentation !== 'instruction' && hasFace(card)
        ? createFace(card, pictureIndex)
        : null,
    options: [],
    targetIndex: null,
  };
  if (presentation === 'picture' || !singleStimulus.sample) {
    return singleStimulus;
  }
  const rowCards = chooseDistractors(card, candidates, skill);
  if (rowCards.length + 1 < MIN_OPTION_COUNT) {
    return singleStimulus;
  }
  const targetIndex = getTargetIndex(rowCards.length + 1);
  rowCards.splice(targetIndex, 0, card);
  const isMatch = presentation === 'match';
  return {
    card,
    presentation,
    sample: isMatch ? singleStimulus.sample : null,
    // One index for the whole row keeps its pictures in one style where the cards list theirs alike.
    options: rowCards.map(rowCard =>
      createFace(rowCard, pictureIndex + (isMatch ? 1 : 0)),
    ),
    targetIndex,
  };
};

/** Returns the least used position in a row of `optionCount`, but never the position of both previous `trials`. */
export const chooseTargetIndex = (optionCount, trials, seedParts) => {
  const rowTrials = trials.filter(trial => trial.targetIndex !== null);
  const useCounts = countBy(
    rowTrials.filter(trial => trial.choiceCount === optionCount),
    'targetIndex',
  );
  const isThirdRepeat = index =>
    rowTrials.at(-1)?.targetIndex === index &&
    rowTrials.at(-2)?.targetIndex === index;
  return minBy(
    shuffleValues(range(optionCount), seedParts).filter(
      index => !isThirdRepeat(index),
    ),
    index => useCounts[index] ?? 0,
  );
};

/**
 * Lays out `card` for the trial that follows `trials`. A correction trial repeats the picture of the error.
 *
 * @returns {{card, presentation, sample, options, targetIndex}} `presentation` is the one in effect. `sample` and
 * each of `options` are faces, {label, imageKey, displayText}. Only choice and match have `options` and a `targetIndex`.
 */
export const createStimulus = ({
  card,
  skill,
  skillCards,
  trials,
  seed,
  isCorrection = false,
}) => {
  const cardsById = keyBy(skillCards, 'id');
  const scoredTrialCount = trials.filter(
    trial => trial.cardId === card.id && !trial.isCorrection,
  ).length;
  const turnIndex = Math.max(0, scoredTrialCount - (isCorrection ? 1 : 0));
  const firstPictureIndex = drawIndex(getCardImageKeys(card).length, [
    seed,
    'picture',
    card.id,
  ]);
  return buildStimulus({
    card,
    skill,
    candidates: shuffleValues(Object.keys(cardsById), [
      seed,
      'distractors',
      card.id,
      turnIndex,
    ]).map(id => cardsById[id]),
    pictureIndex: firstPictureIndex + turnIndex,
    getTargetIndex: optionCount =>
      chooseTargetIndex(optionCount, trials, [seed, 'position', trials.length]),
  });
};

/** Lays out `card` with its first picture, and first in its row. */
export const createPreviewStimulus = ({card, skill, skillCards = []}) =>
  buildStimulus({
    card,
    skill,
    candidates: skillCards,
    pictureIndex: 0,
    getTargetIndex: () => 0,
  });

export const getStimulusImageKeys = ({sample, options}) =>
  [sample, ...options].flatMap(face => face?.imageKey ?? []);
