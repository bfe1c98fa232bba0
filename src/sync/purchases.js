import { create } from 'zustand';
import { billingService } from '../services/billing';
import { failure } from '../services/failure';
import { buyer } from '../stores/buyer';
import { getUid, hasMembership } from '../stores/family';
import { inBackground } from './exchange';
import { request } from './request';

const ENDED = { expired: 'purchaseExpired', refunded: 'purchaseRefunded' };

/** Purchases that the store still holds open: awaiting payment, or paid and not yet recorded by the server. */
export const useUnfinishedPurchases = create(() => []);

async function findUnfinished() {
  const unfinished = (await billingService.getPurchases()).filter(({ finished }) => !finished);
  const areOurs = getUid() && [null, getUid()].includes(buyer.get());
  useUnfinishedPurchases.setState(areOurs ? unfinished : [], true);
  return useUnfinishedPurchases.getState();
}

async function releaseBuyer() {
  if ((await findUnfinished()).length === 0 && buyer.get() === getUid()) await buyer.set(undefined);
}

/** The store is the queue: a purchase is finished there only once the server has it. */
async function deliver(purchase) {
  const { store, productId, proof } = purchase;
  const { state } = await request('redeemPurchase', { store, productId, proof }).catch(async (error) => {
    if (error.code === 'purchaseTaken') await billingService.finish(purchase);
    throw error;
  });
  if (state !== 'pending') await billingService.finish(purchase);
  if (state in ENDED) throw failure(ENDED[state]);
}

/** One failure does not hold up the others. Gives the first. */
async function deliverEach(purchases) {
  const results = await Promise.allSettled(purchases.filter(({ pending }) => !pending).map(deliver));
  await releaseBuyer();
  return results.find(({ status }) => status === 'rejected')?.reason;
}

export const deliverPurchases = inBackground(async () => {
  const unfinished = await findUnfinished();
  return unfinished.length === 0 || !(await deliverEach(unfinished));
});

export const retryPurchases = () => useUnfinishedPurchases.getState().length > 0 && deliverPurchases();

/** Gives 'purchased', 'pending' or 'cancelled'. Nobody is asked to pay while the server is out of reach. */
export async function buy(productId) {
  await request('family');
  await buyer.set(getUid());
  const outcome = await billingService.purchase(productId).finally(releaseBuyer);
  const held = outcome === 'purchased' ? await billingService.getPurchases() : [];
  const problem = await deliverEach(held.filter((purchase) => purchase.productId === productId));
  if (problem) throw problem;
  return outcome;
}

/** Gives 'restored' or 'nothing'. The account's own membership counts, whatever this device's store says. */
export async function restore() {
  const problem = await billingService.restore().then(deliverEach, (error) => error);
  await request('refreshMembership');
  if (hasMembership()) return 'restored';
  if (problem) throw problem;
  return 'nothing';
}
