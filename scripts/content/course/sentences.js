import { HAN_RANGE, hanOf, syllablesOf } from '../han.js';

const LEAST_NEW_CHARACTERS = 2;
// The first lessons have too few characters behind them to make a sentence of.
const FIRST_READABLE_LESSON = 21;
const MOST_UNTAUGHT = 2;
const LEAST_TAUGHT_SHARE = 0.9;
const WORD_OR_MARK = new RegExp(`^(?:[${HAN_RANGE}]+|[，。！？：；、“”])$`);

const splitWords = (sentence) =>
  sentence
    .split(/[/／]/)
    .map((word) => word.trim())
    .filter(Boolean);
const sameWords = (first, second) => [...first].sort().join() === [...second].sort().join();

export function readSentence(build, entry, taught) {
  const words = splitWords(entry.sentence);
  const text = words.join('');
  const syllables = syllablesOf(entry.pinyin);
  const pinyin = syllables.join(' ');
  const tokens = words.map((word) => ({ text: word, pinyin: syllables.splice(0, hanOf(word).length).join(' ') }));

  const malformed = words.find((word) => !WORD_OR_MARK.test(word));
  if (malformed) {
    build.report(
      build.at(entry, 'sentence'),
      `"${malformed}" is not one word or one Chinese punctuation mark; write the sentence like 我/爱/你/。`,
    );
  }
  if ([...entry.characters].filter((glyph) => text.includes(glyph)).length < LEAST_NEW_CHARACTERS) {
    build.report(
      build.at(entry, 'sentence'),
      `the sentence uses fewer than ${LEAST_NEW_CHARACTERS} of the lesson's characters`,
    );
  }
  const otherOrders = entry.orders.map(splitWords).filter((order) => {
    if (sameWords(order, words)) return true;
    build.report(build.at(entry, 'orders'), `${order.join('/')} does not have the same words as the sentence`);
    return false;
  });

  const untaught = [...new Set(hanOf(text))].filter((glyph) => !taught.has(glyph));
  return { text, pinyin, tokens, orders: [words, ...otherOrders], untaught };
}

export function checkReadability(build) {
  const packs = build.packs.filter(
    ({ lesson }) => lesson.mode === 'curriculum' && lesson.ordinal >= FIRST_READABLE_LESSON,
  );
  for (const { lesson, sentence } of packs) {
    if (sentence.untaught.length > MOST_UNTAUGHT) {
      build.report(
        build.at(lesson, 'sentence'),
        `${sentence.untaught.join('')} are not taught yet; at most ${MOST_UNTAUGHT} may be new`,
      );
    }
  }
  const isTaught = packs.flatMap(({ sentence }) =>
    hanOf(sentence.text).map((glyph) => !sentence.untaught.includes(glyph)),
  );
  if (isTaught.filter(Boolean).length < isTaught.length * LEAST_TAUGHT_SHARE) {
    build.report(
      build.at(packs[0].lesson),
      `from this lesson on, under ${LEAST_TAUGHT_SHARE * 100}% of the sentences' characters have been taught`,
    );
  }
}
