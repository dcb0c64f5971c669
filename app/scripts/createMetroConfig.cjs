const { getDefaultConfig } = require('expo/metro-config');

/** Shared by the release and development projects, so that modules run in the same order in both. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.resolver.assetExts.push('woff2');
  // With `inlineRequires`, a module runs when one of its named exports is first used.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
