const {createSkillFactory} = require('../../conceptSkills');
const {CHOICE_DEFAULTS, CHOICE_METHOD} = require('./factories');

const createPhotoSkill = createSkillFactory({
  ...CHOICE_DEFAULTS,
  method: `${CHOICE_METHOD} Photos show whether a word learned from drawings carries over to the real animal.`,
  getSdText: word => `Show me the ${word}.`,
  getImageRefs: conceptId => [`${conceptId}_photo`],
});

module.exports = [
  {
    id: 'listening-photos-familiar',
    name: 'Find familiar animals in photos',
    level: 2,
    conceptIds: 'dog cat cow duck sheep pig horses chickens owl',
  },
  {
    id: 'listening-photos-wild',
    name: 'Find wild animals in photos',
    level: 3,
    conceptIds:
      'giraffes panda kangaroo koala polar_bear crab parrot crocodile hedgehog moose',
  },
].map(createPhotoSkill);
