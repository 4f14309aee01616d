const { existsSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const envFilePath = path.join(__dirname, '.env');
if (existsSync(envFilePath)) {
  process.loadEnvFile(envFilePath);
}
const apiUrl = process.env.API_URL ?? '';
const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Babel compiles API_URL into the bundle, so each address needs its own cache entries.
  cacheVersion: `API_URL=${apiUrl}`,
  transformer: {
    // Metro calls this once for each bundle, before it transforms any module.
    getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev && !apiUrl.startsWith('https://')) {
        throw new Error(`API_URL must start with https:// in a release bundle, got "${apiUrl}".`);
      }
      return defaultConfig.transformer.getTransformOptions(entryFiles, options, getDependencies);
    },
  },
});
