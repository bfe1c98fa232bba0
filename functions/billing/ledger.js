import { consentingParent } from '../api/families.js';
import { db, hashedId, parentRef } from '../api/firebase.js';
import { Refusal } from '../api/refusal.js';
import { PRODUCT_IDS } from '../core/membership.js';

const ENDED = ['expired', 'refunded'];

const worth = ({ state, expiresAt }) => (state === 'active' ? (expiresAt ?? Number.MAX_SAFE_INTEGER) : 0);

function entitlementFrom(purchases) {
  const [{ state, expiresAt, renews, store }] = purchases.toSorted((a, b) => worth(b) - worth(a));
  return { active: state === 'active', expiresAt, renews, source: store };
}

export const purchaseRef = (store, id) => db.collection('purchases').doc(hashedId(`${store}:${id}`));

/**
 * Saves a purchase, and the entitlements that follow from all of its family's. Apple gives a returning subscriber
 * their old id, so a purchase that had ended goes to whichever parent pays for it again.
 */
export function savePurchase(ref, purchase) {
  const { uid } = purchase;
  return db.runTransaction(async (transaction) => {
    await consentingParent(transaction, uid);
    const known = (await transaction.get(ref)).data();
    const paidAgain = ENDED.includes(known?.state) && purchase.state === 'active';
    if (known && known.uid !== uid && !paidAgain) throw new Refusal('purchaseTaken');

    const { docs } = await transaction.get(ref.parent.where('uid', '==', uid));
    const purchases = [purchase, ...docs.filter(({ id }) => id !== ref.id).map((other) => other.data())];
    transaction.set(ref, purchase);
    for (const productId of PRODUCT_IDS) {
      const entitlement = parentRef(uid).collection('entitlements').doc(productId);
      const ofProduct = purchases.filter((each) => each.productId === productId);
      if (ofProduct.length > 0) transaction.set(entitlement, entitlementFrom(ofProduct));
      else transaction.delete(entitlement);
    }
  });
}
