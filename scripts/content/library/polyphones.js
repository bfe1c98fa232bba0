import { syllablesOf } from '../han.js';
import { listedReadings, TONE_SHIFTERS } from '../speech/dictionary.js';

// Dictionaries give most characters a rare second reading. These are the taught ones that a child meets in two.
const EVERYDAY =
  '地得长还只种为着都觉乐行好少数教背发空干当相朝重转倒分间应没处曲调传藏弹盛卷结假兴将量似散落挑扇圈漂磨难便参差称冲担斗缝更供冠号喝和划几系夹降角尽卡看累露闷模宁泡铺奇强切撒塞扫舍省宿吐咽要载扎涨正中钻场答待钉晃蒙仔子哪啦呀啊';
const CONTEXT = 3;

/** One line for each doubtful character and reading, with every phrase where it is read so. */
export function listPolyphones(passages, getCharacter) {
  const phrases = new Map();
  for (const { text, pinyin } of passages) {
    const syllables = syllablesOf(pinyin);
    [...text.matchAll(/\p{Script=Han}/gu)].forEach(({ 0: glyph, index }, place) => {
      const taught = getCharacter(glyph)?.pinyin;
      const isDoubtful = taught
        ? EVERYDAY.includes(glyph) || (taught !== syllables[place] && !TONE_SHIFTERS.includes(glyph))
        : listedReadings(glyph).length > 1;
      if (!isDoubtful) return;
      const heading = `${glyph} ${syllables[place]}`;
      const phrase = text.slice(Math.max(0, index - CONTEXT), index + CONTEXT);
      phrases.set(heading, (phrases.get(heading) ?? new Set()).add(phrase));
    });
  }
  return [...phrases].map(([heading, found]) => `${heading}: ${[...found].join(' | ')}`).sort();
}
