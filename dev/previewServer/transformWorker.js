const {getCacheKey, transform} = require('metro-transform-worker');

// Metro inlines `Platform.select` with its `native` branch on every platform.
// Left as a call, it reaches react-native-web, which picks `web` or `default`.
module.exports = {
  getCacheKey,
  transform: (config, projectRoot, filename, data, options) =>
    transform(config, projectRoot, filename, data, {
      ...options,
      inlinePlatform: false,
    }),
};
