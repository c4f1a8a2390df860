const {createObjectSkill} = require('./factories');

module.exports = [
  {
    id: 'naming-clothes',
    name: 'Clothes',
    level: 1,
    conceptIds: 'shirt pants socks shoe hat coat dress shorts boot gloves',
    note: 'Accept “jeans,” “sneaker” and “jacket.”',
  },
].map(createObjectSkill);
