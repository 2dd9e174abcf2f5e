const path = require('node:path');

module.exports = {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, '..', 'tailwind.config.js'),
    // NativeWind's default of 14 would shrink `h-11` from 44 px to 38.5 px on a phone.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
};
