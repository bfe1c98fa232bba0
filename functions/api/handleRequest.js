import { error as logError } from 'firebase-functions/logger';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { verifiedUid } from './caller.js';
import * as calls from './calls/index.js';
import { parseOrRefuse, Refusal } from './refusal.js';

const MAX_BODY_BYTES = 128 * 1024;
const DEFAULT_CALLS_PER_MINUTE = 30;

// Counted in each instance's memory, because a shared counter would cost every poll a write.
const routes = new Map(
  Object.entries(calls).map(([name, call]) => [
    `/${name}`,
    { ...call, limiter: new RateLimiterMemory({ points: call.perMinute ?? DEFAULT_CALLS_PER_MINUTE, duration: 60 }) },
  ]),
);

async function answer(request) {
  const route = routes.get(request.path);
  if (!route) throw new Refusal('unknownCall');
  if (request.method !== 'POST') throw new Refusal('wrongMethod');
  if (request.rawBody?.length > MAX_BODY_BYTES) throw new Refusal('tooLarge', { maxBytes: MAX_BODY_BYTES });
  const uid = await verifiedUid(request);
  await route.limiter.consume(uid).catch(({ msBeforeNext }) => {
    throw new Refusal('tooManyCalls', { retryAfterSeconds: Math.ceil(msBeforeNext / 1000) });
  });
  return route.run({ uid, body: parseOrRefuse(route.body, request.body), now: Date.now() });
}

export async function handleRequest(request, response) {
  try {
    response.json({ ...(await answer(request)), serverTime: Date.now() });
  } catch (error) {
    if (error instanceof Refusal) {
      response.status(error.status).json({ error: { code: error.code, ...error.details } });
    } else {
      logError(request.path, error);
      response.status(500).json({ error: { code: 'server' } });
    }
  }
}
