const {getLabel, getPictureNames, getWord} = require('./concepts');
const {
  addParenthesesNote,
  parseCards,
  parseTable,
  splitWords,
} = require('./skillTables');

/**
 * Returns a function that turns a topic into a skill with one card per concept.
 *
 * A topic is `{id, name, level, note?, conceptIds}`: `conceptIds` is separated
 * by spaces, and `note` follows the teaching `method` in the description.
 */
const createSkillFactory =
  ({
    domain,
    presentation,
    method,
    getSdText,
    getTargetResponse = getLabel,
    getImageRefs = getPictureNames,
  }) =>
  ({id, name, level, note, conceptIds}) =>
    addParenthesesNote({
      id,
      name,
      domain,
      level,
      description: note ? `${method} ${note}` : method,
      presentation,
      cards: splitWords(conceptIds).map(conceptId => ({
        key: conceptId,
        sdText: getSdText(getWord(conceptId), conceptId),
        targetResponse: getTargetResponse(conceptId),
        imageRefs: getImageRefs(conceptId),
      })),
    });

/** Returns a function that turns `{id, name, level, note, table}` into an instruction skill; see parseCards. */
const createInstructionFactory =
  ({domain, method}) =>
  ({note, table, ...skill}) => ({
    ...skill,
    domain,
    description: `${method} ${note}`,
    presentation: 'instruction',
    cards: parseCards(table),
  });

const getFirstPictureName = conceptId => getPictureNames(conceptId)[0];

/** Parses rows of `conceptId | sdText | targetResponse`; the last cell defaults to the concept's label. */
const parseConceptCards = table =>
  parseTable(table).map(([conceptId, sdText, targetResponse]) => ({
    key: conceptId,
    sdText,
    targetResponse: targetResponse ?? getLabel(conceptId),
    imageRefs: getPictureNames(conceptId),
  }));

module.exports = {
  createInstructionFactory,
  createSkillFactory,
  getFirstPictureName,
  parseConceptCards,
};
