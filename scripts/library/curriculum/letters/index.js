const {defineSkills} = require('../../skillTables');

module.exports = defineSkills({domain: 'Letters', presentation: 'picture'}, [
  ...require('./alphabet'),
  ...require('./phonemicAwareness'),
  ...require('./reading'),
]);
