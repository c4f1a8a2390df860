const {isPlural} = require('../../concepts/labels');
const {createSkillFactory} = require('../../conceptSkills');

const NAMING_METHOD =
  'Show the picture and ask the question once. Wait about three seconds. If your child needs help, say the answer and let them copy you, then give less help each time. A spoken word, a close try, a sign or a speech device all count.';

const createNamingFactory = getSdText =>
  createSkillFactory({
    domain: 'Naming',
    presentation: 'picture',
    method: NAMING_METHOD,
    getSdText,
  });

module.exports = {
  NAMING_METHOD,
  createActionSkill: createNamingFactory(() => 'What are they doing?'),
  createFeelingSkill: createNamingFactory(() => 'How do they feel?'),
  createObjectSkill: createNamingFactory((word, conceptId) =>
    isPlural(conceptId) ? 'What are these?' : 'What is it?',
  ),
  createPersonSkill: createNamingFactory(() => 'Who is it?'),
};
