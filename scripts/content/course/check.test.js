import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readForms } from '../evolution/forms.js';
import { createTestBuild } from '../testing/createTestBuild.js';
import { readCharacters } from './characters.js';
import { checkCounts } from './counts.js';
import { readLessons } from './lessons.js';

const CHARACTERS = 'content/characters/1a-1.yaml';
const LESSONS = 'content/lessons/1a-1.yaml';
const READINGS = 'content/readings.yaml';
const FULL_FORMS = 'content/forms/parts.yaml';
const FORMS = 'content/forms/1a-1.yaml';
const SHARED = ['content/topics.yaml', 'content/part-names.yaml'];

const root = mkdtempSync(join(tmpdir(), 'ziya-content-'));
for (const path of [...SHARED, 'assets/pictures']) cpSync(path, join(root, path), { recursive: true });
afterAll(() => rmSync(root, { recursive: true }));

/** Builds the first unit alone, after `edit(text, file)` has changed its files. */
function buildFirstUnit(edit = (text) => text) {
  for (const file of [CHARACTERS, LESSONS, READINGS, FULL_FORMS, FORMS]) {
    cpSync(file, join(root, file));
    writeFileSync(join(root, file), edit(readFileSync(file, 'utf8'), file));
  }
  const build = createTestBuild(root);
  readCharacters(build);
  readLessons(build);
  readForms(build);
  return build;
}

const clean = buildFirstUnit();

test('the first unit is sound, and too short to be the course', () => {
  expect([...clean.problems]).toEqual([]);
  const build = buildFirstUnit();
  checkCounts(build);
  expect([...build.problems].join()).toMatch(/characters and needs 1440.*curriculum lessons and needs 180/);
});

test.each([
  [CHARACTERS, /(?<=words: \[)[^,]*/, '大地 dà dì', 'does not hold 天'],
  [CHARACTERS, /(?<=words: \[)[^,]*/, '天上 tián shàng', 'does not read 天 as tiān'],
  [CHARACTERS, /(?<=words: \[)[^,]*/, '天上 tian shàng', 'does not read 天 as tiān'],
  [CHARACTERS, /(?<=words: \[)[^,]*/, '天上 tiān shiàng', 'no sound clip for "shiàng"'],
  [CHARACTERS, /(?<=words: \[)[^,]*/, '天上 tiān', '2 characters but 1 syllables'],
  [CHARACTERS, /(?<=picture: ).*/, 'no-such-thing', 'no picture "no-such-thing"'],
  [CHARACTERS, /(?<=topic: ).*/, 'cosmos', 'cosmos'],
  [CHARACTERS, /alike(?=:)/, 'alik', 'unknown field "alik"'],
  [LESSONS, /(?<=characters: )天地/, '地天', 'out of order'],
  [LESSONS, /(?<=characters: )天/, '龘', '龘 is not in content/characters'],
  [LESSONS, /(?<=id: )1a-02/, '1a-01', 'already used'],
  [LESSONS, /(?<=sentence: ).*/, '你/好/。', 'fewer than 2'],
  [LESSONS, /(?<=pinyin: )nǐ/, 'tā', '你 is not read "tā"'],
  [CHARACTERS, /(?<=words: \[)[^,]*/, '天上 tiān shāng', '上 is not read "shāng"'],
  [FORMS, /(?<=glyph: )天/, '馬', '馬 is neither a character of the course nor a part'],
  [READINGS, /lián zhe/, 'lián zhhe', 'no sound clip for "zhhe"'],
  [READINGS, /连着/, '连，着', 'write up to 8 characters'],
  [READINGS, /连着.*/, '长长 zhǎng zhǎng', '长长 is already corrected above'],
  [LESSONS, /\/。/, '。', '"地球人。" is not one word'],
  [LESSONS, /。/, '.', '"." is not one word'],
  [LESSONS, /\//, '、', '"你、和" is not one word'],
  [CHARACTERS, /topic: /, 'topic：', 'write "topic: " with a Latin colon'],
  [CHARACTERS, /origin: /, 'origin:', 'write "origin: " with a Latin colon and a space'],
  [CHARACTERS, /(?<=origin: 古人)/, ' #', '"#" cuts the text off after "古人"'],
  [CHARACTERS, /(?<=origin: 古人)/, '\n    #', '"#" cuts the text off after "古人"'],
  [CHARACTERS, /(?<=origin: )/, '!看 ', "needs 'quotes'"],
  [CHARACTERS, /(?<=origin: )/, '&看 ', "needs 'quotes'"],
  [CHARACTERS, /(?<=origin: )/, '*看*', "needs 'quotes'"],
  [CHARACTERS, /(?<=origin: )/, '看: ', 'write ： for a colon inside text'],
  [CHARACTERS, /  alike/, '\talike', 'indent with spaces'],
  [CHARACTERS, /write: true/, 'traditional: 天', 'leave "traditional" out'],
  [CHARACTERS, /write: true/, 'traditional: 靝', 'no stroke data for 靝'],
  [CHARACTERS, /天上 /, '天上。 ', 'like "小马 xiǎo mǎ"'],
  [FULL_FORMS, /(?<=亻: )人/, 'ren', 'expected 1 Chinese character'],
  [CHARACTERS, /(?<=picture:).*/, '', '"picture" is left blank'],
])('%s: %s as "%s" is refused with its line and cause', (file, pattern, typed, cause) => {
  const original = readFileSync(file, 'utf8');
  const line = original.slice(0, original.search(pattern)).split('\n').length;
  const { problems } = buildFirstUnit((text, edited) => (edited === file ? text.replace(pattern, typed) : text));
  expect([...problems].filter((problem) => problem.startsWith(`${file}:${line}: `)).join()).toContain(cause);
});

test.each([
  ['on Windows', (text) => `\ufeff${text.replaceAll('\n', '\r\n')}`],
  ['with tone marks as separate accents', (text) => text.normalize('NFD')],
  ['with the letters of a textbook', (text) => text.replaceAll('shàng', 'shɑ\u0300nɡ').replaceAll('ǎ', 'ă')],
  ['with Latin commas in a note', (text) => text.replace(/(?<=origin: .*)，/g, ', ')],
  ['with comments after single words', (text) => text.replace(/(glyph|topic): .*/g, '$& # 再看看')],
  ['with a long note wrapped', (text) => text.replace(/(?<=origin: .{5})/, '\n    ')],
  ['with Chinese commas and spaces', (text) => text.replace(/(?<=words: .*), /g, '，').replaceAll(': ', ':\u3000')],
])('files saved %s build the same course', (_how, edit) => {
  const build = buildFirstUnit(edit);
  expect([...build.problems]).toEqual([]);
  expect(build.packs).toEqual(clean.packs);
});

test('an entry that cannot be read is told apart from the problems that follow', () => {
  const { problems, formatProblems } = buildFirstUnit((text) => text.replace('made:', 'mad:'));
  expect([...problems].join()).toContain('天 is not in content/characters');
  expect([...formatProblems]).toEqual([`${CHARACTERS}:1: "made" is missing`, `${CHARACTERS}:9: unknown field "mad"`]);
});

test.each([
  ['content/lessons/1a-2.yml', '', 'only .yaml files are read'],
  ['assets/pictures/person-standing.svg', '<svg viewBox="0 0 512 512"><g/></svg>', 'a picture is an SVG with'],
])('a new file %s that would be passed over or cropped is refused', (file, text, cause) => {
  writeFileSync(join(root, file), text);
  const { problems } = buildFirstUnit();
  rmSync(join(root, file));
  expect([...problems]).toEqual([expect.stringContaining(`${file}:1: ${cause}`)]);
});

test('a file in another encoding is refused with the cure', () => {
  const { problems } = buildFirstUnit((text) => Buffer.from(`\ufeff${text}`, 'utf16le'));
  expect([...problems]).toContain(`${CHARACTERS}:1: unreadable text; save the file as UTF-8`);
});
