const {mergeConfig} = require('@react-native/metro-config');

const nativeConfig = require('../../metro.config');

/** Maps react-native to react-native-web, and no other module. */
function resolveRequest(context, moduleName, platform) {
  const webModuleName =
    moduleName === 'react-native' ? 'react-native-web' : moduleName;
  const webContext = {...context, preferNativePlatform: false};
  return context.resolveRequest(webContext, webModuleName, platform);
}

module.exports = mergeConfig(nativeConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest,
  },
  transformer: {
    // Metro's own default. An absolute path would tie the transform cache to one checkout.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
  serializer: {getModulesRunBeforeMainModule: () => []},
});
