const {mergeConfig} = require('@react-native/metro-config');

const deviceConfig = require('../../metro.config');

// The preview's only mapping is the renderer.
const resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    {...context, preferNativePlatform: false},
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );

module.exports = mergeConfig(deviceConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: [],
    resolveRequest,
  },
  serializer: {getModulesRunBeforeMainModule: () => []},
  transformerPath: require.resolve('./transformWorker'),
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
});
