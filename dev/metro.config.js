const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const phoneConfig = require('../metro.config');

const config = getDefaultConfig(path.dirname(module.filename));
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;
config.watchFolders = [path.resolve(config.projectRoot, '..')];
// Without this, every file that the simulated phone or a test writes would trigger a refresh.
config.resolver.blockList = ['dev/.phone', '.cache', 'screenshots', 'test-results'].map(
  (directory) => new RegExp(`^${path.resolve(config.projectRoot, '..', directory).replace(/\W/g, '\\$&')}(/|$)`),
);

module.exports = config;
