const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const nativeWindOptions = require('../theme/nativewind-options');

const ROOT_DIRECTORY = path.dirname(__dirname);

/** The backend and the tests write thousands of files to .data and .cache. NativeWind's own .cache is inside node_modules. */
const DATA_DIRECTORY_PATTERN = new RegExp(`^${ROOT_DIRECTORY.replace(/\W/g, '\\$&')}[\\\\/]\\.(data|cache)\\b`);

/** Returns the Metro configuration of the Expo project in `projectDirectory`: the app or its browser preview. */
function createMetroConfig(projectDirectory) {
    const config = getDefaultConfig(projectDirectory);
    config.watchFolders = [ROOT_DIRECTORY];
    config.resolver.blockList = [config.resolver.blockList, DATA_DIRECTORY_PATTERN].flat();
    // A release build inlines this address, but Metro leaves it out of the cache key and would reuse that of an earlier build.
    config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? '';

    return withNativeWind(config, nativeWindOptions);
}

module.exports = { createMetroConfig };
