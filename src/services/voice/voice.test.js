import { getAvailableVoicesAsync, speak } from 'expo-speech';
import { AppState } from 'react-native';
import { openClip } from './clips';
import { findDeviceVoice } from './deviceVoice';
import { startVoice, useSpeaking, voice } from './index';

jest.mock('react-native', () => ({ AppState: { currentState: 'active', addEventListener: jest.fn() } }));
jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: jest.fn(), speak: jest.fn(), stop: jest.fn() }));
jest.mock('./clips', () => ({ openClip: jest.fn(), enablePlayback: async () => {} }));
jest.mock('../media', () => ({
  mediaStore: {
    readJson: async () => ({
      chars: { 真: 'zhēn', 棒: 'bàng' },
      phrases: {},
      recordings: { 你好: 'recordings/hello.mp3' },
    }),
  },
}));

let played;

async function givenVoices(...voices) {
  getAvailableVoicesAsync.mockResolvedValue(voices);
  await findDeviceVoice();
}

beforeEach(async () => {
  played = [];
  openClip.mockImplementation(async (key) => ({ play: async () => played.push(key), close() {} }));
  speak.mockImplementation((text, { onDone }) => {
    played.push(text);
    onDone();
  });
  await givenVoices();
});

test('a line uses the Mandarin voice, but a character always its recording', async () => {
  await givenVoices({ language: 'zh-CN', identifier: 'local' });
  await voice.say(['真棒', { glyph: '长', pinyin: 'cháng' }]);
  expect(played).toEqual(['真棒', 'sounds/chang2.mp3']);
});

test('with only a Cantonese, a network or a robotic voice, the recordings are joined', async () => {
  await givenVoices(
    { language: 'zh-HK', identifier: 'hk' },
    { language: 'zh-CN', identifier: 'cmn-cn-x-ccc-network' },
    { language: 'zh-CN', identifier: 'com.apple.eloquence.zh-CN.Eddy' },
  );
  await voice.say('真棒');
  expect(played).toEqual(['sounds/zhen1.mp3', 'sounds/bang4.mp3']);
});

test('a device voice that fails gives way to the recordings', async () => {
  await givenVoices({ language: 'zh-CN', identifier: 'local' });
  speak.mockImplementation((_text, { onError }) => onError());
  await voice.say('真棒');
  expect(played).toEqual(['sounds/zhen1.mp3', 'sounds/bang4.mp3']);
});

test('a dropped-in recording replaces its line', async () => {
  await givenVoices({ language: 'zh-CN', identifier: 'local' });
  await voice.say('你好');
  expect(played).toEqual(['recordings/hello.mp3']);
});

test('one voice speaks at a time', async () => {
  expect(await Promise.all([voice.say('真棒'), voice.say('你好')])).toEqual([false, true]);
  expect(played).toEqual(['recordings/hello.mp3']);
});

test('a long line keeps few clips open, and none once it is stopped', async () => {
  const open = new Set();
  let most = 0;
  openClip.mockImplementation(async (key) => {
    const clip = {
      close: () => open.delete(clip),
      play: async () => (played.push(key) < 10 ? clip.close() : voice.stop()),
    };
    most = Math.max(most, open.add(clip).size);
    return clip;
  });
  await voice.say('真棒'.repeat(10));
  expect({ played: played.length, most, left: open.size }).toEqual({ played: 10, most: 4, left: 0 });
});

test('a sound that fails blocks nothing', async () => {
  openClip.mockRejectedValue(new Error('no such file'));
  await expect(voice.say('真棒')).resolves.toBe(true);
  expect(useSpeaking.getState()).toBe(false);
});

test('the voice stops when the app goes to the background', async () => {
  startVoice();
  const saying = voice.say('真棒');
  AppState.addEventListener.mock.lastCall[1]('background');
  expect(await saying).toBe(false);
  expect(played).toEqual([]);
});

test('a Mandarin voice that was installed meanwhile is used on coming back', async () => {
  startVoice();
  await voice.say('真');
  getAvailableVoicesAsync.mockResolvedValue([{ language: 'zh-CN', identifier: 'local' }]);
  AppState.addEventListener.mock.lastCall[1]('active');
  await voice.say('真棒');
  expect(played).toEqual(['sounds/zhen1.mp3', '真棒']);
});
