import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

const PROJECT = 'demo-ziya';
export const PASSWORD = 'correct horse';
export const functionUrl = (name) => `http://${process.env.FUNCTIONS_EMULATOR_HOST}/${PROJECT}/asia-east2/${name}`;
export const apiUrl = () => functionUrl('api');

export async function postJson(url, body, token) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
    body: JSON.stringify(body),
  });
  return { status: response.status, data: await response.json() };
}

/** `action` is 'signUp' or 'signInWithPassword'. */
export async function authenticate(action, email = `${randomUUID()}@example.com`, password = PASSWORD) {
  const url = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:${action}?key=test`;
  const { data } = await postJson(url, { email, password, returnSecureToken: true });
  if (data.error) throw new Error(data.error.message);
  // The emulator reads the clock twice in a sign-up; if a second turns in between, its first token counts as revoked.
  if (action === 'signUp') return authenticate('signInWithPassword', email, password);
  return { uid: data.localId, email, token: data.idToken };
}

export const childProfile = (fields) => ({
  childId: randomUUID(),
  nickname: '朵朵',
  birthYear: new Date().getFullYear() - 6,
  avatarId: 'panda',
  ...fields,
});

/** A consenting parent with one child. `post` gives `{ status, data }`; `call` waits out a rate limit. */
export async function newFamily(url = apiUrl()) {
  const user = await authenticate('signUp');
  const post = (name, body = {}) => postJson(`${url}/${name}`, body, user.token);
  async function call(name, body) {
    const { status, data } = await post(name, body);
    if (status === 429) return delay(data.error.retryAfterSeconds * 1000).then(() => call(name, body));
    if (status !== 200) throw new Error(`${name} answered ${status} ${JSON.stringify(data)}`);
    return data;
  }
  await call('saveParent', { consent: true, speech: 'device' });
  const { child } = await call('createChild', childProfile());
  const upload = (events, since = 0) => call('sync', { childId: child.id, since, events });
  return { ...user, childId: child.id, post, call, upload };
}

/** Every document in the emulator's database whose path or contents mention one of the texts. */
export async function scanDatabase(...texts) {
  const url = `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/projects/${PROJECT}/databases/(default)/documents:runQuery`;
  const { data } = await postJson(url, { structuredQuery: { from: [{ allDescendants: true }] } }, 'owner');
  return data
    .flatMap(({ document }) => document ?? [])
    .filter((document) => texts.some((text) => JSON.stringify(document).includes(text)));
}
