import { numberOf } from './amounts.js';
import { CLOSING, explain, OPENING } from './phrases.js';
import { called, simplified, tidy } from './tidy.js';

const GAP = '[\\s,，:：、]';
const DIGIT = '[\\d０-９]';
const NUMERAL = '[一二两三四五六七八九]';
const YEAR = `(?<year>${DIGIT}{4})\\s*(?:年(?:[\\d０-９\\s]+[月日号])*)?(?:出?生的?)?`;
const AGE = `(?<age>${DIGIT}+(?:\\.\\d)?|${NUMERAL}?十${NUMERAL}?|${NUMERAL})\\s*周?岁[半多]?`;

const ADDING = `^${OPENING}(?:添加|新增)(?:一?个)?(?:孩子|小孩)?${GAP}*(?:(?:名字|昵称)[叫是]?|叫(?!叫))?${GAP}*`;
const ADD = new RegExp(`${ADDING}(?<details>.*)$`, 'ds');
const NAME_AND_AGE = new RegExp(
  `^(?<name>[^,，岁]+?)(?:${GAP}+[男女]孩?)?${GAP}*(?:今年|年龄|出?生于)?${GAP}*(?<![\\d０-９.])(?:${YEAR}|${AGE})${CLOSING}[^\\p{L}\\p{N}]*$`,
  'du',
);
const RENAME = new RegExp(
  `^(?<before>.*?)(?:改名字?|(?:名字|昵称)改)(?:(?<linkWord>[为成叫])|${GAP}|$)${GAP}*(?<after>.*?)(?:${GAP}|吧|谢谢)*$`,
  'ds',
);

/** The pattern's named parts as they were typed, because a nickname keeps its own forms. */
function partsOf(pattern, text) {
  const places = Object.entries(pattern.exec(simplified(text))?.indices.groups ?? {});
  return Object.fromEntries(places.map(([name, place]) => [name, place && text.slice(...place)]));
}

const unquoted = (name) => name.replace(/^[“"「](.+)[”"」]$/s, '$1');

export function readAdd(text) {
  const { details } = partsOf(ADD, text);
  if (details === undefined) return null;
  const { name, year, age } = partsOf(NAME_AND_AGE, details);
  // With both a year and an age, the year would end up in the name.
  if (!name || /20\d\d/.test(tidy(name))) return { command: explain('add') };
  const born = year ? { birthYear: numberOf(tidy(year)) } : { age: Math.floor(numberOf(tidy(age))) };
  return { command: { type: 'add', nickname: unquoted(name), ...born } };
}

export function readRename(text, children) {
  const { before, linkWord, after } = partsOf(RENAME, text);
  if (before === undefined) return null;
  const renaming = (named, name) =>
    /^[^,，]+$/.test(name) && named?.length !== 0
      ? { command: { type: 'rename', nickname: unquoted(name) }, named }
      : { command: explain('rename') };
  if (before) return renaming(called(simplified(before).replace(/^(?:请|麻烦|帮我)*[把给]|的$/g, ''), children), after);
  const [first, ...rest] = after.split(new RegExp(`${GAP}+`));
  return linkWord || rest.length === 0 ? renaming(undefined, after) : renaming(called(first, children), rest.join(' '));
}
