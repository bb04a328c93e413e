const { version } = require('../../package.json');

module.exports = {
  name: 'Catch 312',
  slug: 'catch312-browser-preview',
  version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
};
