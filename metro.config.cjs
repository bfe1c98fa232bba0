const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const inProject = (...parts) => path.join(__dirname, ...parts);
const folderPattern = (folder) => new RegExp(`^${inProject(folder).replace(/[\\.+()[\]]/g, '\\$&')}[\\\\/].*`);

// Settings are inlined into cached modules, so without this an emulator's address could reach a release.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

// functions/core is shared with the app and must use the app's one copy of zod.
config.resolver.blockList = [
  ...[config.resolver.blockList].flat(),
  ...['functions/node_modules', 'dist', '.cache', '.emulator-data', 'test-results'].map(folderPattern),
];

config.resolver.resolveRequest = (context, name, platform) => {
  const wantsStages = process.env.ZIYA_STAGES && name === './src/navigation/Root';
  return context.resolveRequest(context, wantsStages ? './e2e/support/StagedRoot' : name, platform);
};

module.exports = config;
