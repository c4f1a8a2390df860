const RESPONSE_MODE_NOTE =
  'Spoken words, signs and a speech device all count as answers.';
const PARENTHESES_NOTE =
  'Words in parentheses tell you what to do; do not read them aloud.';

/** Splits `table` into rows at line breaks and into cells at `|`. */
const parseTable = table =>
  table
    .trim()
    .split('\n')
    .map(line => line.split('|').map(cell => cell.trim()));

const splitWords = text => text.trim().split(/\s+/);

/** Parses rows of `key | sdText | targetResponse | imageRefs`; the last cell is optional and space-separated. */
const parseCards = table =>
  parseTable(table).map(([key, sdText, targetResponse, imageRefs]) => ({
    key,
    sdText,
    targetResponse,
    ...(imageRefs && {imageRefs: splitWords(imageRefs)}),
  }));

/** Appends RESPONSE_MODE_NOTE to the description of a skill that is answered in words. */
const addResponseModeNote = skill => ({
  ...skill,
  description: `${skill.description} ${RESPONSE_MODE_NOTE}`,
});

const addParenthesesNote = skill =>
  skill.cards.some(card => card.sdText.includes('('))
    ? {...skill, description: `${skill.description} ${PARENTHESES_NOTE}`}
    : skill;

/** Applies `defaults`, such as `domain` and `presentation`, to each of `skills`, and explains parenthesized instructions. */
const defineSkills = (defaults, skills) =>
  skills.map(skill => addParenthesesNote({...defaults, ...skill}));

module.exports = {
  addParenthesesNote,
  addResponseModeNote,
  defineSkills,
  parseCards,
  parseTable,
  splitWords,
};
