module.exports = function createBabelConfig(api) {
  api.cache(true);
  // Paper's plugin imports each component from its own file, so start-up evaluates only those in use.
  return { presets: ['babel-preset-expo'], env: { production: { plugins: ['react-native-paper/babel'] } } };
};
