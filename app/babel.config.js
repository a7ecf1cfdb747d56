module.exports = {
  presets: ['babel-preset-expo'],
  // Metro implements require.context; Jest needs this plugin for it.
  env: { test: { plugins: ['require-context-hook'] } },
};
