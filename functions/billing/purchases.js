import { error as logError } from 'firebase-functions/logger';
import { documentsOf } from '../api/families.js';
import { db } from '../api/firebase.js';
import { Refusal } from '../api/refusal.js';
import { DAY_MS, MINUTE_MS } from '../core/days.js';
import { purchaseRef, savePurchase } from './ledger.js';
import { openStore } from './stores.js';

const RETRY_MS = 20 * MINUTE_MS;
// Both stores go on trying a failed payment for this long.
const WATCH_ENDED_MS = 60 * DAY_MS;
const CHECKED_AT_ONCE = 20;

/** An active purchase is checked daily and at its expiry; any other ever more rarely, and at last no more. */
function nextCheck({ expiresAt, endedAt }, now) {
  if (endedAt === null) return Math.min(now + DAY_MS, expiresAt ?? Infinity);
  const idle = now - endedAt;
  return idle > WATCH_ENDED_MS ? null : now + Math.min(DAY_MS, Math.max(RETRY_MS, idle));
}

async function record(ref, { uid, store, productId, endedAt: endedBefore }, found, now) {
  const { reference, expiresAt, renews, acknowledge } = found;
  const state = found.state === 'active' && expiresAt !== null && expiresAt <= now ? 'expired' : found.state;
  const endedAt = state === 'active' ? null : (endedBefore ?? now);
  const checkAt = acknowledge ? now + RETRY_MS : nextCheck({ expiresAt, endedAt }, now);
  await savePurchase(ref, { uid, store, productId, reference, state, expiresAt, renews, endedAt, checkAt });
  // Only what is recorded is acknowledged. If this fails, the early check tries again.
  await acknowledge?.().catch((error) => logError('A purchase was not acknowledged', error));
  return state;
}

/** Gives the purchase's state: active, pending, expired or refunded. */
export async function redeem(uid, { store, productId, proof }, now) {
  const found = await openStore(store)
    .verify(productId, proof)
    .catch((error) => {
      logError('A purchase could not be verified', error);
      throw new Refusal('storeUnreachable');
    });
  if (!found) throw new Refusal('proofInvalid');
  return record(purchaseRef(store, found.id), { uid, store, productId }, found, now);
}

/** Only the store's word ends a membership early: an outage or a wrong setting takes nothing away. */
async function recheck(document, now) {
  const known = document.data();
  try {
    const found = await openStore(known.store).lookUp(known.productId, known.reference);
    await record(document.ref, known, found ?? known, now);
  } catch (error) {
    logError(`Purchase ${document.id} could not be checked`, error);
    await document.ref.update({ checkAt: now + RETRY_MS });
  }
}

/** One family's purchases write the same entitlements, so they take turns. */
async function recheckInTurn(documents, now) {
  for (const document of documents) await recheck(document, now);
}

export async function recheckFamily(uid, now) {
  const watched = (await documentsOf(uid, 'purchases')).docs.filter((purchase) => purchase.get('checkAt'));
  await recheckInTurn(watched, now);
}

/** Picks up renewals and refunds. Each check moves its purchase out of the query. */
export async function recheckDue(now) {
  const due = db.collection('purchases').where('checkAt', '<=', now).limit(CHECKED_AT_ONCE);
  for (let page = await due.get(); !page.empty; page = await due.get()) {
    const families = {};
    for (const document of page.docs) (families[document.get('uid')] ??= []).push(document);
    await Promise.all(Object.values(families).map((documents) => recheckInTurn(documents, now)));
  }
}
