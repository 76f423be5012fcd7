const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Inline requires evaluate a module at its first use, which keeps the chart, camera, Markdown and audio out of start-up.
// Without experimentalImportSupport, Babel compiles exports to assignments instead of getters, which is 0.2 MB less bytecode.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

module.exports = config;
