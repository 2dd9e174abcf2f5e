// Tailwind reads the configuration of the working directory, which is dev/ when the preview is exported.
module.exports = require('../tailwind.config.js');
