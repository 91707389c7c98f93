const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm', 'sgy');

// expo-sqlite's worker gets a mended file layer, which says why.
config.resolver.resolveRequest = (context, name, platform) =>
  name === './wa-sqlite/AccessHandlePoolVFS'
    ? { type: 'sourceFile', filePath: require.resolve('./src/libs/platform/browserSqliteFiles.js') }
    : context.resolveRequest(context, name, platform);

module.exports = config;
