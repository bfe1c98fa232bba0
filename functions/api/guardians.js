import { randomInt } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '../core/days.js';
import { MAX_GUARDIANS } from '../core/forms.js';
import { consentingParent, documentsOf, parentOf } from './families.js';
import { db, parentRef } from './firebase.js';
import { Refusal } from './refusal.js';

// No 0, O, 1, I or L, which are mistaken for each other.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 6;
const CODE_LIFE_MS = 10 * MINUTE_MS;

const codeRef = (code) => db.collection('linkCodes').doc(code);

/** Someone who writes to the official account. With a `uid` they are one of that family's guardians. */
export const senderRef = (senderId) => db.collection('wechatSenders').doc(senderId);

/** WeChat gives no names, so a guardian is known by this, both in the app and in the chat. */
export const tagOf = (senderId) => senderId.slice(0, 4).toUpperCase();

const withGuardians = (guardianIds) => ({ guardianIds, messagingLinked: guardianIds.length > 0 });

export async function readLinks(uid, now) {
  const [senders, codes] = await Promise.all([documentsOf(uid, 'wechatSenders'), documentsOf(uid, 'linkCodes')]);
  const live = codes.docs.find((code) => code.get('expiresAt') > now);
  return {
    parent: { messagingLinked: !senders.empty },
    guardians: senders.docs
      .map((sender) => ({ id: sender.id, tag: tagOf(sender.id), linkedAt: sender.get('linkedAt') }))
      .sort((a, b) => a.linkedAt - b.linkedAt),
    linkCode: live ? { code: live.id, expiresAt: live.get('expiresAt') } : null,
  };
}

/** A family has one code at a time and none while it is full, so it cannot gain a guardian too many. */
export const issueLinkCode = (uid, now) =>
  db.runTransaction(async (transaction) => {
    const { linkCode: earlier, guardianIds } = await consentingParent(transaction, uid);
    if (guardianIds.length >= MAX_GUARDIANS) throw new Refusal('tooManyGuardians');
    const linkCode = Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
    if (earlier) transaction.delete(codeRef(earlier));
    transaction.create(codeRef(linkCode), { uid, expiresAt: now + CODE_LIFE_MS }).update(parentRef(uid), { linkCode });
  });

/** Spends the code and returns its family's uid, or null if it is no good. The caller saves the sender. */
export async function redeemLinkCode(transaction, code, senderId, now) {
  const { uid, expiresAt } = (await transaction.get(codeRef(code))).data() ?? {};
  if (!uid || expiresAt <= now) return null;
  const { guardianIds } = await consentingParent(transaction, uid);
  transaction
    .delete(codeRef(code))
    .update(parentRef(uid), { linkCode: null, ...withGuardians([...guardianIds, senderId]) });
  return uid;
}

// Replies name children. Their keys stay, so that a repeated message still cannot act twice.
const forgetting = ({ receipts }) => ({
  question: null,
  receipts: receipts.map((receipt) => ({ ...receipt, reply: null })),
});

/** Returns the sender as a stranger again, for the caller to save. Firestore deletes a stranger at `forgetAt`. */
export async function dropGuardian(transaction, senderId, sender, now) {
  const { guardianIds } = parentOf(await transaction.get(parentRef(sender.uid)));
  transaction.update(parentRef(sender.uid), withGuardians(guardianIds.filter((id) => id !== senderId)));
  return { ...sender, ...forgetting(sender), ...asStranger(now) };
}

export const asStranger = (now) => ({ uid: null, linkedAt: null, forgetAt: new Date(now + DAY_MS) });

export const removeGuardian = (uid, senderId, now) =>
  db.runTransaction(async (transaction) => {
    const sender = (await transaction.get(senderRef(senderId))).data();
    if (sender?.uid === uid)
      transaction.set(senderRef(senderId), await dropGuardian(transaction, senderId, sender, now));
  });

export async function forgetConversations(uid) {
  for (const { ref } of (await documentsOf(uid, 'wechatSenders')).docs) {
    await db.runTransaction(async (transaction) => {
      const sender = (await transaction.get(ref)).data();
      if (sender) transaction.update(ref, forgetting(sender));
    });
  }
}
