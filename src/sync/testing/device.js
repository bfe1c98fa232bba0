import { randomUUID } from 'node:crypto';
import { madeUpLessons } from '../../../functions/core/testing/longHistory.js';
import { createBillingService } from '../../services/billing/createBillingService';

export const LESSONS = madeUpLessons();

function memoryStorage(disk) {
  return {
    getAllKeys: async () => [...disk.entries.keys()],
    getItem: async (key) => disk.entries.get(key),
    removeItem: async (key) => disk.entries.delete(key),
    async setItem(key, text) {
      if (disk.full) throw new Error('database or disk is full');
      disk.written.push(key);
      disk.entries.set(key, text);
    },
  };
}

function mockSurroundings(device) {
  const enter = (action) => async (email, password) =>
    (device.user = await device.server.authenticate(action, email, password));
  jest.doMock('@react-native-async-storage/async-storage', () => memoryStorage(device.disk));
  jest.doMock('@react-native-community/netinfo', () => ({
    addEventListener(listener) {
      device.setConnected = (isConnected) => listener({ isConnected });
      return () => {};
    },
  }));
  const AppState = {
    currentState: 'active',
    addEventListener(_name, listener) {
      device.setAppState = (state) => listener((AppState.currentState = state));
      return { remove() {} };
    },
  };
  jest.doMock('react-native', () => ({ AppState }));
  jest.doMock('expo-crypto', () => ({ randomUUID }));
  jest.doMock('axios', () => ({
    async post(url, body, { headers }) {
      const sent = JSON.parse(JSON.stringify(body));
      const name = url.slice(1);
      device.calls.push(name);
      return device.network(() => device.server.post(name, sent, headers.Authorization?.replace('Bearer ', '')));
    },
  }));
  jest.doMock('../../config/settings', () => ({ settings: { apiUrl: '' } }));
  jest.doMock('../../services/auth', () => ({
    createUser: enter('signUp'),
    signInUser: enter('signInWithPassword'),
    signOutUser: async () => (device.user = null),
    onUserChange: () => () => {},
    getToken: async () => device.user?.token,
  }));
  jest.doMock('../../services/billing', () => ({ billingService: createBillingService(device.billingBinding) }));
  jest.doMock('../../services/push', () => ({
    pushAddress: async () => device.pushAddress,
    onPush(listener) {
      device.receivePush = listener;
      return () => {};
    },
  }));
  jest.doMock('../../services/share', () => ({ removeSharedFiles: () => device.disk.entries.delete('sharedFile') }));
  jest.doMock('../../course', () => ({
    units: [],
    characters: [],
    lessonsOf: () => LESSONS,
    getLesson: (lessonId) => LESSONS.find(({ id }) => id === lessonId),
    keepDownloaded: async (wanted) => (device.downloaded = wanted),
  }));
}

export const online = (deliver) => deliver();
export const offline = () => Promise.reject(new Error('Network Error'));

/**
 * A phone running the real stores, sync and API client, whose exports it carries. Its disk, network and sign-in are
 * the test's to control: `network(deliver)` decides what becomes of each request.
 */
export async function createDevice(server, entries = []) {
  const device = {
    server,
    network: online,
    user: null,
    calls: [],
    disk: { entries: new Map(entries), full: false, written: [] },
  };
  let stop = () => {};

  device.restart = async () => {
    stop();
    jest.resetModules();
    mockSurroundings(device);
    const stores = [
      'clock',
      'family',
      'learner',
      'learnerActions',
      'limits',
      'notes',
      'queue',
      'records',
      'session',
      'trouble',
    ];
    Object.assign(
      device,
      require('..'),
      require('../account'),
      require('../deletedFamilies'),
      require('../exchange'),
      require('../purchases'),
      ...stores.map((name) => require(`../../stores/${name}`)),
    );
    await device.openSavedData();
  };
  device.showChildScreen = () => {
    stop = device.startSync();
    device.setCounting(true);
  };
  device.answer = (characterId, correct, { source = 'lesson', place, ...fields } = {}) =>
    device.recordItem({
      lessonId: source === 'lesson' ? 'c1' : null,
      source,
      place,
      attempts: [
        {
          characterId,
          correct,
          step: 'test',
          skill: 'recognise',
          score: correct ? 100 : 0,
          durationMs: 900,
          ...fields,
        },
      ],
    });
  device.troubles = () => Object.keys(device.useTroubles.getState()).filter(device.hasTrouble);
  device.diskText = () => JSON.stringify([...device.disk.entries]);
  device.diskBytes = () =>
    [...device.disk.entries].reduce((bytes, [key, text]) => bytes + Buffer.byteLength(key + text), 0);

  await device.restart();
  return device;
}

export async function signedInDevice(server, { email = 'mum@example.com', password, childId = 'duoduo' } = {}) {
  const device = await createDevice(server);
  await device.signIn({ email, password });
  await device.selectChild(childId);
  await device.syncNow();
  return device;
}
