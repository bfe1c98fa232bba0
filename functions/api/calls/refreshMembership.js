import * as z from 'zod/mini';
import { recheckFamily } from '../../billing/purchases.js';
import { readAccount } from '../families.js';

export const refreshMembership = {
  body: z.object({}),
  perMinute: 10,
  async run({ uid, now }) {
    await recheckFamily(uid, now);
    return { entitlements: (await readAccount(uid)).entitlements };
  },
};
