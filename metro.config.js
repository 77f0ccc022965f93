const { existsSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const DEVELOPMENT_SERVER_URL = 'http://localhost:3000';
const BLOCKED_DIRECTORIES = ['server', '.dev-data', 'build', 'test-results', 'ios/Pods'];

function readServerUrl() {
  const envFilePath = path.join(__dirname, '.env');
  if (existsSync(envFilePath)) process.loadEnvFile(envFilePath);

  const value = process.env.DOSELINE_SERVER_URL?.trim() || DEVELOPMENT_SERVER_URL;
  if (!/^https?:\/\//i.test(value) || !URL.canParse(value)) {
    throw new Error(`DOSELINE_SERVER_URL is "${value}", expected an http:// or https:// URL`);
  }
  return new URL(value).href.replace(/\/+$/, '');
}

function createDirectoryPattern(directory) {
  const escapedPath = path.join(__dirname, directory).replace(/\W/g, '\\$&');
  return new RegExp(`^${escapedPath}($|[/\\\\])`);
}

const defaultConfig = getDefaultConfig(__dirname);
const serverUrl = readServerUrl();

// Babel inlines this variable in Metro's workers, which inherit the environment.
process.env.DOSELINE_SERVER_URL = serverUrl;

module.exports = mergeConfig(defaultConfig, {
  // Metro's cache key does not cover environment variables.
  cacheVersion: serverUrl,
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      ...BLOCKED_DIRECTORIES.map(createDirectoryPattern),
    ],
  },
  serializer: {
    // Expo replaces the global `fetch` with one that requires this ReadableStream polyfill.
    getPolyfills: options => [
      ...defaultConfig.serializer.getPolyfills(options),
      require.resolve('expo/virtual/streams.js'),
    ],
  },
  transformer: {
    // Gradle and Xcode both bundle through this hook, which receives the build mode.
    getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev && !serverUrl.startsWith('https://')) {
        throw new Error(
          `DOSELINE_SERVER_URL is "${serverUrl}", but a release build requires an https:// URL. ` +
            'Set it in .env or in the environment.',
        );
      }
      return defaultConfig.transformer.getTransformOptions(entryFiles, options, getDependencies);
    },
  },
});
