import { setGlobalOptions } from 'firebase-functions/v2';
import { onRequest } from 'firebase-functions/v2/https';
import { handleRequest } from './api/handleRequest.js';

setGlobalOptions({ region: 'asia-east2' });

export const api = onRequest({ cors: true, memory: '512MiB', timeoutSeconds: 300 }, handleRequest);
