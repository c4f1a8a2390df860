module.exports = [...require('./directions'), ...require('./objects')];
