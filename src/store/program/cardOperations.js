import {MAX_CARDS_PER_SKILL} from '~/services/constants';
import {filterActiveRecords} from '~/services/program';
import {getNextSortOrder, moveRecord} from '~/services/sortOrder';
import {colors} from '~/theme';
import {createId} from '~/utils/ids';

export const NEW_CARD_FIELDS = {
  targetResponse: null,
  displayText: null,
  imageKey: null,
  extraImageKeys: [],
  bgColor: colors.surface,
  textColor: colors.textPrimary,
  status: 'not_started',
  statusSetBy: 'auto',
  statusChangedAt: null,
  reopenedAt: null,
  archivedAt: null,
};

export class CardLimitError extends Error {}

const listSkillCards = (transaction, skillId) =>
  filterActiveRecords(transaction.listRecords('card'), {skillId});

/** Appends a card for each set of fields in `cards`, and returns the stored cards. */
export const appendCards = async (transaction, {skillId, cards}) => {
  const {childId} = transaction.getRecord('skill', skillId);
  const existingCards = listSkillCards(transaction, skillId);
  const cardCount = existingCards.length + cards.length;
  if (cardCount > MAX_CARDS_PER_SKILL) {
    throw new CardLimitError(
      `Skill ${skillId} would have ${cardCount} cards; the limit is ${MAX_CARDS_PER_SKILL}.`,
    );
  }
  const storedCards = [];
  for (const [index, fields] of cards.entries()) {
    storedCards.push(
      await transaction.save('card', {
        id: createId(),
        ...NEW_CARD_FIELDS,
        ...fields,
        childId,
        skillId,
        sortOrder: getNextSortOrder(existingCards, index),
      }),
    );
  }
  return storedCards;
};

/** Merges `fields` into the card `fields.id`, or appends it to the skill `fields.skillId`. Returns the stored card. */
export const storeCard = async (transaction, fields) => {
  const card = transaction.getRecord('card', fields.id);
  if (card) {
    return transaction.save('card', {...card, ...fields});
  }
  const [newCard] = await appendCards(transaction, {
    skillId: fields.skillId,
    cards: [fields],
  });
  return newCard;
};

export const storeCardOrder = async (transaction, {cardId, toIndex}) => {
  const {skillId} = transaction.getRecord('card', cardId);
  const cards = listSkillCards(transaction, skillId);
  for (const card of moveRecord(cards, cardId, toIndex)) {
    await transaction.save('card', card);
  }
};
