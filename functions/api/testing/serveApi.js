import { once } from 'node:events';
import express from 'express';
import { handleRequest } from '../handleRequest.js';

/**
 * Serves the API in this process, on the Auth and Firestore emulators. Like a deployed instance it takes many calls
 * at once, where the Functions emulator would start a process for each.
 */
export async function serveApi() {
  const keepRawBody = (request, _response, bytes) => (request.rawBody = bytes);
  const server = express()
    .use(express.json({ limit: '10mb', verify: keepRawBody }), handleRequest)
    .listen(0, '127.0.0.1');
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => server.close().closeAllConnections() };
}
