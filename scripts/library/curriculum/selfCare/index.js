const {defineSkills} = require('../../skillTables');

module.exports = defineSkills(
  {domain: 'Self-care', presentation: 'instruction'},
  [...require('./routines'), ...require('./tasks')],
);
