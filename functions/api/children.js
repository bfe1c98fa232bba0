import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { newChild, withControls } from '../core/child.js';
import { CHINA_ZONE, dayOf, yearOf } from '../core/days.js';
import { controlFieldsRule } from '../core/events.js';
import { childForm, MAX_CHILDREN } from '../core/forms.js';
import { parentOf } from './families.js';
import { childRef, db, parentRef } from './firebase.js';
import { forgetConversations } from './guardians.js';
import { parseOrRefuse, Refusal } from './refusal.js';

const yearAt = (now) => yearOf(dayOf(now, CHINA_ZONE));

/** Another family's child reads the same as a deleted one, since only the caller's own tree is looked in. */
export function childOf(document) {
  if (!document.exists) throw new Refusal('childDeleted');
  return document.data();
}

export const readChild = async (uid, childId) => childOf(await childRef(uid, childId).get());

export async function listChildren(uid) {
  const { docs } = await parentRef(uid).collection('children').orderBy('createdAt').get();
  return docs.map(childOf);
}

/** The `push` function watches the lock's own document: the child's changes with every upload. */
export function saveChild(transaction, ref, before, after) {
  const { forceClosedAt } = after.controls;
  transaction.set(ref, after);
  if (forceClosedAt !== before.controls.forceClosedAt)
    transaction.set(ref.collection('signals').doc('lock'), { forceClosedAt });
}

// Each change below can join its caller's transaction.
const within = (outer, work) => (outer ? work(outer) : db.runTransaction(work));

/** Repeating a `childId` gives the child already made, so a lost reply cannot make twins. */
export function addChild(uid, { childId = randomUUID(), ...fields }, now, outer) {
  const thisYear = yearAt(now);
  const profile = parseOrRefuse(childForm({ thisYear }), fields);
  return within(outer, async (transaction) => {
    const [parentDocument, existing] = await transaction.getAll(parentRef(uid), childRef(uid, childId));
    const { consentedAt, childIds } = parentOf(parentDocument);
    if (existing.exists) return existing.data();
    if (!consentedAt) throw new Refusal('consentNeeded');
    if (childIds.length >= MAX_CHILDREN) throw new Refusal('tooManyChildren');
    const child = newChild({ id: childId, parentId: uid, ...profile }, { now, thisYear });
    transaction.create(existing.ref, child).update(parentRef(uid), { childIds: [...childIds, childId] });
    return child;
  });
}

function changeChild(outer, uid, childId, change) {
  return within(outer, async (transaction) => {
    const child = childOf(await transaction.get(childRef(uid, childId)));
    const changed = { ...change(child), revision: child.revision + 1 };
    saveChild(transaction, childRef(uid, childId), child, changed);
    return changed;
  });
}

export const editChild = (uid, childId, fields, now, outer) =>
  changeChild(outer, uid, childId, (child) => ({
    ...child,
    ...parseOrRefuse(childForm({ thisYear: yearAt(now), savedBirthYear: child.birthYear }), { ...child, ...fields }),
  }));

export const changeControls = (uid, childId, fields, now, outer) =>
  changeChild(outer, uid, childId, (child) =>
    withControls(child, {
      fields: parseOrRefuse(controlFieldsRule, fields),
      at: Math.max(now, child.controls.updatedAt),
    }),
  );

export const setForceClose = (uid, childId, closed, now, outer) =>
  changeChild(outer, uid, childId, (child) => ({
    ...child,
    controls: {
      ...child.controls,
      forceClosedAt: closed ? now : null,
      updatedAt: Math.max(now, child.controls.updatedAt),
    },
  }));

/** A child stays listed as being erased until this ends, so an erasure that is cut short can be finished later. */
export async function eraseRecords(uid, childIds) {
  for (const childId of childIds) {
    await db.recursiveDelete(childRef(uid, childId));
    await forgetConversations(uid);
    await parentRef(uid).update({ erasingChildIds: FieldValue.arrayRemove(childId) });
  }
}

/** The child's own document goes first: without it no upload is accepted, so nothing can be written back. */
export async function removeChild(uid, childId) {
  const erasing = await db.runTransaction(async (transaction) => {
    const { childIds, erasingChildIds } = parentOf(await transaction.get(parentRef(uid)));
    if (!childIds.includes(childId)) return erasingChildIds;
    transaction.delete(childRef(uid, childId));
    transaction.update(parentRef(uid), {
      childIds: FieldValue.arrayRemove(childId),
      erasingChildIds: FieldValue.arrayUnion(childId),
    });
    return [...erasingChildIds, childId];
  });
  await eraseRecords(uid, erasing);
}
