import { randomBytes, randomUUID } from 'node:crypto';
import WechatCrypto from 'wechat-crypto';
import { functionUrl } from '../../api/testing/emulators.js';
import { LOCAL_ACCOUNT } from '../account.js';

// WeChat's side of the protocol. It shares neither cipher nor XML code with the server, so each checks the other.
const CDATA = /<!\[CDATA\[(.*?)]]>/gs;
const element = ([name, value]) =>
  `<${name}>${typeof value === 'string' ? `<![CDATA[${value.replaceAll(']]>', ']]]]><![CDATA[>')}]]>` : value}</${name}>\n`;
export const xmlOf = (fields) => `<xml>${Object.entries(fields).map(element).join('')}</xml>`;
const fieldOf = (xml, name) => new RegExp(`<${name}>(.*)</${name}>`, 's').exec(xml)[1].replace(CDATA, '$1');

const cipherOf = ({ token, aesKey, appId }) => new WechatCrypto(token, aesKey, appId);
const secondsNow = () => Math.floor(Date.now() / 1000);

/** A safe-mode post as `{ query, body }`. */
export function sealedPost(message, { timestamp = secondsNow(), ...otherAccount } = {}) {
  const cipher = cipherOf({ ...LOCAL_ACCOUNT, ...otherAccount });
  const nonce = String(randomBytes(4).readUInt32BE());
  const Encrypt = cipher.encrypt(xmlOf(message));
  return {
    query: {
      signature: cipher.getSignature(timestamp, nonce, ''),
      timestamp: String(timestamp),
      nonce,
      openid: message.FromUserName,
      encrypt_type: 'aes',
      msg_signature: cipher.getSignature(timestamp, nonce, Encrypt),
    },
    body: xmlOf({ ToUserName: message.ToUserName, Encrypt }),
  };
}

export const deliver = ({ query, body }) =>
  fetch(`${functionUrl('wechat')}?${new URLSearchParams(query)}`, {
    method: 'POST',
    headers: { 'Content-Type': 'text/xml' },
    body,
  });

async function replyTo(openId, response) {
  const body = await response.text();
  if (!response.ok) throw new Error(`The official account answered ${response.status}: ${body}`);
  if (body === 'success') return null;
  const cipher = cipherOf(LOCAL_ACCOUNT);
  const [encrypted, signature, timestamp, nonce] = ['Encrypt', 'MsgSignature', 'TimeStamp', 'Nonce'].map((name) =>
    fieldOf(body, name),
  );
  const { message, id } = cipher.decrypt(encrypted);
  const genuine = signature === cipher.getSignature(timestamp, nonce, encrypted) && id === LOCAL_ACCOUNT.appId;
  if (!genuine || fieldOf(message, 'ToUserName') !== openId) throw new Error(`WeChat would drop this reply: ${body}`);
  return fieldOf(message, 'Content');
}

/** Someone on WeChat, writing to the emulator's official account. Sending gives the reply's text, or null. */
export function wechatUser(openId = randomUUID()) {
  const message = (fields) => ({ ToUserName: 'gh_ziya', FromUserName: openId, CreateTime: secondsNow(), ...fields });
  const text = (Content) => message({ MsgType: 'text', Content, MsgId: randomBytes(8).readBigUInt64BE() });
  const send = async (fields) => replyTo(openId, await deliver(sealedPost(fields)));
  return {
    message,
    text,
    send,
    say: (words) => send(text(words)),
    cause: (Event, EventKey = '') => send(message({ MsgType: 'event', Event, EventKey })),
  };
}

export async function linkedGuardian(family) {
  const guardian = wechatUser();
  await guardian.say((await family.call('createLinkCode')).linkCode.code);
  return guardian;
}
