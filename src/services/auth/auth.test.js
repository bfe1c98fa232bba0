import { initializeAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { getToken, signInUser } from '.';
import text from '../../locales/zh/sync.json';

jest.mock('./persistence', () => ({ createPersistence() {} }));
jest.mock('firebase/app', () => ({ initializeApp() {} }));
jest.mock('firebase/auth', () => ({
  initializeAuth: jest.fn(),
  connectAuthEmulator() {},
  signInWithEmailAndPassword: jest.fn(),
}));

const sdk = { authStateReady: async () => {} };
initializeAuth.mockReturnValue(sdk);
jest.useFakeTimers();

test('a token that never comes ends as offline', async () => {
  sdk.currentUser = { uid: 'mum', getIdToken: () => new Promise(() => {}) };
  const failed = getToken({ uid: 'mum' }).catch(({ code }) => code);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await failed).toBe('offline');
});

test("one parent's records are never sent under another's token", async () => {
  sdk.currentUser = { uid: 'neighbour', getIdToken: async () => 'token' };
  await expect(getToken({ uid: 'mum' })).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(await getToken({ uid: 'neighbour' })).toBe('token');
});

test.each([
  ['auth/invalid-credential', 'wrongCredentials'],
  ['auth/network-request-failed', 'offline'],
  ['auth/something-new', 'server'],
])('%s is worded as %s', async (sdkCode, code) => {
  signInWithEmailAndPassword.mockRejectedValue({ code: sdkCode });
  await expect(signInUser('mum@example.com', 'secret')).rejects.toMatchObject({ code });
  expect(text.error).toHaveProperty(code);
});
