import { NUMBER, numberOf } from './amounts.js';
import { commandIn } from './phrases.js';

const LONGEST_COMMAND = 200;
const UNKNOWN = { command: { type: 'unknown' } };
const ORDERS = ['limit', 'pace', 'close', 'unlock', 'unlink', 'add', 'rename'];

const GAP = '[\\s,，:：、]';
const EVERYONE = /(?:全部|所有)的?(?:孩子|人)?都?|(?:两个|大家|孩子们)?都/;
const ADD = new RegExp(`^(?:添加|新增)(?:一个)?(?:孩子|小孩)?${GAP}*(.*)$`, 's');
const NAME_AND_AGE = new RegExp(
  `^(.+?)${GAP}*(?:([\\d０-９]{4})\\s*年?(?:出?生)?|([\\d０-９]+|[一二两三四五六七八九十]+)\\s*周?岁半?)$`,
  's',
);
const RENAME = new RegExp(`^(.*?)(?:改名字?|(?:名字|昵称)改)(?:([为成叫])|${GAP}|$)${GAP}*(.*)$`, 's');

/** Drops width, case, spaces and punctuation, except between digits: 1:20 must not become 120. */
const tidy = (text) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, (gap, at, whole) =>
      /^\d\d$/.test(whole[at - 1] + whole[at + gap.length]) ? gap : '',
    );

const explain = (topic) => ({ command: { type: 'explain', topic } });
const unquoted = (name) => name.replace(/^[“"「](.+)[”"」]$/s, '$1');
const sameName = (a, b) => (tidy(a) || a.trim()) === (tidy(b) || b.trim());
const called = (name, children) => children.filter((child) => child && sameName(child.nickname, name));

function readLink(text) {
  const [, code] = /^(?:绑定码?是?)?([a-z\d]{6})$/.exec(tidy(text).replace(/[\s-]/g, '')) ?? [];
  return code && { command: { type: 'link', code: code.toUpperCase() } };
}

function readAdd(text) {
  const [, details] = ADD.exec(text) ?? [];
  if (details === undefined) return null;
  const [, name, year, age] = NAME_AND_AGE.exec(details) ?? [];
  if (!name) return explain('add');
  const born = year ? { birthYear: numberOf(tidy(year)) } : { age: numberOf(tidy(age)) };
  return { command: { type: 'add', nickname: unquoted(name), ...born } };
}

function readRename(text, children) {
  const [, before, linkWord, after] = RENAME.exec(text) ?? [];
  if (before === undefined) return null;
  const renaming = (named, name) =>
    name && named?.length !== 0 ? { command: { type: 'rename', nickname: unquoted(name) }, named } : explain('rename');
  if (before) return renaming(called(before.replace(/^[把给]|的$/g, ''), children), after);
  const [first, ...rest] = after.split(new RegExp(`${GAP}+`));
  return linkWord || rest.length === 0 ? renaming(undefined, after) : renaming(called(first, children), rest.join(' '));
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
  const text = typed.trim().replace(/[\s。.!！~～]+$/, '');
  const reading =
    readAdd(text) || readRename(text, children) || readPhrase(text, children) || readLink(text) || UNKNOWN;
  return /[?？吗]$/.test(text) && ORDERS.includes(reading.command.type) ? UNKNOWN : reading;
}

/** The answer to "which child?": a number, a name or all of them. A child since deleted is undefined in `offered`. */
export function chosenFrom(typed, offered) {
  const words = tidy(typed);
  if (EVERYONE.exec(words)?.[0] === words) return offered.filter(Boolean);
  const [, number] = new RegExp(`^第?(${NUMBER})[个号]?$`).exec(words) ?? [];
  const chosen = [...new Set([number && offered[numberOf(number) - 1], ...called(typed, offered)])].filter(Boolean);
  return chosen.length === 1 ? chosen : null;
}
