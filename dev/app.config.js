const { version } = require('../package.json');

module.exports = {
  name: 'Sectormark (dev)',
  slug: 'sectormark-dev',
  version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
};
