const { name, slug, scheme, version, orientation, userInterfaceStyle } = require('../app.config');

// Icons, permissions and plugins take effect only in a native build, which uses ../app.config.js.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
