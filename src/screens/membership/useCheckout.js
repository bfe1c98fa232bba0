import { useState } from 'react';
import { useRequest } from '../../components/useRequest';
import { buy, restore, useUnfinishedPurchases } from '../../sync/purchases';

/** Buying and restoring, one at a time. `outcome` is how the last one ended, or what is still under way. */
export function useCheckout(entitlement) {
  const { busy, problem, send } = useRequest();
  const [last, setLast] = useState({});
  const unfinished = useUnfinishedPurchases().find(({ productId }) => productId !== entitlement?.productId);

  function run(action, work, productId) {
    setLast({ action, productId });
    return send(async () => setLast({ productId, outcome: await work(productId) }));
  }

  // A purchase that was pending, or could not be delivered, may come through at any time.
  const cameThrough = Boolean(entitlement) && last.productId === entitlement.productId;
  const waiting = unfinished && (unfinished.pending ? 'pending' : 'unsent');
  return {
    running: busy ? last.action : null,
    outcome: busy ? null : (waiting ?? (cameThrough ? 'purchased' : last.outcome)),
    problem: cameThrough ? null : problem,
    waiting: Boolean(waiting),
    buy: (productId) => run('buy', buy, productId),
    restore: () => run('restore', restore),
  };
}
