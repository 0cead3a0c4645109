const baseConfig = require('frontend/config/baseConfig');

module.exports = {
  ...baseConfig,
  platforms: [...baseConfig.platforms, 'web'],
  web: { favicon: baseConfig.icon },
};
