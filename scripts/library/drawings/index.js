module.exports = [
  require('./clocks'),
  require('./colors'),
  require('./contrasts'),
  require('./fractions'),
  require('./groups'),
  require('./patterns'),
  require('./positions'),
  require('./quantities'),
  require('./rooms'),
  require('./shapes'),
  require('./things'),
].flatMap(({drawings}) => drawings);
