import { CAPITAL_NUMERALS } from '../../../src/learning/gateQuestion.js';
import { packageFile } from '../paths.js';
import { makeKai } from './kai.js';
import readFont from './readFont.js';
import { writeFont } from './writeFont.js';

const ASCII = String.fromCharCode(...Array.from({ length: 95 }, (_, index) => 32 + index));
const PINYIN = `${ASCII}āáǎàōóǒòēéěèīíǐìūúǔùüǖǘǚǜêńňǹɑɡ·’…\u00a0`;
const PUNCTUATION = '，。、！？：；“”‘（）《》【】—–～×÷−＋－＝％¥￥０１２３４５６７８９\u3000';
// Andika's own a and g are the single-storey letters that schools use for pinyin.
const ANDIKA = packageFile('@expo-google-fonts/andika/Andika_400Regular.ttf');

const codePointsOf = (glyphs) => [...new Set(glyphs)].map((glyph) => glyph.codePointAt(0)).sort((a, b) => a - b);

export async function buildFonts(build) {
  for (const [file, text] of build.texts) {
    text
      .split('\n')
      .forEach((line, index) => build.useText(line.replace(/(^|\s)#.*|\s/g, ''), { file, line: index + 1 }));
  }

  const codePoints = codePointsOf([...PINYIN, ...PUNCTUATION, ...CAPITAL_NUMERALS, ...build.shownGlyphs.keys()]);
  const { bytes, missing } = await build.cached('fonts/kai', codePoints, () => makeKai(build, codePoints));
  build.generate('fonts/ZiyaKai.ttf', bytes);
  for (const [glyph, at] of build.shownGlyphs) {
    if (glyph.trim() && missing.includes(glyph.codePointAt(0)))
      build.report(at, `the font has no glyph for "${glyph}"`);
  }

  const makePinyin = async () =>
    writeFont(await readFont({ path: ANDIKA, codePoints: codePointsOf(PINYIN) }), 'ZiyaPinyin');
  build.generate('fonts/ZiyaPinyin.ttf', await build.cached('fonts/pinyin', PINYIN, makePinyin));
}
