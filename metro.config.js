const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Built function bundles carry a package.json of their own.
  resolver: {blockList: [/\/functions\/dist\/(dev-\d+|release)\//]},
});
