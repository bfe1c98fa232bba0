import { auth, db, parentRef } from './firebase.js';
import { Refusal } from './refusal.js';

/** Top-level collections whose documents name their family in a `uid` field. Export and deletion cover each. */
export const FAMILY_COLLECTIONS = ['linkCodes', 'wechatSenders', 'pushTokens', 'purchases'];

export const documentsOf = (uid, collection) => db.collection(collection).where('uid', '==', uid).get();

/** A parent's document is first written when they consent. Until then it reads as these values. */
export function parentOf(document) {
  const parent = {
    id: document.id,
    authUserId: document.id,
    createdAt: null,
    consentedAt: null,
    speech: null,
    messagingLinked: false,
    linkCode: null,
    guardianIds: [],
    childIds: [],
    erasingChildIds: [],
    ...document.data(),
  };
  if (parent.deleting) throw new Refusal('deletionUnfinished');
  return parent;
}

/** Read in the transaction that adds something for the family, so that nothing is added after its deletion. */
export async function consentingParent(transaction, uid) {
  const parent = parentOf(await transaction.get(parentRef(uid)));
  if (!parent.consentedAt) throw new Refusal('consentNeeded');
  return parent;
}

/** Two reads. Lifetime sorts before monthly, so the one entitlement fetched is the best that is active. */
export async function readAccount(uid) {
  const [document, entitlements] = await Promise.all([
    parentRef(uid).get(),
    parentRef(uid).collection('entitlements').where('active', '==', true).limit(1).get(),
  ]);
  const { consentedAt, speech, messagingLinked, childIds, erasingChildIds } = parentOf(document);
  return {
    parent: { consentedAt, speech, messagingLinked },
    childIds,
    erasingChildIds,
    entitlements: entitlements.docs.map((entitlement) => {
      const { active, expiresAt = null, renews = false, source = null } = entitlement.data();
      return { productId: entitlement.id, active, expiresAt, renews, source };
    }),
  };
}

export function saveChoices(uid, { consent, speech }, now) {
  return db.runTransaction(async (transaction) => {
    const parent = parentOf(await transaction.get(parentRef(uid)));
    transaction.set(parentRef(uid), {
      ...parent,
      createdAt: parent.createdAt ?? now,
      consentedAt: parent.consentedAt ?? (consent ? now : null),
      speech: speech ?? parent.speech,
    });
  });
}

/** The mark stops new children, and their documents go first to stop uploads. Safe to repeat after a failure. */
export async function deleteFamily(uid) {
  await parentRef(uid).set({ deleting: true });
  const children = await parentRef(uid).collection('children').get();
  const elsewhere = await Promise.all(FAMILY_COLLECTIONS.map((collection) => documentsOf(uid, collection)));
  await Promise.all([children, ...elsewhere].flatMap(({ docs }) => docs.map(({ ref }) => ref.delete())));
  for (const collection of await parentRef(uid).listCollections()) await db.recursiveDelete(collection);
  await auth.deleteUser(uid).catch((error) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
  await db.recursiveDelete(parentRef(uid));
}
