import jwt from 'jsonwebtoken';
import { MINUTE_MS } from '../core/days.js';
import { skuOf } from '../core/membership.js';
import { ADDRESSES } from './addresses.js';
import { askStore, bearing, findInStore } from './askStore.js';

const PRODUCT_STATES = ['active', 'refunded', 'pending'];
const SUBSCRIPTION_STATES = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'active',
  // Renewal is off, and the month that was paid for runs on.
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_PENDING: 'pending',
};

const KINDS = {
  monthly: {
    readAt: 'subscriptionsv2',
    acknowledgeAt: `subscriptions/${skuOf('monthly')}`,
    read({ subscriptionState, lineItems = [] }) {
      const item = lineItems.find(({ productId }) => productId === skuOf('monthly'));
      if (!item) return null;
      return {
        state: SUBSCRIPTION_STATES[subscriptionState] ?? 'expired',
        expiresAt: item.expiryTime ? Date.parse(item.expiryTime) : 0,
        renews: Boolean(item.autoRenewingPlan?.autoRenewEnabled),
      };
    },
    acknowledged: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
  },
  lifetime: {
    readAt: `products/${skuOf('lifetime')}`,
    acknowledgeAt: `products/${skuOf('lifetime')}`,
    read: ({ purchaseState, productId = skuOf('lifetime') }) =>
      productId === skuOf('lifetime') && purchaseState in PRODUCT_STATES
        ? { state: PRODUCT_STATES[purchaseState], expiresAt: null, renews: false }
        : null,
    acknowledged: 1,
  },
};

let session = null;

/** Signs in with the service account's key alone, and looks for no other credentials. */
async function signIn(serviceAccount) {
  if (session?.endsAt > Date.now()) return session.token;
  const { client_email: issuer, private_key: key } = JSON.parse(serviceAccount);
  const assertion = jwt.sign({ scope: 'https://www.googleapis.com/auth/androidpublisher' }, key, {
    algorithm: 'RS256',
    issuer,
    audience: ADDRESSES.playSignIn,
    expiresIn: '1h',
  });
  const body = new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion });
  const reply = await askStore(ADDRESSES.playSignIn, { method: 'POST', body });
  session = { token: reply.access_token, endsAt: Date.now() + reply.expires_in * 1000 - MINUTE_MS };
  return session.token;
}

/** The Google Play Developer API. A proof is the purchase token. */
export function playStore(env) {
  const purchases = `${ADDRESSES.play}/androidpublisher/v3/applications/${env.PLAY_PACKAGE_NAME}/purchases`;
  const urlOf = (path, token) => `${purchases}/${path}/tokens/${token}`;

  async function lookUp(productId, token) {
    const kind = KINDS[productId];
    const access = await signIn(env.PLAY_SERVICE_ACCOUNT);
    const reply = await findInStore(urlOf(kind.readAt, token), access);
    const purchase = reply && kind.read(reply);
    if (!purchase) return null;
    // Google refunds a purchase that is not acknowledged within three days.
    const acknowledge = () =>
      askStore(`${urlOf(kind.acknowledgeAt, token)}:acknowledge`, { method: 'POST', ...bearing(access) });
    const isNew = purchase.state === 'active' && reply.acknowledgementState !== kind.acknowledged;
    return { ...purchase, id: token, reference: token, ...(isNew && { acknowledge }) };
  }

  return { lookUp, verify: async (productId, proof) => (/^\w[\w.-]+$/.test(proof) ? lookUp(productId, proof) : null) };
}
