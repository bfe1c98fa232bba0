import { MINUTE_MS } from './days.js';

export const PRODUCT_IDS = ['monthly', 'lifetime'];

/** A product's id in App Store Connect and in the Play Console. */
export const skuOf = (productId) => `ziya.${productId}`;

// A renewing membership outlasts its month by enough for the renewal to be fetched and to reach the devices.
const RENEWAL_MARGIN_MS = 60 * MINUTE_MS;

const endOf = ({ expiresAt, renews }) => (expiresAt ?? Infinity) + (renews ? RENEWAL_MARGIN_MS : 0);

export const isMember = (entitlements, now) =>
  entitlements.some((entitlement) => entitlement.active && endOf(entitlement) > now);
