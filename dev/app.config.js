const path = require('node:path');
const { getConfig } = require('expo/config');

const { exp } = getConfig(path.join(__dirname, '..'), { isPublicConfig: true });

// The development client is built from the repository root, so this root needs no native settings.
module.exports = {
  name: exp.name,
  slug: exp.slug,
  scheme: exp.scheme,
  userInterfaceStyle: exp.userInterfaceStyle,
  platforms: [...exp.platforms, 'web'],
};
