export const PRODUCT_IDS = ['monthly', 'lifetime'];

/** A product's id in App Store Connect and in the Play Console. */
export const skuOf = (productId) => `ziya.${productId}`;

export const isMember = (entitlements, now) =>
  entitlements.some(({ active, expiresAt }) => active && (expiresAt === null || expiresAt > now));
