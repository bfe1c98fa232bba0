import { readFileSync } from 'node:fs';
import { soundAlike } from '../../../src/learning/distractors.js';
import { hanOf, syllablesOf } from '../han.js';
import { packageFile } from '../paths.js';

// These pair freely with whole classes of words (小鸭, 三只, 拦住), which no dictionary lists in full.
const JOINS_FREELY =
  '一二三四五六七八九十两几第每这那大小老好真很不没红黄白黑金上下里中来去进出到开住过起在成完了着的地得们';

const readWords = (name) => Object.keys(JSON.parse(readFileSync(packageFile(`@pinyin-pro/data/json/${name}.json`))));

/** `strict` has only undoubted words, and `lenient` whatever might be taken for one. */
export function openDictionary(taught) {
  const strict = new Set(readWords('modern'));
  return { strict, lenient: new Set([...strict, ...taught, ...readWords('complete')]) };
}

/** The look-alikes that plainly spoil a word at `index`: they sound different and make no word with a neighbour. */
export function slipsAt({ text, pinyin }, index, alike, { strict, lenient }, [before, after] = []) {
  const [left, glyph, right] = [text[index - 1], text[index], text[index + 1]];
  const holds = (neighbour, pair) => strict.has(pair) && neighbour !== glyph && !JOINS_FREELY.includes(neighbour);
  if (!holds(left, left + glyph) && !holds(right, glyph + right)) return '';

  const neighbours = [left ?? before, right ?? after].filter(Boolean);
  const makesWord = (slip) =>
    lenient.has([...text].with(index, slip).join('')) ||
    neighbours.some((neighbour) => lenient.has(neighbour + slip) || lenient.has(slip + neighbour));
  return alike
    .filter((other) => !soundAlike(other, { pinyin: syllablesOf(pinyin)[index] }))
    .map((other) => other.glyph)
    .filter((slip) => !text.includes(slip) && !JOINS_FREELY.includes(slip) && !makesWord(slip))
    .join('');
}

/** Where a cut would break an undoubted word, counted in characters from the token's start. 小|鸭子 is not one. */
export function bondsIn(text, { strict }) {
  const bound = (cut) => cut > 0 && cut < text.length && strict.has(text.slice(cut - 1, cut + 1));
  return [...text].map((_, cut) => cut).filter((cut) => bound(cut) && !bound(cut - 1) && !bound(cut + 1));
}

function describeSentence({ sentence: { tokens }, cards }, dictionary) {
  tokens.forEach((token, place) => {
    const neighbours = [tokens[place - 1]?.text.at(-1), tokens[place + 1]?.text[0]];
    token.bonds = bondsIn(token.text, dictionary);
    token.slips = hanOf(token.text).map((glyph, index) =>
      slipsAt(token, index, cards.find((card) => card.glyph === glyph)?.alike ?? [], dictionary, neighbours),
    );
  });
}

/** What the word games must know of the language to be fair, so that the app needs no dictionary. */
export function addWordFacts(build) {
  const cards = [...build.characters.values()];
  const taught = cards.flatMap((card) => card.words.map(({ text }) => text));
  const dictionary = openDictionary(taught);
  const partners = new Map(hanOf(taught.join('')).map((glyph) => [glyph, new Set()]));
  for (const word of dictionary.lenient) {
    if (word.length !== 2 || !partners.has(word[0]) || !partners.has(word[1])) continue;
    partners.get(word[0]).add(word[1]);
    partners.get(word[1]).add(word[0]);
  }

  for (const card of cards) {
    card.joins = [...(partners.get(card.glyph) ?? [])].join('');
    for (const word of card.words) word.slips = slipsAt(word, word.text.indexOf(card.glyph), card.alike, dictionary);
  }
  for (const pack of build.packs) describeSentence(pack, dictionary);
}
