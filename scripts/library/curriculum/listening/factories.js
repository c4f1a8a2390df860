const {createSkillFactory, parseConceptCards} = require('../../conceptSkills');

const CHOICE_METHOD =
  'Say the instruction once and let your child touch a picture. If they need help, point to the right one, then give less help each time. Start with two pictures and add more as it gets easy. Keep your eyes and hands from giving the answer away.';

const CHOICE_DEFAULTS = {domain: 'Listening', presentation: 'choice'};

const createListeningFactory = getSdText =>
  createSkillFactory({...CHOICE_DEFAULTS, method: CHOICE_METHOD, getSdText});

/** Any card may be a distractor, so each question in `table` fits one row only. */
const createQuestionSkill = ({table, ...skill}) => ({
  ...skill,
  ...CHOICE_DEFAULTS,
  description: `${CHOICE_METHOD} Your child should already know these pictures by name.`,
  cards: parseConceptCards(table),
});

module.exports = {
  CHOICE_DEFAULTS,
  CHOICE_METHOD,
  createActionSkill: createListeningFactory(word => `Who is ${word}?`),
  createFeelingSkill: createListeningFactory(word => `Who feels ${word}?`),
  createQuestionSkill,
  createTouchSkill: createListeningFactory(word => `Touch the ${word}.`),
};
