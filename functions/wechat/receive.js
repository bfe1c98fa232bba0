import { db, hashedId } from '../api/firebase.js';
import { asStranger, senderRef } from '../api/guardians.js';
import { Refusal } from '../api/refusal.js';
import { converse } from './converse.js';
import { FRESH_MS } from './envelope.js';
import { clipped, refusalText, SAY } from './wording.js';

// A receipt outlives the signature of the message that it answers, even with WeChat's clock running ahead.
const RECEIPT_LIFE_MS = 2 * FRESH_MS;
const MOST_RECEIPTS = 40;
const HEARD_EVENTS = ['subscribe', 'unsubscribe', 'CLICK'];

const keyOf = ({ MsgId, CreateTime, Event, EventKey }) => MsgId ?? [CreateTime, Event, EventKey].join();

/**
 * The reply to a verified message, or null for none. Its effect and its receipt are one transaction, so a repeat
 * gets the same reply and does nothing.
 */
export async function receive(message, now) {
  if (message.MsgType === 'event' && !HEARD_EVENTS.includes(message.Event)) return null;
  const ref = senderRef(hashedId(message.FromUserName));
  const key = keyOf(message);

  return db.runTransaction(async (transaction) => {
    const sender = (await transaction.get(ref)).data() ?? {
      ...asStranger(now),
      question: null,
      missedAt: [],
      receipts: [],
    };
    sender.receipts = sender.receipts.filter(({ at }) => now - at <= RECEIPT_LIFE_MS);
    const earlier = sender.receipts.find((receipt) => receipt.key === key);
    if (earlier) return earlier.reply;
    if (sender.receipts.length >= MOST_RECEIPTS && !(message.Event === 'unsubscribe' && sender.uid)) return SAY.tooFast;

    const outcome = await converse({ transaction, senderId: ref.id, sender, uid: sender.uid, message, now }).catch(
      (error) => {
        if (error instanceof Refusal) return { reply: refusalText(error) };
        throw error;
      },
    );
    const reply = outcome.reply && clipped(outcome.reply);
    const changed = { ...sender, question: null, ...outcome.sender };
    transaction.set(ref, {
      ...changed,
      ...(!changed.uid && asStranger(now)),
      receipts: [...changed.receipts, { key, at: now, reply }],
    });
    return reply;
  });
}
