const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(process.cwd());

// Emulator data and logs change all the time, and are no source.
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.local[\\/](dev|test|bench)[\\/]/].flat();

// Settings are inlined into cached modules, so a build with other settings must not reuse them.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

module.exports = config;
