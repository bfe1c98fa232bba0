import { HAN_RANGE } from '../../utils/han.js';
import { stripTone, toneOf, withTone } from '../../utils/pinyin.js';

const HAN_RUN = new RegExp(`[${HAN_RANGE}]+`, 'g');
const PAUSE = /[，。！？；：、…—,.!?;:\n]+/;
const DIGITS = '零一二三四五六七八九';
const PLACES = ['', '十', '百', '千'];
const COUNTED = /^\s*[个颗棵张本首次遍分天条块笔]/;

function numberInWords(digits) {
  if (Number(digits) === 0) return DIGITS[0];
  if (digits.length > PLACES.length) return [...digits].map((digit) => DIGITS[digit]).join('');
  return [...digits]
    .map((digit, index) => (digit === '0' ? '零' : DIGITS[digit] + PLACES[digits.length - 1 - index]))
    .join('')
    .replace(/零+/g, '零')
    .replace(/零$/, '')
    .replace(/^一十/, '十');
}

/** Numbers become their own runs, so the words around them keep their listed readings. */
const spellNumbers = (text) =>
  text.replace(/\d+/g, (digits, at) => {
    const countsTwo = digits === '2' && COUNTED.test(text.slice(at + 1)) && !/第\s*$/.test(text.slice(0, at));
    return ` ${countsTwo ? '两' : numberInWords(digits)} `;
  });

/** A third tone before another third tone is said as a second. */
const withSandhi = (syllables) =>
  syllables.map((syllable, index) => {
    const next = syllables[index + 1];
    return next && toneOf(syllable) === 3 && toneOf(next) === 3 ? withTone(stripTone(syllable), 2) : syllable;
  });

/** The syllables to play for a text, a list for each breath. Given pinyin wins over the table of readings. */
export function spokenClauses({ text, pinyin }, readings) {
  const given = pinyin?.split(' ').filter(Boolean);
  const read = given
    ? (run) => given.splice(0, run.length)
    : (run) => readings.phrases[run]?.split(' ') ?? [...run].map((glyph) => readings.chars[glyph]);
  return (given ? text : spellNumbers(text))
    .split(PAUSE)
    .map((clause) => withSandhi((clause.match(HAN_RUN) ?? []).flatMap(read).filter(Boolean)))
    .filter((clause) => clause.length > 0);
}
