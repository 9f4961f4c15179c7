const { version } = require('../package.json');

module.exports = {
  name: 'Wakemark',
  slug: 'wakemark-preview',
  version,
  platforms: ['web'],
  web: { favicon: '../assets/icon.png' },
};
