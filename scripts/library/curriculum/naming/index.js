module.exports = [
  ...require('./animals'),
  ...require('./food'),
  ...require('./objects'),
  ...require('./outdoors'),
  ...require('./people'),
  ...require('./phrases'),
  ...require('./realLife'),
];
