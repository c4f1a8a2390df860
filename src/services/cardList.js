import {normalizeText} from '~/utils/text';

import {findLibraryImageKeys} from './library';

/** What each line of a pasted list stands for. */
export const LINE_TYPES = ['answer', 'displayText', 'instruction'];

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
const LIST_MARKER = /^\s*(?:[•◦▪]\s*|(?:[-*–]|\d+[.)])\s+)/;
const COLUMN_SEPARATOR = /[\t|]/;
const BLANK = /_{2,}/g;
const MAX_PICTURE_COUNT = 3;

/** Returns {lineNumber, text} for each line of `listText` that has content, without its bullet or number. */
export const splitListLines = listText =>
  listText
    .split(LINE_BREAK)
    .map((line, index) => ({
      lineNumber: index + 1,
      text: line.replace(LIST_MARKER, ''),
    }))
    .filter(({text}) => normalizeText(text) !== '');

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
    sdText: normalizeText(instruction.replace(BLANK, () => text)),
    targetResponse: text,
    displayText: lineType === 'displayText' ? text : null,
    imageKey: imageKeys[0] ?? null,
    extraImageKeys: imageKeys.slice(1, MAX_PICTURE_COUNT),
  };
};
