const path = require('node:path');
const { getConfig } = require('expo/config');

const { name, slug, version, scheme, userInterfaceStyle } = getConfig(path.dirname(__dirname), {
  skipPlugins: true,
}).exp;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
