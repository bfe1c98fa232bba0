import { Refusal } from '../api/refusal.js';
import { appStore } from './appStore.js';
import { playStore } from './playStore.js';
import { simulatedStore } from './simulatedStore.js';

export const STORE_SECRETS = ['APP_STORE_KEY', 'PLAY_SERVICE_ACCOUNT'];

const STORES = {
  apple: {
    open: appStore,
    emulated: false,
    settings: ['APP_STORE_KEY', 'APP_STORE_KEY_ID', 'APP_STORE_ISSUER_ID', 'APP_STORE_BUNDLE_ID'],
  },
  google: { open: playStore, emulated: false, settings: ['PLAY_SERVICE_ACCOUNT', 'PLAY_PACKAGE_NAME'] },
  simulated: { open: simulatedStore, emulated: true, settings: [] },
};

export const STORE_NAMES = Object.keys(STORES);

/**
 * A store has `verify(productId, proof)` and `lookUp(productId, reference)`. Each gives null, or the purchase as it
 * stands: `{ id, reference, state, expiresAt, renews, acknowledge? }`. The emulator has only the simulated store, and
 * a deployment only the real ones.
 */
export function openStore(name, env = process.env) {
  const { open, emulated, settings } = STORES[name];
  const missing = settings.filter((setting) => !env[setting]?.trim());
  if (missing.length > 0 || emulated !== (env.FUNCTIONS_EMULATOR === 'true'))
    throw new Refusal('storeNotSetUp', { missing });
  return open(env);
}
