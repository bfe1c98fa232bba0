import { randomUUID } from 'node:crypto';
import { skuOf } from '../../core/membership.js';

/** The body of a `redeemPurchase` that the emulator accepts. */
export const simulatedProof = (productId, boughtAt = Date.now()) => ({
  store: 'simulated',
  productId,
  proof: `${skuOf(productId)}:${boughtAt}:${randomUUID()}`,
});
