module.exports = [...require('./pictures')];
