import uniqBy from 'lodash/uniqBy';

import {foldText, normalizeText} from '~/utils/text';

import {findLibraryImageKeys} from './library';

/** What each line of a pasted list stands for. */
export const LINE_TYPES = ['answer', 'displayText', 'instruction'];

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
const LIST_MARKER = /^\s*(?:[•◦▪]\s*|(?:[-*–]|\d+[.)])\s+)/;
const COLUMN_SEPARATOR = /[\t|]/;
const BLANK = /(\b(?:the|an?)\s+)?_{2,}/gi;
const LEADING_ARTICLE = /^(?:the|an?) /i;
const SENTENCE_CASE = /^\p{Lu}\p{Ll}\P{Lu}*$/u;
const MAX_PICTURE_COUNT = 3;

/** Case and accents matter only in text that the child reads, where "A" and "a" are two cards. */
const getLineKey = (text, lineType) =>
  lineType === 'displayText' ? normalizeText(text) : foldText(text);

/** Returns {lineNumber, text} for each distinct line of `listText` that has content, without its bullet or number. */
export const splitListLines = (listText, lineType) =>
  uniqBy(
    listText
      .split(LINE_BREAK)
      .map((line, index) => ({
        lineNumber: index + 1,
        text: line.replace(LIST_MARKER, ''),
      }))
      .filter(({text}) => normalizeText(text) !== ''),
    ({text}) => getLineKey(text, lineType),
  );

/** Returns `answer` as it reads after an article: "The big dish" gives "big dish". "TV" and "Eiffel Tower" keep their case. */
const toNounPhrase = answer => {
  const phrase = answer.replace(LEADING_ARTICLE, '');
  return SENTENCE_CASE.test(phrase) ? phrase.toLowerCase() : phrase;
};

const fillBlanks = (instruction, text, lineType) =>
  instruction.replace(
    BLANK,
    (_blank, article = '') =>
      article + (article && lineType === 'answer' ? toNounPhrase(text) : text),
  );

const createInstructionCard = line => {
  const [instruction, ...answerParts] = line.trim().split(COLUMN_SEPARATOR);
  return {
    sdText: normalizeText(instruction),
    targetResponse: normalizeText(answerParts.join(' ')) || null,
    displayText: null,
    imageKey: null,
    extraImageKeys: [],
  };
};

/** Returns the content of the card for one `line`. A blank (___) in `instruction` takes the line's text. */
export const createCardFromLine = (
  line,
  {lineType, instruction, hasPictures},
) => {
  if (lineType === 'instruction') {
    return createInstructionCard(line);
  }
  const text = normalizeText(line);
  const imageKeys =
    lineType === 'answer' && hasPictures ? findLibraryImageKeys(text) : [];
  return {
    sdText: normalizeText(fillBlanks(instruction, text, lineType)),
    targetResponse: text,
    displayText: lineType === 'displayText' ? text : null,
    imageKey: imageKeys[0] ?? null,
    extraImageKeys: imageKeys.slice(1, MAX_PICTURE_COUNT),
  };
};

const COMPARED_FIELDS = {
  answer: ['targetResponse'],
  displayText: ['displayText'],
  instruction: ['sdText', 'targetResponse'],
};

/** Returns a predicate that tells whether one of `existingCards` has every text that a card took from its line. */
export const createDuplicatePredicate = (existingCards, lineType) => {
  const getKeys = card =>
    COMPARED_FIELDS[lineType].map(field =>
      getLineKey(card[field] ?? '', lineType),
    );
  const existingKeyLists = existingCards.map(getKeys);
  return card => {
    const keys = getKeys(card);
    return existingKeyLists.some(existingKeys =>
      keys.every((key, index) => key === '' || key === existingKeys[index]),
    );
  };
};
