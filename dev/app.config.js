const { version } = require('../package.json');

module.exports = {
    name: 'Pontje',
    slug: 'pontje-preview',
    scheme: 'pontje',
    version,
    platforms: ['web'],
    userInterfaceStyle: 'automatic',
    web: { bundler: 'metro', output: 'single' },
};
