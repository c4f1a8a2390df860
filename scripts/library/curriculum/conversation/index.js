const {addResponseModeNote, defineSkills} = require('../../skillTables');

module.exports = defineSkills(
  {domain: 'Conversation', presentation: 'instruction'},
  [
    ...require('./fillIns'),
    ...require('./personalInformation'),
    ...require('./whQuestions'),
    ...require('./reasoning'),
  ],
).map(addResponseModeNote);
