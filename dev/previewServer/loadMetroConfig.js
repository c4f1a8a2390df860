const {loadConfig} = require('metro');

const loadMetroConfig = () =>
  loadConfig({config: require.resolve('./metro.config')});

module.exports = {loadMetroConfig};
