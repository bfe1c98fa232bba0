import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { openCourse } from '../openCourse.js';
import { readTable, withReference } from '../testing/reference.js';

const course = openCourse();
const STROKE_CLASSES = { 横: 1, 提: 1, 竖: 2, 竖钩: 2, 撇: 3, 点: 4, 捺: 4 };
const sequenceOf = (card) => card.strokes.map(({ name }) => STROKE_CLASSES[name] ?? 5).join('');

withReference("the lessons follow the textbooks' order, units and readings, and keep every 写字表 character", () => {
  const leftOut = Object.values(parse(readFileSync('content/left-out.yaml', 'utf8'))).join('');
  const rows = readTable('textbook-characters').filter((row) => row.is_new === '1');
  const taught = course.lessonsOf('curriculum').flatMap((lesson) => lesson.characterIds.map(course.getCharacter));

  expect(rows.filter((row) => leftOut.includes(row.glyph) && (row.writing_volume || row.volume < '2'))).toEqual([]);
  expect(taught.map(({ glyph, pinyin, gradeUnit, write }) => [glyph, pinyin, gradeUnit, write].join())).toEqual(
    rows
      .filter(({ glyph }) => !leftOut.includes(glyph))
      .map((row) => [row.glyph, row.pinyin, `${row.volume}-${row.unit}`, Boolean(row.writing_volume)].join()),
  );
});

withReference('the named strokes follow the mainland stroke order', async () => {
  const standard = new Map(readTable('stroke-order').map(({ glyph, sequence }) => [glyph, sequence]));
  const cards = await course.loadCards(course.characters.map(({ id }) => id));
  expect(cards.map((card) => card.glyph + sequenceOf(card))).toEqual(cards.map(({ id }) => id + standard.get(id)));
});

test('the strokes that the stroke data swaps in 盖 and 滚 are put right', async () => {
  const [gai, gun] = await course.loadCards(['盖', '滚']);
  const travel = ({ median }) => median.at(-1).map((end, axis) => end - median[0][axis]);
  const isUpright = (stroke) => Math.abs(travel(stroke)[1]) > Math.abs(travel(stroke)[0]);
  expect(gai.strokes.slice(4, 6).map(isUpright)).toEqual([true, false]);
  expect(gun.strokes.slice(5, 7).map((stroke) => Math.sign(travel(stroke)[0]))).toEqual([-1, 1]);
});
