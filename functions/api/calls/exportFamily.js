import * as z from 'zod/mini';
import { listChildren } from '../children.js';
import { documentsOf, FAMILY_COLLECTIONS, parentOf } from '../families.js';
import { auth, parentRef, rowsOf } from '../firebase.js';
import { RECORD_TABLES } from './exportRecords.js';

export const exportFamily = {
  body: z.object({}),
  async run({ uid }) {
    const { email } = await auth.getUser(uid);
    const family = { parent: { email, ...parentOf(await parentRef(uid).get()) } };
    for (const collection of await parentRef(uid).listCollections())
      family[collection.id] = rowsOf((await collection.get()).docs);
    for (const collection of FAMILY_COLLECTIONS) family[collection] = rowsOf((await documentsOf(uid, collection)).docs);
    return { family: { ...family, children: await listChildren(uid) }, tables: RECORD_TABLES };
  },
};
