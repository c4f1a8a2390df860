import sortBy from 'lodash/sortBy';

export const MAX_SESSION_CARD_COUNT = 1000;
const DEFAULT_CARD_COUNT = 5;

/** Returns up to five of a skill's `cards`: those under way, then those not started, or else mastered ones. */
export const getDefaultCardIds = cards => {
  const unmasteredCards = cards.filter(card => card.status !== 'mastered');
  return sortBy(
    unmasteredCards.length > 0 ? unmasteredCards : cards,
    card => card.status === 'not_started',
  )
    .slice(0, DEFAULT_CARD_COUNT)
    .map(card => card.id);
};

const hasPictures = ({skill, cards}) =>
  skill.presentation !== 'instruction' && cards.some(card => card.imageKey);

/**
 * Returns the last setup's `selection` as it applies to `program` now, or else one skill: the first with pictures,
 * which needs no props, or the first with cards.
 * A selection maps each picked skill's id to its hand-picked card ids, or to null for the default cards.
 * A hand-picked card that was mastered after `savedAt` drops out.
 */
export const restoreSelection = (program, {selection = {}, savedAt} = {}) => {
  const skillsWithCards = program.filter(({cards}) => cards.length > 0);
  const remainsSelected = (card, cardIds) =>
    cardIds?.includes(card.id) &&
    !(card.status === 'mastered' && card.statusChangedAt > savedAt);
  const entries = skillsWithCards
    .filter(({skill}) => skill.id in selection)
    .map(({skill, cards}) => {
      const cardIds = cards
        .filter(card => remainsSelected(card, selection[skill.id]))
        .map(card => card.id);
      return [skill.id, cardIds.length > 0 ? cardIds : null];
    });
  return Object.fromEntries(
    entries.length > 0
      ? entries
      : sortBy(skillsWithCards, entry => !hasPictures(entry))
          .slice(0, 1)
          .map(({skill}) => [skill.id, null]),
  );
};

/** Returns the selection of the cards in `maintenanceStates` that are due or need review. */
export const createDueSelection = maintenanceStates => {
  const selection = {};
  for (const {card, type} of maintenanceStates) {
    if (type === 'due' || type === 'needs_review') {
      (selection[card.skillId] ??= []).push(card.id);
    }
  }
  return selection;
};

/** Returns {skill, cards, isPicked, selectedCards} for each skill with cards that suit `sessionType`. */
export const listSetupSkills = (program, sessionType, selection) =>
  program
    .map(({skill, cards: allCards}) => {
      const cards = allCards.filter(
        card => sessionType !== 'maintenance' || card.status === 'mastered',
      );
      const isPicked = skill.id in selection;
      const cardIds = isPicked
        ? (selection[skill.id] ?? getDefaultCardIds(cards))
        : [];
      const selectedCards = cards.filter(card => cardIds.includes(card.id));
      return {skill, cards, isPicked, selectedCards};
    })
    .filter(({cards}) => cards.length > 0);
