const { getDefaultConfig } = require('expo/metro-config');

/** Returns the configuration that both entry points share. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  // Evaluates a module when one of its exports is first used, instead of at launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
