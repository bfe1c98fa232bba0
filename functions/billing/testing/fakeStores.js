import { generateKeyPairSync, KeyObject, randomInt, randomUUID, webcrypto } from 'node:crypto';
import { once } from 'node:events';
import { X509CertificateGenerator } from '@peculiar/x509';
import express from 'express';
import jwt from 'jsonwebtoken';

const APP_ID = 'app.ziya.shizi';
const ES256 = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const pem = ({ privateKey }) => privateKey.export({ type: 'pkcs8', format: 'pem' });

/** A certificate from `issuer`, or a self-signed one, with `sign` to make a JWS as Apple does. */
export async function newSigner(subject, issuer) {
  const { publicKey, privateKey } = await webcrypto.subtle.generateKey(ES256, true, ['sign', 'verify']);
  const signedBy = issuer ?? { subject, privateKey, x5c: [] };
  const certificate = await X509CertificateGenerator.create(
    { subject, publicKey, issuer: signedBy.subject, signingKey: signedBy.privateKey, signingAlgorithm: ES256 },
    webcrypto,
  );
  const x5c = [certificate.toString('base64'), ...signedBy.x5c];
  const sign = (payload) => jwt.sign(payload, KeyObject.from(privateKey), { algorithm: 'ES256', header: { x5c } });
  return { subject, privateKey, x5c, sign };
}

async function fakeAppStore(app) {
  const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const authority = await newSigner('CN=Store authority');
  const signer = await newSigner('CN=Receipt signing', authority);
  const sales = new Map();

  app.get('/:environment/inApps/v1/:kind/:id', ({ params, headers }, response) => {
    const claims = { audience: 'appstoreconnect-v1', issuer: 'ISSUER', complete: true };
    const { header, payload } = jwt.verify(headers.authorization.slice('Bearer '.length), apiKey.publicKey, claims);
    if (header.kid !== 'KEY' || payload.bid !== APP_ID) return response.sendStatus(401);
    const { environment, status, renewal, ...transaction } = sales.get(params.id) ?? {};
    if (environment !== params.environment) return response.status(404).json({ errorCode: 4040010 });
    const signedTransactionInfo = signer.sign(transaction);
    if (params.kind === 'transactions') return response.json({ signedTransactionInfo });
    const last = { status, signedTransactionInfo, signedRenewalInfo: signer.sign(renewal) };
    response.json({ data: transaction.expiresDate ? [{ lastTransactions: [last] }] : [] });
  });

  function sell(productId, fields) {
    const id = String(randomInt(2 ** 47));
    const sale = {
      environment: 'Production',
      status: 1,
      renewal: { autoRenewStatus: 1 },
      bundleId: APP_ID,
      transactionId: id,
      originalTransactionId: id,
      productId: `ziya.${productId}`,
      ...fields,
    };
    sales.set(id, sale);
    return { sale, body: { store: 'apple', productId, proof: signer.sign(sale) } };
  }

  const env = {
    APP_STORE_KEY: pem(apiKey),
    APP_STORE_KEY_ID: 'KEY',
    APP_STORE_ISSUER_ID: 'ISSUER',
    APP_STORE_BUNDLE_ID: APP_ID,
  };
  return { env, sell, authority, signer };
}

function fakePlay(app) {
  const accountKey = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const account = { client_email: 'billing@example.com', private_key: pem(accountKey) };
  const accessToken = randomUUID();
  const sales = new Map();

  app.post('/token', express.urlencoded({ extended: false }), ({ body }, response) => {
    const { scope } = jwt.verify(body.assertion, accountKey.publicKey, { issuer: account.client_email });
    if (!scope.endsWith('/androidpublisher') || !body.grant_type.endsWith('jwt-bearer'))
      return response.sendStatus(400);
    response.json({ access_token: accessToken, expires_in: 3600 });
  });
  app.use(`/androidpublisher/v3/applications/${APP_ID}/purchases`, ({ method, path, headers }, response) => {
    if (headers.authorization !== `Bearer ${accessToken}`) return response.sendStatus(401);
    const answer = sales.get(`${method} ${path}`);
    return answer ? answer(response) : response.status(400).json({ error: { message: 'Invalid Value' } });
  });

  function sell(productId, fields) {
    const token = randomUUID();
    const [readAt, acknowledgeAt, acknowledged] =
      productId === 'monthly'
        ? ['subscriptionsv2', 'subscriptions/ziya.monthly', 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED']
        : ['products/ziya.lifetime', 'products/ziya.lifetime', 1];
    const sale = { ...fields };
    sales.set(`GET /${readAt}/tokens/${token}`, (response) => response.json(sale));
    sales.set(`POST /${acknowledgeAt}/tokens/${token}:acknowledge`, (response) => {
      sale.acknowledgementState = acknowledged;
      response.sendStatus(204);
    });
    return { sale, body: { store: 'google', productId, proof: token } };
  }

  return { env: { PLAY_SERVICE_ACCOUNT: JSON.stringify(account), PLAY_PACKAGE_NAME: APP_ID }, sell };
}

/**
 * A stand-in for both stores' server APIs on this machine. `sell` gives the `body` that the app would send, and the
 * `sale`, which a test changes to renew or refund it. Requests for which `isDown` holds get a 503.
 */
export async function startFakeStores() {
  const app = express().use((request, response, next) => (stores.isDown(request) ? response.sendStatus(503) : next()));
  const server = app.listen(0, '127.0.0.1');
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  const stores = {
    apple: await fakeAppStore(app),
    google: fakePlay(app),
    isDown: () => false,
    addresses: {
      appStore: `${url}/Production`,
      appStoreSandbox: `${url}/Sandbox`,
      play: url,
      playSignIn: `${url}/token`,
    },
    close: () => server.close().closeAllConnections(),
  };
  return stores;
}
