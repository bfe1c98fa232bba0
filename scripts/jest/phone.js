// Stand-ins for the native modules that jest-expo does not cover.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: () => {
    let report;
    return {
      addListener(_event, listener) {
        report = listener;
        return { remove: () => (report = undefined) };
      },
      play: () => Promise.resolve().then(() => report?.({ didJustFinish: true })),
      pause() {},
      remove() {},
      release() {},
    };
  },
}));
jest.mock('../../src/services/media/mediaFiles', () => require('../../src/services/media/testing/diskFiles'));
jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: async () => [], speak: jest.fn(), stop: jest.fn() }));

require('../../src/locales');
