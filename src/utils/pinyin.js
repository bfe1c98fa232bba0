export const NEUTRAL_TONE = 5;

const TONE_MARKS = ['\u0304', '\u0301', '\u030c', '\u0300'];
const ANY_TONE_MARK = new RegExp(TONE_MARKS.join('|'), 'g');
// Schools teach y and w among the initials.
const INITIAL = /^(?:[zcs]h|[bpmfdtnlgkhjqxrzcsyw])?/;
// The mark sits on a or e, on the o of ou, and otherwise on the last vowel.
const MARKED_VOWEL = /[ae]|o(?=u)|[iouü](?![aeiouü])/;

export function toneOf(syllable) {
  const [mark] = syllable.normalize('NFD').match(ANY_TONE_MARK) ?? [];
  return mark ? TONE_MARKS.indexOf(mark) + 1 : NEUTRAL_TONE;
}

export function stripTone(syllable) {
  return syllable.normalize('NFD').replace(ANY_TONE_MARK, '').normalize('NFC');
}

export function withTone(base, tone) {
  return base.replace(MARKED_VOWEL, (vowel) => vowel + (TONE_MARKS[tone - 1] ?? '')).normalize('NFC');
}

export function splitSyllable(syllable) {
  const base = stripTone(syllable);
  const [initial] = base.match(INITIAL);
  return { initial, final: base.slice(initial.length), tone: toneOf(syllable) };
}

export function numberedSyllable(syllable) {
  return stripTone(syllable).replace('ü', 'v') + toneOf(syllable);
}

export function soundKey(syllable) {
  return `sounds/${numberedSyllable(syllable)}.mp3`;
}
