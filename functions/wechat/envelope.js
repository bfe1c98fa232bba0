import { timingSafeEqual } from 'node:crypto';
import { decrypt, encrypt, getSignature } from '@wecom/crypto';
import { XMLBuilder, XMLParser } from 'fast-xml-parser';
import { MINUTE_MS } from '../core/days.js';

export const FRESH_MS = 5 * MINUTE_MS;

// Every value stays a string, because a MsgId has 64 bits.
const parser = new XMLParser({ parseTagValue: false, processEntities: false });
const builder = new XMLBuilder({ cdataPropName: 'cdata' });

/** What is not WeChat's XML has no fields. */
export function fromXml(text) {
  try {
    return { ...parser.parse(text).xml };
  } catch {
    return {};
  }
}

export function toXml(fields) {
  const quoted = Object.entries(fields).map(([name, value]) => [
    name,
    typeof value === 'string' ? { cdata: value } : value,
  ]);
  return builder.build({ xml: Object.fromEntries(quoted) });
}

/** Whether WeChat signed this just now. A URL check has no `encrypted` part. */
export function isSigned({ token }, { signature, timestamp, nonce, encrypted = '' }, now) {
  if (![signature, timestamp, nonce, encrypted].every((part) => typeof part === 'string')) return false;
  const [given, expected] = [signature, getSignature(token, timestamp, nonce, encrypted)].map((hex) =>
    Buffer.from(hex),
  );
  return (
    given.length === expected.length && timingSafeEqual(given, expected) && Math.abs(now - timestamp * 1000) <= FRESH_MS
  );
}

/** The text inside, or null if it was sealed with another key or for another account. */
export function unseal({ aesKey, appId }, encrypted) {
  try {
    const { message, id } = decrypt(aesKey, encrypted);
    return id === appId ? message : null;
  } catch {
    return null;
  }
}

export function seal({ token, aesKey, appId }, text, { timestamp, nonce, random }) {
  const Encrypt = encrypt(aesKey, text, appId, random);
  return {
    Encrypt,
    MsgSignature: getSignature(token, timestamp, nonce, Encrypt),
    TimeStamp: Number(timestamp),
    Nonce: nonce,
  };
}
