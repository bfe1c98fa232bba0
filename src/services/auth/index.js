import { initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  createUserWithEmailAndPassword,
  initializeAuth,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { settings } from '../../config/settings';
import { failure } from '../failure';
import { createPersistence } from './persistence';

const TIME_LIMIT_MS = 15_000;

const FAILURE_CODES = {
  'auth/invalid-credential': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/email-already-in-use': 'emailTaken',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyCalls',
  'auth/user-disabled': 'accountDisabled',
  'auth/user-token-expired': 'unauthenticated',
  'auth/invalid-user-token': 'unauthenticated',
  'auth/invalid-refresh-token': 'unauthenticated',
  'auth/network-request-failed': 'offline',
};

let instance;

function firebaseAuth() {
  if (instance) return instance;
  instance = initializeAuth(initializeApp(settings.firebase), { persistence: createPersistence() });
  instance.languageCode = 'zh-CN';
  if (process.env.EXPO_PUBLIC_EMULATOR_HOST)
    connectAuthEmulator(instance, settings.authEmulatorUrl, { disableWarnings: true });
  return instance;
}

/** On a hanging network the SDK waits a full minute, so each call gets a time limit of its own. */
function guarded(action) {
  return new Promise((resolve, reject) => {
    const work = action(firebaseAuth());
    const timer = setTimeout(() => reject(failure('offline')), TIME_LIMIT_MS);
    work
      .then(resolve, (error) => reject(failure(FAILURE_CODES[error.code] ?? 'server', error)))
      .finally(() => clearTimeout(timer));
  });
}

const identityOf = ({ user: { uid, email } }) => ({ uid, email });

export const createUser = (email, password) =>
  guarded((auth) => createUserWithEmailAndPassword(auth, email, password)).then(identityOf);
export const signInUser = (email, password) =>
  guarded((auth) => signInWithEmailAndPassword(auth, email, password)).then(identityOf);
export const sendPasswordReset = (email) => guarded((auth) => sendPasswordResetEmail(auth, email));
export const signOutUser = () => guarded(signOut);
export const onUserChange = (listener) => onAuthStateChanged(firebaseAuth(), (user) => listener(user?.uid ?? null));

/** With a `uid`, only that parent's token will do. */
export async function getToken({ uid, refresh }) {
  const token = await guarded(async (auth) => {
    await auth.authStateReady();
    return uid && auth.currentUser?.uid !== uid ? null : auth.currentUser?.getIdToken(refresh);
  });
  if (!token) throw failure('unauthenticated');
  return token;
}
