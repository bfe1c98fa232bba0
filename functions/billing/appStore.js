import { X509Certificate } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { skuOf } from '../core/membership.js';
import { ADDRESSES } from './addresses.js';
import { findInStore } from './askStore.js';

const ACTIVE = 1;
const IN_GRACE_PERIOD = 4;

const certificatesOf = (signed) =>
  jwt.decode(signed, { complete: true }).header.x5c.map((text) => new X509Certificate(Buffer.from(text, 'base64')));

/** Null unless the proof is a transaction signed by the certificate that it names. */
function openProof(proof) {
  try {
    const [signer] = certificatesOf(proof);
    const { transactionId } = jwt.verify(proof, signer.publicKey, { algorithms: ['ES256'] });
    return /^\d{1,30}$/.test(transactionId) ? { signer, transactionId } : null;
  } catch {
    return null;
  }
}

/** Transaction ids can be guessed, so a proof must have the signer that Apple's own reply has, or a renewal of it. */
function isApples(signer, signedByApple) {
  const [applesSigner, authority] = certificatesOf(signedByApple);
  return signer.subject === applesSigner.subject && signer.verify(authority.publicKey);
}

function purchaseOf({ transaction, status = ACTIVE, signedRenewalInfo }) {
  const renewal = jwt.decode(signedRenewalInfo);
  const paidUp = [ACTIVE, IN_GRACE_PERIOD].includes(status);
  return {
    id: transaction.originalTransactionId,
    reference: transaction.transactionId,
    state: transaction.revocationDate ? 'refunded' : paidUp ? 'active' : 'expired',
    expiresAt: status === IN_GRACE_PERIOD ? renewal.gracePeriodExpiresDate : (transaction.expiresDate ?? null),
    renews: renewal?.autoRenewStatus === 1,
  };
}

/** The App Store Server API. A proof is StoreKit's signed transaction. */
export function appStore(env) {
  // The sandbox is asked first because production can answer 401 until the app's first release.
  const hosts = [...(env.APP_STORE_SANDBOX === 'true' ? [ADDRESSES.appStoreSandbox] : []), ADDRESSES.appStore];
  const signIn = () =>
    jwt.sign({ bid: env.APP_STORE_BUNDLE_ID }, env.APP_STORE_KEY, {
      algorithm: 'ES256',
      keyid: env.APP_STORE_KEY_ID,
      issuer: env.APP_STORE_ISSUER_ID,
      audience: 'appstoreconnect-v1',
      expiresIn: '5m',
    });

  async function newestEntry(productId, transactionId) {
    const path = `/inApps/v1/${productId === 'monthly' ? 'subscriptions' : 'transactions'}/${transactionId}`;
    let reply = null;
    for (const host of hosts) reply ??= await findInStore(host + path, signIn());
    if (!reply) return null;
    return (reply.data?.flatMap((group) => group.lastTransactions) ?? [reply])
      .map((entry) => ({ ...entry, transaction: jwt.decode(entry.signedTransactionInfo) }))
      .find(
        ({ transaction }) =>
          transaction.bundleId === env.APP_STORE_BUNDLE_ID && transaction.productId === skuOf(productId),
      );
  }

  return {
    async verify(productId, proof) {
      const opened = openProof(proof);
      const entry = opened && (await newestEntry(productId, opened.transactionId));
      return entry && isApples(opened.signer, entry.signedTransactionInfo) ? purchaseOf(entry) : null;
    },
    async lookUp(productId, transactionId) {
      const entry = await newestEntry(productId, transactionId);
      return entry ? purchaseOf(entry) : null;
    },
  };
}
