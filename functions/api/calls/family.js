import * as z from 'zod/mini';
import { eraseRecords, listChildren } from '../children.js';
import { deleteFamily, readAccount } from '../families.js';
import { Refusal } from '../refusal.js';

/** The app makes this call whenever it opens, so here any deletion that was cut short is finished. */
async function readSettledAccount(uid) {
  const account = await readAccount(uid).catch(async (error) => {
    if (error.code !== 'deletionUnfinished') throw error;
    await deleteFamily(uid);
    throw new Refusal('familyDeleted');
  });
  await eraseRecords(uid, account.erasingChildIds);
  return account;
}

export const family = {
  body: z.object({}),
  perMinute: 60,
  async run({ uid }) {
    const [{ parent, entitlements }, children] = await Promise.all([readSettledAccount(uid), listChildren(uid)]);
    return { parent, entitlements, children };
  },
};
