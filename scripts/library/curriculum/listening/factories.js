const {createSkillFactory} = require('../../conceptSkills');

const CHOICE_METHOD =
  'Say the instruction once and let your child touch a picture. If they need help, point to the right one, then give less help each time. Start with two pictures and add more as it gets easy. Keep your eyes and hands from giving the answer away.';

const createListeningFactory = getSdText =>
  createSkillFactory({
    domain: 'Listening',
    presentation: 'choice',
    method: CHOICE_METHOD,
    getSdText,
  });

module.exports = {
  CHOICE_METHOD,
  createActionSkill: createListeningFactory(word => `Who is ${word}?`),
  createFeelingSkill: createListeningFactory(word => `Who feels ${word}?`),
  createTouchSkill: createListeningFactory(word => `Touch the ${word}.`),
};
