import { RateLimiterMemory } from 'rate-limiter-flexible';
import { idRule } from '../core/events.js';
import { auth } from './firebase.js';
import { Refusal } from './refusal.js';

const BAD_TOKEN_CODES = [
  'auth/argument-error',
  'auth/invalid-id-token',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
];

// Shared by all callers without a token, so that they cannot use up the project's Auth quota.
const lookUpsWithoutToken = new RateLimiterMemory({ points: 120, duration: 60 });

const meansDeleted = ({ code }) => code === 'auth/user-not-found';

const isDeleted = async (uid) =>
  idRule.safeParse(uid).success &&
  lookUpsWithoutToken
    .consume('everyone')
    .then(() => auth.getUser(uid))
    .then(() => false, meansDeleted);

/** A deleted account's devices can get no token, so one without may name its `savedUid` to hear that it is gone. */
export async function verifiedUid({ headers, body }) {
  const [, token] = /^Bearer (\S+)$/i.exec(headers.authorization ?? '') ?? [];
  if (!token) throw new Refusal((await isDeleted(body?.savedUid)) ? 'familyDeleted' : 'unauthenticated');
  try {
    return (await auth.verifyIdToken(token, true)).uid;
  } catch (error) {
    if (meansDeleted(error)) throw new Refusal('familyDeleted');
    throw BAD_TOKEN_CODES.includes(error.code) ? new Refusal('unauthenticated') : error;
  }
}
