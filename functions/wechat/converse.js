import { addChild, listChildren } from '../api/children.js';
import { readAccount } from '../api/families.js';
import { dropGuardian, redeemLinkCode, tagOf } from '../api/guardians.js';
import { CHINA_ZONE, dayOf, MINUTE_MS, yearOf } from '../core/days.js';
import { AVATAR_IDS } from '../core/forms.js';
import { commandChildren } from './childCommands.js';
import { chosenFrom, understand } from './understand.js';
import { membershipText, SAY } from './wording.js';

const GUESSES_ALLOWED = 5;
const GUESS_MEMORY_MS = 60 * MINUTE_MS;
const QUESTION_LIFE_MS = 5 * MINUTE_MS;

async function link({ transaction, senderId, sender, now }, code) {
  const missedAt = sender.missedAt.filter((time) => now - time < GUESS_MEMORY_MS);
  if (missedAt.length >= GUESSES_ALLOWED)
    return { reply: SAY.tooManyGuesses(Math.ceil((missedAt[0] + GUESS_MEMORY_MS - now) / MINUTE_MS)) };
  const uid = await redeemLinkCode(transaction, code, senderId, now);
  if (!uid) return { reply: SAY.wrongCode, sender: { missedAt: [...missedAt, now] } };
  return {
    reply: SAY.linked(await listChildren(uid), tagOf(senderId)),
    sender: { uid, linkedAt: now, forgetAt: null },
  };
}

const unlink = ({ transaction, senderId, sender, now }) =>
  sender.uid && dropGuardian(transaction, senderId, sender, now);

async function add({ transaction, uid, now }, { nickname, birthYear, age }, children) {
  const profile = {
    nickname,
    birthYear: birthYear ?? yearOf(dayOf(now, CHINA_ZONE)) - age,
    avatarId: AVATAR_IDS.find((id) => children.every(({ avatarId }) => avatarId !== id)),
  };
  if (children.some((child) => child.nickname === nickname)) return { reply: SAY.alreadyAdded(nickname) };
  return { reply: SAY.added(await addChild(uid, profile, now, transaction)) };
}

const FAMILY_COMMANDS = {
  add,
  link: () => ({ reply: SAY.alreadyLinked }),
  unlink: async (chat) => ({ reply: SAY.unlinked, sender: await unlink(chat) }),
  help: ({ senderId }) => ({ reply: SAY.help(tagOf(senderId)) }),
  membership: async ({ uid, now }) => ({ reply: membershipText((await readAccount(uid)).entitlements, now) }),
  explain: (_chat, { topic }) => ({ reply: SAY.howTo[topic] }),
  unknown: (_chat, _command, children) => ({ reply: SAY.unknown(children) }),
};

async function hearGuardian(chat, text) {
  const children = await listChildren(chat.uid);
  const { question } = chat.sender;
  if (question && chat.now - question.askedAt <= QUESTION_LIFE_MS) {
    const chosen = chosenFrom(
      text,
      question.childIds.map((id) => children.find((child) => child.id === id)),
    );
    if (chosen) return { reply: await commandChildren(chat, question.command, chosen) };
  }

  const { command, named = children, everyone } = understand(text, children);
  if (command.type in FAMILY_COMMANDS) {
    // A slip in answering leaves the question open.
    return {
      ...(command.type === 'unknown' && { sender: { question } }),
      ...(await FAMILY_COMMANDS[command.type](chat, command, children)),
    };
  }
  if (named.length === 0) return { reply: SAY.noChildren };
  if (named.length === 1 || everyone) return { reply: await commandChildren(chat, command, named) };
  return {
    reply: SAY.whichChild(named),
    sender: { question: { command, childIds: named.map(({ id }) => id), askedAt: chat.now } },
  };
}

/** Carries out one message in `chat.transaction`. Gives the `reply`, and what changes about the `sender`. */
export async function converse(chat) {
  const { Event, EventKey, Content } = chat.message;
  if (Event === 'unsubscribe') return { reply: null, sender: await unlink(chat) };
  if (Event === 'subscribe') return { reply: SAY.welcome };
  // A menu item's key is the words that a parent would type.
  const text = Event === 'CLICK' ? EventKey : Content;
  if (text === undefined) return { reply: SAY.textOnly };
  if (chat.uid) return hearGuardian(chat, text);
  const { command } = understand(text, []);
  return command.type === 'link' ? link(chat, command.code) : { reply: SAY.notLinked };
}
