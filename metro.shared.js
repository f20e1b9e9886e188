const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const EXCLUDED_DIRECTORIES = ['server', 'e2e'];

function createDirectoryPattern(name) {
  const directory = path.join(__dirname, name, path.sep);
  return new RegExp(`^${directory.replace(/[^\w]/g, '\\$&')}`);
}

/** Returns the Metro configuration for an Expo project root: the repository root or `dev/`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.blockList = [
    ...config.resolver.blockList,
    ...EXCLUDED_DIRECTORIES.map(createDirectoryPattern),
  ];

  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    // NativeWind's default is 14 on phones, which would shrink every Tailwind size.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
