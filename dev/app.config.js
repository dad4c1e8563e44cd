const baseConfig = require('../expo.base.json');

module.exports = {
  ...baseConfig,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single' },
};
