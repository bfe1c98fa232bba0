import { stripTone } from '../utils/pinyin.js';
import { shuffle } from '../utils/random.js';

const isNeutral = (pinyin) => /^[a-zü]+$/.test(pinyin);
const readingsOf = (character) => [character.pinyin, ...(character.readings ?? [])];
const picturesOf = (character) => [character.picture, character.cuePicture].filter(Boolean);
const inWordOf = (a, b) => (b.words ?? []).some((word) => word.text.includes(a.glyph));

/** What the voice says to ask for a card. A neutral tone means nothing alone, so it is heard in its word. */
export function spokenForm(card) {
  const word = isNeutral(card.pinyin) && card.words?.[0];
  return word ? { text: word.text, pinyin: word.pinyin } : { text: card.glyph, pinyin: card.pinyin };
}

/** True when any reading of one could be taken for a reading of the other. */
export function soundAlike(a, b) {
  return readingsOf(a).some((one) =>
    readingsOf(b).some((other) =>
      isNeutral(one) || isNeutral(other) ? stripTone(one) === stripTone(other) : one === other,
    ),
  );
}

const heardIn = (a, b) => spokenForm(b).text.includes(a.glyph);

const CLASHES = {
  sound: (a, b) => soundAlike(a, b) || heardIn(a, b) || heardIn(b, a),
  // Characters that make a word together (树木, 眼睛) often fit one another's picture.
  picture: (a, b) => picturesOf(a).some((name) => picturesOf(b).includes(name)) || inWordOf(a, b) || inWordOf(b, a),
  shape: () => false,
};

const cuesOf = (by) => (Array.isArray(by) ? by : [by]);

/** Whether two characters may be options of one question. `by` is a cue, or a list of cues given together. */
export function isFairPair(a, b, by) {
  return a.glyph !== b.glyph && !cuesOf(by).some((cue) => CLASHES[cue](a, b));
}

/**
 * Up to `count` wrong options: `lookAlikes` of the target's look-alikes, then `known` characters, then `spare` ones.
 * Options never clash with the target or each other, and by 'picture' each has a picture, so a question is fair
 * asked either way round.
 */
export function pickDistractors({ target, count, known, by, random, spare = [], lookAlikes }) {
  const needsPicture = cuesOf(by).includes('picture');
  const chosen = [];
  const takeFrom = (candidates, limit) => {
    if (chosen.length >= limit) return;
    for (const candidate of shuffle(candidates, random)) {
      if (chosen.length >= limit) return;
      if (needsPicture && !candidate.picture) continue;
      if ([target, ...chosen].every((other) => isFairPair(candidate, other, by))) chosen.push(candidate);
    }
  };

  const alike = (target.alike ?? []).map((entry) => known.find(({ glyph }) => glyph === entry.glyph) ?? entry);
  takeFrom(alike, Math.min(count, lookAlikes ?? (by === 'shape' ? count : Math.ceil(count / 2))));
  takeFrom(known, count);
  takeFrom(spare, count);
  return chosen;
}

/** The course's first characters stand in as options until a child knows enough of their own. */
export const spareOf = (characters) => characters.slice(0, 80);
