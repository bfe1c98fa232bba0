import * as z from 'zod/mini';
import { eraseRecords, listChildren } from '../children.js';
import { readAccount } from '../families.js';

export const family = {
  body: z.object({}),
  perMinute: 60,
  async run({ uid }) {
    const [{ parent, entitlements, erasingChildIds }, children] = await Promise.all([
      readAccount(uid),
      listChildren(uid),
    ]);
    await eraseRecords(uid, erasingChildIds);
    return { parent, entitlements, children };
  },
};
