import { NUMBER, numberOf } from './amounts.js';
import { readAdd, readRename } from './naming.js';
import { commandIn } from './phrases.js';
import { called, tidy, withoutFaces } from './tidy.js';

const LONGEST_COMMAND = 200;
const UNKNOWN = { command: { type: 'unknown' } };
const ORDERS = ['limit', 'pace', 'close', 'unlock', 'unlink', 'add', 'rename'];

const QUESTION = /[?？❓吗嗎][^\p{L}\p{N}]*$/u;
const EVERYONE = /(?:全部|所有)的?(?:孩子|人)?都?|(?:两个|大家|孩子们)?都/;

function readLink(text) {
  const [, code] = /^(?:(?:我的)?绑定码?是?)?([a-z\d]{6})$/.exec(tidy(text).replace(/[\s-]/g, '')) ?? [];
  return code && { command: { type: 'link', code: code.toUpperCase() } };
}

/** A name counts only if the rest is then a command, so a child called 十一 or 慢慢 is not taken for a setting. */
function readPhrase(text, children) {
  const words = tidy(text);
  const readings = [
    { command: commandIn(words) },
    ...children
      .filter(({ nickname }) => tidy(nickname) && words.includes(tidy(nickname)))
      .map(({ nickname }) => ({
        command: commandIn(words.replace(tidy(nickname), '').trim()),
        named: called(nickname, children),
      }))
      .sort((a, b) => b.named[0].nickname.length - a.named[0].nickname.length),
    { command: commandIn(words.replace(EVERYONE, '')), everyone: true },
  ].filter(({ command }) => command);
  return readings.find(({ command }) => command.type !== 'explain') ?? readings[0];
}

/** Gives the `command`, with the children `named` in it or `everyone`; neither if it does not say who. */
export function understand(typed, children) {
  if (typed.length > LONGEST_COMMAND) return UNKNOWN;
  const text = withoutFaces(typed.trim()).replace(/[\s。.!！~～…]+$/, '');
  const reading =
    readAdd(text) || readRename(text, children) || readPhrase(text, children) || readLink(text) || UNKNOWN;
  return QUESTION.test(text) && ORDERS.includes(reading.command.type) ? UNKNOWN : reading;
}

/** The answer to "which child?": a number, a name or all of them. A child since deleted is undefined in `offered`. */
export function chosenFrom(typed, offered) {
  const text = withoutFaces(typed);
  const words = tidy(text);
  if (EVERYONE.exec(words)?.[0] === words) return offered.filter(Boolean);
  const [, number] = new RegExp(`^第?(${NUMBER})[个号]?$`).exec(words) ?? [];
  const chosen = [...new Set([number && offered[numberOf(number) - 1], ...called(text, offered)])].filter(Boolean);
  return chosen.length === 1 ? chosen : null;
}
