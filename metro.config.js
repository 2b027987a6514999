const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

/** These hold tens of thousands of files, none of them a JavaScript module. */
const EXCLUDED_DIRECTORIES = [
  'assets/audio',
  'assets/pack',
  'build',
  'content',
];

function createDirectoryPattern(directory) {
  const escapedPath = path
    .join(__dirname, directory)
    .replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(`^${escapedPath}(?:[\\\\/]|$)`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: EXCLUDED_DIRECTORIES.map(createDirectoryPattern).concat(
      defaultConfig.resolver.blockList,
    ),
  },
});
