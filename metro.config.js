const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const escapeRegExp = require('lodash/escapeRegExp');

// Directories without app source, which Metro need not crawl or watch.
const EXCLUDED_DIRECTORIES = ['build', 'server', 'test-results'];

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: EXCLUDED_DIRECTORIES.map(
      name =>
        new RegExp(`^${escapeRegExp(path.join(__dirname, name, path.sep))}`),
    ),
  },
});
