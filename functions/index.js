import { setGlobalOptions } from 'firebase-functions/v2';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { onRequest } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { handleRequest } from './api/handleRequest.js';
import { recheckDue } from './billing/purchases.js';
import { STORE_SECRETS } from './billing/stores.js';
import { WECHAT_SECRETS } from './wechat/account.js';

// The emulator reaches for nothing outside: neither Secret Manager nor a push service.
const emulated = process.env.FUNCTIONS_EMULATOR === 'true';
const secrets = (names) => (emulated ? [] : names);

setGlobalOptions({ region: 'asia-east2' });

export const api = onRequest(
  { cors: true, memory: '512MiB', timeoutSeconds: 300, secrets: secrets(STORE_SECRETS) },
  handleRequest,
);

export const renewals = onSchedule(
  { schedule: 'every 10 minutes', timeoutSeconds: 540, secrets: secrets(STORE_SECRETS) },
  () => recheckDue(Date.now()),
);

// Every function loads this file, so the others import their code on first use and keep it out of the API's cold start.
export const wechat = onRequest({ secrets: secrets(WECHAT_SECRETS) }, async (request, response) => {
  const { handleCallback } = await import('./wechat/handleCallback.js');
  await handleCallback(request, response);
});

export const push = onDocumentWritten(
  { document: 'parents/{uid}/children/{childId}/signals/lock', secrets: secrets(['APNS_KEY']) },
  async ({ params, data }) => {
    if (emulated || !data.after.exists) return;
    const { wakeDevices } = await import('./push/wakeDevices.js');
    await wakeDevices(params.uid);
  },
);
