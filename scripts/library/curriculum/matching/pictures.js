const {createIdenticalSkill} = require('./factories');

module.exports = [
  {
    id: 'matching-animals',
    name: 'Match animals',
    level: 1,
    conceptIds: 'dog cat cow pig duck fish horse elephant frog butterfly',
  },
  {
    id: 'matching-food',
    name: 'Match food',
    level: 1,
    conceptIds:
      'apple banana cookie pizza carrot grapes cheese ice_cream juice bread',
  },
].map(createIdenticalSkill);
