module.exports = [
  ...require('./directions'),
  ...require('./objects'),
  ...require('./people'),
  ...require('./specialized'),
  ...require('./photos'),
  ...require('./byFunction'),
  ...require('./byFeature'),
  ...require('./byClass'),
];
