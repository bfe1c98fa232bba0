import * as z from 'zod/mini';
import { listChildren } from '../children.js';
import { readAccount } from '../families.js';

export const family = {
  body: z.object({}),
  perMinute: 60,
  async run({ uid }) {
    const [{ parent, entitlements }, children] = await Promise.all([readAccount(uid), listChildren(uid)]);
    return { parent, entitlements, children };
  },
};
