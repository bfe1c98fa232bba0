import * as z from 'zod/mini';
import { consentingParent, documentsOf } from '../families.js';
import { db, hashedId } from '../firebase.js';

const DEVICES_KEPT = 10;

/** A token is stored once, so it moves to whichever family last signed in on its device. */
export const savePushToken = {
  body: z.object({ platform: z.enum(['android', 'ios']), token: z.string().check(z.regex(/^[\w:.-]{32,4096}$/)) }),
  async run({ uid, body, now }) {
    await db.runTransaction(async (transaction) => {
      await consentingParent(transaction, uid);
      transaction.set(db.collection('pushTokens').doc(hashedId(body.token)), { uid, ...body, savedAt: now });
    });
    const { docs } = await documentsOf(uid, 'pushTokens');
    const oldest = docs.sort((a, b) => b.get('savedAt') - a.get('savedAt')).slice(DEVICES_KEPT);
    await Promise.all(oldest.map(({ ref }) => ref.delete()));
  },
};
