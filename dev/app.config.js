const { version } = require('../package.json');

module.exports = {
  name: 'Culvert',
  slug: 'culvert-preview',
  version,
  platforms: ['web'],
  experiments: { reactCompiler: true },
};
