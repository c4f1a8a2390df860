import deburr from 'lodash/deburr';

// Control characters other than tab and line feed, and lone surrogates. PostgreSQL refuses NUL and lone surrogates.
const UNSTORABLE_CHARACTERS = /[^\P{Cc}\t\n]|\p{Cs}/gu;

/** Returns typed or pasted multiline `text` in its stored form. */
export const normalizeMultilineText = text =>
  text.replace(UNSTORABLE_CHARACTERS, '').normalize('NFC').trim();

/** Returns typed or pasted single-line `text` in its stored form. */
export const normalizeText = text =>
  normalizeMultilineText(text).replace(/\s+/g, ' ');

/** Returns a comparison key for `text` that ignores case, accents and spacing. */
export const foldText = text => deburr(normalizeText(text)).toLowerCase();

export const isSameText = (first, second) =>
  foldText(first) === foldText(second);
