import { cpSync, existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { stripTone } from '../../../src/utils/pinyin.js';
import { hanOf, syllablesOf } from '../han.js';
import { openCourse } from '../openCourse.js';
import { MEDIA } from '../paths.js';
import { createTestBuild } from '../testing/createTestBuild.js';
import { readTable, withReference } from '../testing/reference.js';
import { buildLibrary } from './buildLibrary.js';
import { listPolyphones } from './polyphones.js';

const course = openCourse();

describe('the built library', () => {
  test('has 59, 48 and 100 items, five of each free, and no two pages alike', async () => {
    const items = await course.library.loadExtraItems();
    for (const [kind, count] of Object.entries({ book: 59, story: 48, poem: 100 })) {
      const premium = items.filter((item) => item.kind === kind).map((item) => item.premium);
      expect(premium).toEqual(Array.from({ length: count }, (_, place) => place >= 5));
    }
    const pages = items.flatMap((item) => item.pages);
    expect(new Set(pages.map(({ text }) => text)).size).toBe(pages.length);
    expect(pages.filter(({ imageKey }) => !existsSync(`${MEDIA}/${imageKey}`))).toEqual([]);
  });

  withReference('words and reads its poems as the reference does, and has the whole national list', async () => {
    const rows = readTable('poems');
    const shelf = (await course.library.loadShelves()).filter(({ kind }) => kind === 'poem');
    const poems = await Promise.all(shelf.map(({ id }) => course.library.loadItem(id)));
    // The reference leaves 一 and 不 in their dictionary tones.
    const reading = ({ text, pinyin }) =>
      text +
      syllablesOf(pinyin).map((syllable, place) =>
        '一不'.includes(hanOf(text)[place]) ? stripTone(syllable) : syllable,
      );

    const known = rows.map(reading);
    expect(poems.map(({ pages }) => reading(pages[0])).filter((poem) => !known.includes(poem))).toEqual([]);
    expect(
      poems
        .filter(({ national }) => national)
        .map(({ pages }) => pages[0].text)
        .sort(),
    ).toEqual(
      rows
        .filter(({ list }) => list === 'standard75')
        .map(({ text }) => text)
        .sort(),
    );
  });
});

describe('an edited book', () => {
  const FILE = 'content/library/books/new.yaml';
  const page = (mark, number) =>
    `    - text: 我${mark}${'一二三四五六'[number]}。\n      scene: meadow, cat ${number} ${(mark.codePointAt(0) % 98) + 1} 30\n`;
  const book = (id, mark) =>
    `- id: ${id}\n  title: 我\n  lesson: 1a-05\n  pages:\n${[0, 1, 2, 3, 4, 5].map((number) => page(mark, number)).join('')}`;
  const BOOK = book('mine', '站');

  const root = mkdtempSync(join(tmpdir(), 'ziya-library-'));
  cpSync('assets/scenes', join(root, 'assets/scenes'), { recursive: true });
  for (const path of ['content/readings.yaml', FILE, 'content/recordings/mine-2.mp3'])
    cpSync('content/readings.yaml', join(root, path));
  afterAll(() => rmSync(root, { recursive: true }));

  function buildFrom(yaml, words = []) {
    writeFileSync(join(root, FILE), yaml);
    const build = createTestBuild(root);
    build.lessons.push(...course.lessons);
    for (const character of course.characters) build.characters.set(character.glyph, { ...character, words });
    buildLibrary(build);
    return {
      problems: [...build.problems].filter((problem) => !problem.includes('the library has')),
      counts: [...build.problems].join(),
      read: (name) => JSON.parse(build.media.get(`library/${name}.json`)),
      recordings: build.readings.recordings,
    };
  }

  test('is sound, and too little to be the library', () => {
    const { problems, counts } = buildFrom(BOOK);
    expect(problems).toEqual([]);
    expect(counts).toMatch(/1 books and needs 59.*needs 48.*needs 100.*needs 75/);
  });

  test.each([
    ['1a-05', '9z-99', '3: no curriculum lesson has the id 9z-99'],
    ['1a-05', '1a-09', '3: 9 lessons since the last book'],
    [page('站', 5), '', '4: "pages": needs at least 6 pages'],
    ['我站二。', '我，站一！', `7: the same text is already at ${FILE}:5`],
    ['cat 1 ', 'cat 0 ', '7: the same scene is already at'],
    ['我站一', '我站1', '5: "1" cannot be read aloud'],
    ['我站一', '二〇〇八', '5: "〇" cannot be read aloud'],
    ['我站一', '我站(zhuàngg)一', '5: no sound clip for "zhuàngg"'],
    ['我站一', '长大(zhǎng)', '5: 大 is not read "zhǎng"'],
    ['我站一', '我'.repeat(48), '5: 49 characters and marks do not fit'],
    ['meadow', 'moon', '6: no backdrop "moon"'],
    ['cat', 'kat', '6: no picture "kat"'],
    [' 30', '', '6: write "cat 0'],
    [' 30', ' 30 laugh', '6: "laugh" means nothing after cat'],
    ['cat 0 ', 'cat 300 ', '6: "cat 300'],
    ['meadow', 'meadow night dawn', '6: meadow cannot be both "night" and "dawn"'],
  ])('with %j changed to %j is refused at its line', (from, to, problem) => {
    expect(buildFrom(BOOK.replace(from, to)).problems).toEqual([expect.stringContaining(`${FILE}:${problem}`)]);
  });

  test('must be 90% taught only from the eleventh book on', () => {
    const books = [...'甲乙丙丁戊己庚辛壬癸龙'].map((mark, index) => book(`book-${index}`, mark));
    expect(buildFrom(books.join('')).problems).toEqual([expect.stringMatching(/66% of the book is taught.*: 龙$/)]);
  });

  test('takes readings and scenes as a Chinese keyboard types them', () => {
    const edited = (text, scene) => buildFrom(BOOK.replace('我站一。', text).replace(/meadow.*/, scene));
    const clean = edited('风吹，见(xiàn)牛羊。', 'meadow night, boy 50 90 40 sad flip turn -5');
    const typed = edited('风吹, 见（xian4）牛羊.', 'Meadow  night，boy ５０ 90 40 turn -5 flip sad，');
    expect(clean.read('mine').pages[0]).toMatchObject({ text: '风吹，见牛羊。', pinyin: 'fēng chuī xiàn niú yáng' });
    expect(course.getCharacter(clean.read('mine').pages[0].spoken[3]).pinyin).toBe('xiàn');
    expect(clean.read('mine/1')[1]).toEqual([expect.stringContaining('boy-sad'), 50, 90, 40, 1, -5]);
    expect([typed.read('mine'), typed.read('mine/1')]).toEqual([clean.read('mine'), clean.read('mine/1')]);
  });

  test('stresses both 一 of a repeated count, and not the 一 of a repeated verb', () => {
    const [{ pinyin }] = buildFrom(BOOK.replace('我站一。', '一片一片，一朵一朵，看一看。')).read('mine').pages;
    expect(pinyin).toBe('yí piàn yí piàn yì duǒ yì duǒ kàn yi kàn');
  });

  test('reads dots as an ellipsis', () => {
    expect(buildFrom(BOOK.replace('我站一。', '我...站.')).read('mine').pages[0].text).toBe('我……站。');
  });

  test("takes a neutral tone from the course's words, unless content/readings.yaml says otherwise", () => {
    const words = [
      { text: '朋友', pinyin: 'péng you' },
      { text: '太阳', pinyin: 'tài yang' },
    ];
    const [{ pinyin }] = buildFrom(BOOK.replace('我站一。', '太阳，小朋友。'), words).read('mine').pages;
    expect(pinyin).toBe('tài yang xiǎo péng yǒu');
  });

  test("downloads a page's recording, which its audioKey then names", () => {
    const { read, recordings } = buildFrom(BOOK);
    const { pages, mediaKeys } = read('mine');
    expect(Object.keys(recordings)).toEqual([pages[1].audioKey]);
    expect(mediaKeys).toContain(recordings[pages[1].audioKey]);
  });
});

test('polyphones are listed by reading, with their phrases', () => {
  const passages = [{ text: '小树长大，路很长。', pinyin: 'xiǎo shù zhǎng dà lù hěn cháng' }];
  expect(listPolyphones(passages, course.getCharacter)).toEqual(['长 cháng: ，路很长。', '长 zhǎng: 小树长大，']);
});
