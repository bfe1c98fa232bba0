import { NEUTRAL_TONE, toneOf, withTone } from '../../../src/utils/pinyin.js';
import { HAN_RANGE, hanOf, syllablesOf } from '../han.js';
import { listedReadings } from '../speech/dictionary.js';

// A character, and perhaps its reading: 长(zhǎng), 长（zhang3）.
const CHARACTER = new RegExp(`([${HAN_RANGE}])(?:[(（](\\p{Script=Latin}+)([1-5])?[)）])?`, 'gu');
const UNREADABLE = new RegExp(`[^${HAN_RANGE}，。！？：；、…—·“”‘’《》（）]`, 'u');

const spell = (letters, tone) => {
  const syllable = letters.toLowerCase().replace('v', 'ü');
  return tone ? withTone(syllable, Number(tone)) : syllable;
};

// The course's own words know the neutral tones that the reader misses: 朋友 péng you.
function lightEndings(cards) {
  const words = cards.flatMap((card) => card.words).map(({ text, pinyin }) => [text, syllablesOf(pinyin)[1]]);
  return new Map(words.filter(([text, last]) => text.length === 2 && toneOf(last) === NEUTRAL_TONE));
}

// Gives a text as `{ text, pinyin }`, with `spoken` where a device's voice needs other characters to read it rightly.
export function openPassages(build) {
  const cards = [...build.characters.values()];
  const endings = lightEndings(cards);
  const hasOneReading = (glyph) => listedReadings(glyph).length === 1;
  const soundAlike = (reading) => cards.find(({ glyph, pinyin }) => pinyin === reading && hasOneReading(glyph))?.glyph;

  return function readPassage(source, at, longest) {
    const text = source.replace(CHARACTER, '$1');
    const given = [...source.matchAll(CHARACTER)].map(([, , letters, tone]) => letters && spell(letters, tone));

    const [stray] = text.match(UNREADABLE) ?? [];
    if (stray) build.report(at, `"${stray}" cannot be read aloud; write Chinese characters and punctuation`);
    else if (hanOf(text).length === 0) build.report(at, 'there is no character to read');
    if (text.length > longest)
      build.report(at, `${text.length} characters and marks do not fit; at most ${longest} do`);

    const pinyin = build.readText(text, endings).map((syllable, place) => given[place] ?? syllable);
    const spoken = source.replace(
      CHARACTER,
      (_, glyph, letters, tone) => (letters && soundAlike(spell(letters, tone))) ?? glyph,
    );
    return { text, pinyin: pinyin.join(' '), ...(spoken !== text && { spoken }) };
  };
}
