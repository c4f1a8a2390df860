const {getLabel, getPictureNames, getWord} = require('./concepts');

/**
 * Returns a function that turns a topic into a skill with one card per concept.
 *
 * A topic is `{id, name, level, note?, conceptIds}`: `conceptIds` is separated
 * by spaces, and `note` follows the teaching `method` in the description.
 */
const createSkillFactory =
  ({domain, presentation, method, getSdText, getImageRefs = getPictureNames}) =>
  ({id, name, level, note, conceptIds}) => ({
    id,
    name,
    domain,
    level,
    description: note ? `${method} ${note}` : method,
    presentation,
    cards: conceptIds.split(' ').map(conceptId => ({
      key: conceptId,
      sdText: getSdText(getWord(conceptId)),
      targetResponse: getLabel(conceptId),
      imageRefs: getImageRefs(conceptId),
    })),
  });

/** @param {object} sdTexts Maps each answer's concept id to its instruction. */
const createQuestionCards = sdTexts =>
  Object.entries(sdTexts).map(([conceptId, sdText]) => ({
    key: conceptId,
    sdText,
    targetResponse: getLabel(conceptId),
    imageRefs: getPictureNames(conceptId),
  }));

/** @param {Array} rows `[key, sdText, targetResponse, conceptId?]` per card. */
const createCardsFromRows = rows =>
  rows.map(([key, sdText, targetResponse, conceptId]) => ({
    key,
    sdText,
    targetResponse,
    imageRefs: conceptId ? getPictureNames(conceptId) : [],
  }));

module.exports = {createCardsFromRows, createQuestionCards, createSkillFactory};
