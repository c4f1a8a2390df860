module.exports = [
  ...require('./pictures'),
  ...require('./attributes'),
  ...require('./realObjects'),
];
