const {defineSkills} = require('../../skillTables');

module.exports = defineSkills({domain: 'Numbers', presentation: 'picture'}, [
  ...require('./counting'),
  ...require('./numerals'),
  ...require('./arithmetic'),
  ...require('./time'),
]);
