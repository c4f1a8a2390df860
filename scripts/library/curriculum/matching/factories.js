const {
  createSkillFactory,
  getFirstPictureName,
} = require('../../conceptSkills');

const MATCH_METHOD =
  'Point to the picture at the top, say the instruction, and let your child touch one of the pictures below. If they need help, point to the right one, then give less help each time. No talking is needed.';

const MATCH_DEFAULTS = {domain: 'Matching', presentation: 'match'};

// With a single picture, the sample and the target are identical.
const getSingleImageRef = conceptId => [getFirstPictureName(conceptId)];

module.exports = {
  MATCH_DEFAULTS,
  MATCH_METHOD,
  createIdenticalSkill: createSkillFactory({
    ...MATCH_DEFAULTS,
    method: `${MATCH_METHOD} The two pictures are exactly the same.`,
    getSdText: () => 'Find the same.',
    getImageRefs: getSingleImageRef,
  }),
  createSimilarSkill: createSkillFactory({
    ...MATCH_DEFAULTS,
    method: `${MATCH_METHOD} The choices look alike on purpose, so give your child time to check each one.`,
    getSdText: () => 'Look closely. Find the same.',
    getImageRefs: getSingleImageRef,
  }),
  createSameKindSkill: createSkillFactory({
    ...MATCH_DEFAULTS,
    method: `${MATCH_METHOD} The two pictures show the same thing but look different. Teach exact matches first.`,
    getSdText: () => 'Find another one like this.',
  }),
};
