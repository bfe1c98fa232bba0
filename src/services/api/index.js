import axios from 'axios';
import { settings } from '../../config/settings';
import { getToken } from '../auth';
import { failure } from '../failure';

const TIME_LIMIT_MS = 20_000;

async function post(name, body, { headers = {}, timeout = TIME_LIMIT_MS } = {}) {
  const { status, data } = await axios
    .post(`${settings.apiUrl}/${name}`, body, { headers, timeout, validateStatus: null })
    .catch((error) => {
      throw failure('offline', error);
    });
  if (status === 200 && Number.isFinite(data?.serverTime)) return data;
  if (typeof data?.error?.code === 'string') throw failure(data.error.code, data.error);
  // Anything else is not our server speaking: a gateway's error page, or a Wi-Fi sign-in page.
  throw failure(status >= 500 && status !== 511 ? 'server' : 'offline');
}

/** The one way to the server. Options are `timeout`, and `uid` to insist on whose call it is. */
export async function callApi(name, body = {}, { uid, timeout } = {}) {
  const postSignedIn = async ({ refresh }) =>
    post(name, body, { headers: { Authorization: `Bearer ${await getToken({ uid, refresh })}` }, timeout });
  try {
    return await postSignedIn({ refresh: false });
  } catch (error) {
    if (error.code !== 'unauthenticated') throw error;
    return postSignedIn({ refresh: true });
  }
}

/** For a family whose token the device no longer has. True only on the server's word. */
export const isFamilyDeleted = (savedUid) =>
  post('family', { savedUid }).then(
    () => false,
    ({ code }) => code === 'familyDeleted',
  );
