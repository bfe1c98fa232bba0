const ignored = ['/node_modules/', '<rootDir>/e2e/', '<rootDir>/dist/', '<rootDir>/\\.'];
const common = { testPathIgnorePatterns: ignored, modulePathIgnorePatterns: ['<rootDir>/\\.', '<rootDir>/dist/'] };
const inNode = { ...common, testEnvironment: 'node', transform: { '\\.m?js$': 'babel-jest' } };

const shippedAsSource = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'firebase',
  '@firebase',
  'three',
  '@backpackapp-io',
  '@shopify/flash-list',
  'standard-navigation',
];

const onPhone = (platform) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.ui.test.js'],
  resolver: 'react-native-worklets/jest/resolver',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${shippedAsSource.join('|')}))`],
  setupFilesAfterEnv: ['<rootDir>/scripts/jest/phone.js'],
});

export default {
  testTimeout: 120_000,
  projects: [
    {
      ...inNode,
      displayName: 'logic',
      // Reading a global through Jest's sandbox is many times slower than the simulations' own work.
      sandboxInjectedGlobals: ['Math', 'Number', 'Array', 'Object', 'JSON'],
      testMatch: ['**/*.test.js'],
      testPathIgnorePatterns: [...ignored, '\\.(ui|emu)\\.test\\.js$'],
      transformIgnorePatterns: ['/node_modules/(?!expo/virtual|three|mpg123-decoder|@wasm-audio-decoders|simple-yenc)'],
    },
    onPhone('ios'),
    onPhone('android'),
    { ...inNode, displayName: 'emulators', testMatch: ['**/*.emu.test.js'] },
  ],
};
