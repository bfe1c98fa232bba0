import { createHash } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

const app = initializeApp();

export const auth = getAuth(app);
export const db = getFirestore(app);

export const parentRef = (uid) => db.collection('parents').doc(uid);
export const childRef = (uid, childId) => parentRef(uid).collection('children').doc(childId);
/** A document name for an outside identifier, whatever characters it holds. */
export const hashedId = (text) => createHash('sha256').update(text).digest('hex');
export const rowsOf = (documents) =>
  Object.fromEntries(documents.filter(({ exists }) => exists).map((document) => [document.id, document.data()]));
