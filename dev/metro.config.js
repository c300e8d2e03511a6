const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(path.dirname(module.filename));
config.watchFolders = [path.resolve(config.projectRoot, '..')];

module.exports = config;
