const {createTouchSkill} = require('./factories');

module.exports = [
  {
    id: 'listening-clothes',
    name: 'Find the clothes',
    level: 1,
    conceptIds: 'shirt pants socks shoe hat coat dress gloves scarf swimsuit',
  },
  {
    id: 'listening-farm-animals',
    name: 'Find the farm animals',
    level: 1,
    conceptIds: 'cow pig horse sheep duck chicken goat dog cat rabbit',
  },
].map(createTouchSkill);
