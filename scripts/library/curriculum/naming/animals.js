const {createObjectSkill} = require('./factories');

module.exports = [
  {
    id: 'naming-farm-animals',
    name: 'Farm animals',
    level: 1,
    conceptIds: 'cow pig horse sheep duck chicken goat rooster turkey donkey',
    note: 'Accept “hen” for the chicken.',
  },
  {
    id: 'naming-zoo-animals',
    name: 'Zoo animals',
    level: 1,
    conceptIds:
      'elephant lion monkey giraffe zebra tiger bear hippo kangaroo penguin',
  },
  {
    id: 'naming-pets',
    name: 'Pets and backyard animals',
    level: 1,
    conceptIds: 'dog cat fish bird rabbit turtle frog mouse snake chick',
    note: 'Accept “puppy,” “kitty” and “bunny.”',
  },
].map(createObjectSkill);
