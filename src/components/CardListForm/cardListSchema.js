import partition from 'lodash/partition';
import {z} from 'zod';

import {t} from '~/localization';
import {
  createCardFromLine,
  createDuplicatePredicate,
  LINE_TYPES,
  splitListLines,
} from '~/services/cardList';
import {CARD_TEXT_LIMITS, MAX_CARDS_PER_SKILL} from '~/services/constants';
import {normalizeText} from '~/utils/text';

const findInstructionError = ({lineType, instruction}) => {
  const {length} = normalizeText(instruction);
  const max = CARD_TEXT_LIMITS.sdText;
  if (lineType === 'instruction') {
    return null;
  }
  if (length === 0) {
    return t('cardListForm.instructionRequired');
  }
  return length > max ? t('common.validation.tooLong', {max}) : null;
};

const findLineCountError = (lineCount, existingCardCount) => {
  const max = MAX_CARDS_PER_SKILL;
  const freeCount = Math.max(0, max - existingCardCount);
  return lineCount > freeCount
    ? t('cardListForm.tooManyLines', {max, freeCount, lineCount})
    : null;
};

const findCardError = (card, lineNumber) => {
  if (card.sdText === '') {
    return t('cardListForm.lineWithoutInstruction', {lineNumber});
  }
  const field = ['displayText', 'targetResponse', 'sdText'].find(
    name => card[name]?.length > CARD_TEXT_LIMITS[name],
  );
  return field
    ? t('cardListForm.lineTooLong', {lineNumber, max: CARD_TEXT_LIMITS[field]})
    : null;
};

/** Returns a schema that turns the form's values into {cards, duplicateCards}. The latter match one of `existingCards`. */
export const createCardListSchema = existingCards =>
  z
    .object({
      lineType: z.enum(LINE_TYPES),
      list: z.string(),
      instruction: z.string(),
      hasPictures: z.boolean(),
    })
    .transform((values, context) => {
      const rejectField = (name, message) => {
        context.addIssue({code: 'custom', path: [name], message});
        return z.NEVER;
      };

      const instructionError = findInstructionError(values);
      if (instructionError) {
        return rejectField('instruction', instructionError);
      }
      const lines = splitListLines(values.list, values.lineType);
      if (lines.length === 0) {
        return rejectField('list', t('cardListForm.listRequired'));
      }
      if (lines.length > MAX_CARDS_PER_SKILL) {
        return rejectField(
          'list',
          findLineCountError(lines.length, existingCards.length),
        );
      }
      const lineCards = lines.map(({text}) => createCardFromLine(text, values));
      const [duplicateCards, cards] = partition(
        lineCards,
        createDuplicatePredicate(existingCards, values.lineType),
      );
      if (cards.length === 0) {
        return rejectField('list', t('cardListForm.allDuplicates'));
      }
      const listError =
        lineCards
          .map((card, index) => findCardError(card, lines[index].lineNumber))
          .find(Boolean) ??
        findLineCountError(cards.length, existingCards.length);
      return listError
        ? rejectField('list', listError)
        : {cards, duplicateCards};
    });

export const getCardListFormValues = ({presentation}) => ({
  lineType: presentation === 'instruction' ? 'instruction' : 'answer',
  list: '',
  instruction: t(`cardListForm.defaultInstructions.${presentation}`),
  hasPictures: presentation !== 'instruction',
});
