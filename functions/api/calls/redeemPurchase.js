import * as z from 'zod/mini';
import { redeem } from '../../billing/purchases.js';
import { STORE_NAMES } from '../../billing/stores.js';
import { PRODUCT_IDS } from '../../core/membership.js';
import { readAccount } from '../families.js';

// Apple's signed transaction, with its three certificates, is about 6,000 characters.
const LONGEST_PROOF = 20_000;

export const redeemPurchase = {
  body: z.object({
    store: z.enum(STORE_NAMES),
    productId: z.enum(PRODUCT_IDS),
    proof: z.string().check(z.minLength(1), z.maxLength(LONGEST_PROOF)),
  }),
  async run({ uid, body, now }) {
    const state = await redeem(uid, body, now);
    return { state, entitlements: (await readAccount(uid)).entitlements };
  },
};
