const {defineSkills} = require('../../skillTables');

module.exports = defineSkills({domain: 'Concepts', presentation: 'picture'}, [
  ...require('./colorsAndShapes'),
  ...require('./opposites'),
  ...require('./positions'),
  ...require('./groups'),
  ...require('./calendar'),
]);
