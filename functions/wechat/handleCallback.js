import { error as logError } from 'firebase-functions/logger';
import * as z from 'zod/mini';
import { accountFrom, WECHAT_SECRETS } from './account.js';
import { fromXml, isSigned, seal, toXml, unseal } from './envelope.js';
import { receive } from './receive.js';

const MAX_BODY_BYTES = 32 * 1024;

const optional = z.optional(z.string());
const messageRule = z.object({
  ToUserName: z.string(),
  FromUserName: z.string().check(z.minLength(1)),
  CreateTime: z.string(),
  MsgType: z.string(),
  MsgId: optional,
  Content: optional,
  Event: optional,
  EventKey: optional,
});

/** Gives `[status, body]`. Only safe mode is accepted: plain mode's signature does not cover the body. */
export async function answerCallback({ method, query, rawBody = '' }, account, now) {
  if (!account) return [503, `Set ${WECHAT_SECRETS.join(', ')}.`];
  const { signature, msg_signature: bodySignature, timestamp, nonce, echostr } = query;
  if (method === 'GET')
    return isSigned(account, { signature, timestamp, nonce }, now)
      ? [200, String(echostr)]
      : [401, 'Bad or stale signature.'];
  if (method !== 'POST') return [405, 'Use GET or POST.'];
  if (rawBody.length > MAX_BODY_BYTES) return [413, 'The body is too large.'];

  const { Encrypt: encrypted } = fromXml(rawBody.toString());
  if (!encrypted) return [400, 'Only safe mode is accepted.'];
  if (!isSigned(account, { signature: bodySignature, timestamp, nonce, encrypted }, now))
    return [401, 'Bad or stale signature.'];
  const text = unseal(account, encrypted);
  if (text === null) return [401, 'Wrong EncodingAESKey or AppID.'];
  const { data: message } = messageRule.safeParse(fromXml(text));
  if (!message) return [400, 'Not an XML message.'];

  const Content = await receive(message, now);
  if (Content === null) return [200, 'success'];
  const CreateTime = Math.floor(now / 1000);
  const reply = {
    ToUserName: message.FromUserName,
    FromUserName: message.ToUserName,
    CreateTime,
    MsgType: 'text',
    Content,
  };
  return [200, toXml(seal(account, toXml(reply), { timestamp: String(CreateTime), nonce }))];
}

export async function handleCallback(request, response) {
  const [status, body] = await answerCallback(request, accountFrom(process.env), Date.now()).catch((error) => {
    logError('wechat', error);
    return [500, 'The message could not be handled.'];
  });
  response.status(status).type('text/plain').send(body);
}
