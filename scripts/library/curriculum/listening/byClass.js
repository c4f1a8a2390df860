const categoryPictures = require('../../categoryPictures');
const {createSkillFactory} = require('../../conceptSkills');
const {CHOICE_DEFAULTS, CHOICE_METHOD} = require('./factories');

const createClassSkill = createSkillFactory({
  ...CHOICE_DEFAULTS,
  method: `${CHOICE_METHOD} The pictures change from turn to turn, so your child learns the group and not one picture.`,
  getSdText: word => `Touch the ${word}.`,
  getImageRefs: categoryId => categoryPictures[categoryId],
});

module.exports = [
  {
    id: 'listening-class-everyday',
    name: 'Find by group',
    level: 2,
    conceptIds: 'animal food clothing toy vehicle furniture',
  },
  {
    id: 'listening-class-more',
    name: 'Find by group: food and things',
    level: 3,
    conceptIds: 'fruit vegetable drink tool instrument body_part',
  },
  {
    id: 'listening-class-nature',
    name: 'Find by group: nature and more',
    level: 3,
    conceptIds: 'bird insect flower reptile building dessert',
  },
].map(createClassSkill);
