import { ApnsClient, Errors, Host, SilentNotification } from 'apns2';
import { getMessaging } from 'firebase-admin/messaging';

// A push holds nothing and shows nothing: it only means "fetch the controls". After a minute a poll has done that.
const LIFE_MS = 60_000;
const DEAD_AT_FCM = ['messaging/registration-token-not-registered', 'messaging/invalid-registration-token'];
const DEAD_AT_APNS = [Errors.unregistered, Errors.badDeviceToken, 'ExpiredToken'];
const APNS_SETTINGS = ['APNS_KEY', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_BUNDLE_ID'];

export function apnsClient(env) {
  const missing = APNS_SETTINGS.filter((name) => !env[name]);
  if (missing.length > 0) throw new Error(`Pushes to iPhones need ${missing.join(', ')}`);
  return new ApnsClient({
    signingKey: env.APNS_KEY,
    keyId: env.APNS_KEY_ID,
    team: env.APNS_TEAM_ID,
    defaultTopic: env.APNS_BUNDLE_ID,
    host: env.APNS_SANDBOX === 'true' ? Host.development : Host.production,
  });
}

let sharedApns;

/** For each platform, `send(token)` and whether a failure of it `meansDead`. */
export const createCouriers = ({ fcm = getMessaging, apns = () => (sharedApns ??= apnsClient(process.env)) } = {}) => ({
  android: {
    send: (token) =>
      fcm().send({
        token,
        data: { fetch: 'controls' },
        android: { priority: 'high', ttl: LIFE_MS, collapseKey: 'controls' },
      }),
    meansDead: ({ code }) => DEAD_AT_FCM.includes(code),
  },
  ios: {
    send: (token) => apns().send(new SilentNotification(token, { expiration: new Date(Date.now() + LIFE_MS) })),
    meansDead: ({ reason }) => DEAD_AT_APNS.includes(reason),
  },
});
