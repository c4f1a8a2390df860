module.exports = [...require('./items'), ...require('./situations')];
