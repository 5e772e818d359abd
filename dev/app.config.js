require('tsx/cjs');
const releaseConfig = require('../app.config.ts').default;

module.exports = {
  ...releaseConfig,
  platforms: [...releaseConfig.platforms, 'web'],
  web: { output: 'single' },
};
