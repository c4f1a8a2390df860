module.exports = [
  ...require('./animals'),
  ...require('./food'),
  ...require('./objects'),
];
