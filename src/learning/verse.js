import { hanOf } from '../utils/han.js';

// Clauses of one character share a line: 鹅，鹅，鹅，
const LINE = /(?:.，){2,}|[^，。！？；]+[，。！？；”’》）…—]*/g;

/** A poem as lines of `{ text, pinyin, start }`, where `start` counts the characters before the line. */
export function linesOf({ text, pinyin }) {
  const syllables = pinyin.split(' ');
  let end = 0;
  return text.match(LINE).map((line) => {
    const start = end;
    end += hanOf(line).length;
    return { text: line, pinyin: syllables.slice(start, end).join(' '), start };
  });
}

/** Pairs the lines, never across the end of a sentence. */
export function coupletsOf(lines) {
  const couplets = [];
  for (const line of lines) {
    const last = couplets.at(-1);
    if (last?.length === 1 && last[0].text.endsWith('，')) last.push(line);
    else couplets.push([line]);
  }
  return couplets;
}

/** How much of a line each round of reciting leaves showing: all but the rhyme, up to its pause, one character, none. */
export const RECITE_ROUNDS = [(length) => length - 1, (length) => Math.max(1, length - 3), () => 1, () => 0];
