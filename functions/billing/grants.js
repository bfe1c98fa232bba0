import { DAY_MS } from '../core/days.js';
import { purchaseRef, savePurchase } from './ledger.js';

// A family's one grant is kept as a purchase of its own, so that it and a store's never overwrite each other.
const saveGrant = (uid, fields) =>
  savePurchase(purchaseRef('operator', uid), { uid, store: 'operator', renews: false, checkAt: null, ...fields });

/** For `days` from now, or for life where that is null. */
export const grant = (uid, days, now) =>
  saveGrant(uid, {
    state: 'active',
    productId: days === null ? 'lifetime' : 'monthly',
    expiresAt: days === null ? null : now + days * DAY_MS,
  });

export const revoke = (uid, now) => saveGrant(uid, { state: 'expired', productId: 'monthly', expiresAt: now });
