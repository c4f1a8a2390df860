const {createObjectSkill} = require('./factories');

module.exports = [
  {
    id: 'naming-fruit',
    name: 'Fruit',
    level: 1,
    conceptIds:
      'apple banana orange grapes strawberry watermelon pear pineapple cherries lemon',
  },
].map(createObjectSkill);
