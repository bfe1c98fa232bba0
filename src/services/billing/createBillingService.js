import { PRODUCT_IDS, skuOf } from '../../../functions/core/membership.js';
import { failure } from '../failure';

/** Our products among the store's entries, in our order, each with its `productId`. */
const ours = (entries) =>
  PRODUCT_IDS.flatMap((productId) =>
    entries.filter(({ sku }) => sku === skuOf(productId)).map((entry) => ({ ...entry, productId })),
  );

/** `binding` is the store, as docs/membership.md describes it, or null where the build has none. */
export function createBillingService(binding) {
  async function ask(method, ...values) {
    if (!binding) throw failure('storeUnavailable');
    return binding[method](...values).catch((error) => {
      throw failure('storeError', error);
    });
  }

  /** What the store account holds, as `{ store, productId, proof, pending, finished }`. It never prompts. */
  const getPurchases = async () =>
    binding ? ours(await ask('getPurchases')).map((purchase) => ({ ...purchase, store: binding.store })) : [];

  return {
    getProducts: async () => ours(await ask('getProducts', PRODUCT_IDS.map(skuOf))),
    /** Gives 'purchased', 'pending' or 'cancelled'. */
    purchase: (productId) => ask('purchase', skuOf(productId)),
    getPurchases,
    async restore() {
      if (binding) await ask('refresh');
      return getPurchases();
    },
    /** Until this is called the store keeps offering the purchase, across restarts and reinstalls. */
    finish: ({ proof }) => ask('finish', proof),
    onEntitlementChange(callback) {
      const subscription = binding?.addListener('purchasesChanged', callback);
      return () => subscription?.remove();
    },
  };
}
