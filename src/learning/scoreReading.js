import { HAN_RANGE, hanOf } from '../utils/han.js';
import { stripTone, withTone } from '../utils/pinyin.js';
import { SOUND_TABLE } from './soundTable.js';

export const MATCH = 100;
export const WRONG_TONE = 60;

const LONGEST_WORD = 4;
/** A recogniser cannot tell 她们 from 他们; in anything longer it has the context to choose. */
const LONGEST_WORD_BY_SOUND = 2;
const LONGEST_TRANSCRIPT = 80;

const DIGITS = '零一二三四五六七八九';
const NUMBER_NAMES = { 2: '二两', 10: '十', 100: '百', 1000: '千', 10000: '万', 100000000: '亿' };
const TOKEN = new RegExp(`[${HAN_RANGE}]|[a-züà-ǜ]+[0-5]?|10+|[0-9]`, 'g');

const rows = SOUND_TABLE.split('\n');
const soundsOf = (glyph) => rows.filter((row) => row.includes(glyph)).map((row) => row.split(' ')[0]);

/** One spoken syllable: the characters that it may be written with, and the ways that it may have sounded. */
function syllableOf(token) {
  const glyphs = /^\d/.test(token) ? (NUMBER_NAMES[token] ?? DIGITS[token]) : hanOf(token)[0];
  if (glyphs) return { glyphs, sounds: [...glyphs].flatMap(soundsOf) };
  const [, letters, tone] = token.replace(/v/g, 'ü').match(/^(.+?)\1*(\d?)$/);
  return { glyphs: '', sounds: [tone ? withTone(stripTone(letters), Number(tone) || 5) : letters] };
}

function syllablesOf(transcript) {
  const tokens = transcript.slice(0, LONGEST_TRANSCRIPT).normalize('NFKC').toLowerCase().match(TOKEN) ?? [];
  return [...new Set(tokens)].map(syllableOf);
}

function scoreSyllables(syllables, glyph, pinyin) {
  const isWritten = ({ glyphs }) => glyphs.includes(glyph);
  const soundsRight = ({ sounds }) => sounds.includes(pinyin);
  const soundsNear = ({ sounds }) => sounds.some((sound) => stripTone(sound) === stripTone(pinyin));
  const onlyThatSyllable = syllables.every(soundsNear);

  if (syllables.length <= LONGEST_WORD && syllables.some(isWritten)) return MATCH;
  if ((onlyThatSyllable || syllables.length <= LONGEST_WORD_BY_SOUND) && syllables.some(soundsRight)) return MATCH;
  return onlyThatSyllable ? WRONG_TONE : 0;
}

/** The best score among the recogniser's alternatives: 100, 60 for the wrong tone, 0, or null if nothing was said. */
export function scoreReading({ heard, glyph, pinyin }) {
  const spoken = (heard ?? []).map(syllablesOf).filter((syllables) => syllables.length > 0);
  if (spoken.length === 0) return null;
  return Math.max(...spoken.map((syllables) => scoreSyllables(syllables, glyph, pinyin)));
}
