import { openCourse } from '../../../scripts/content/openCourse.js';
import { fitEvenly } from './fitEvenly';

const course = openCourse();
const textsOf = (pieces) => pieces.map(({ text }) => text);

test.each([
  ['1a-01', ['你和我都是', '地球人。']],
  ['1a-19', ['秋天来了，', '可以采莲子了！']],
])('the sentence of %s is broken between words, at a comma if it has one', async (id, expected) => {
  const { sentence } = await course.loadLessonPack(id);
  const { lines } = fitEvenly(sentence, { width: 330, height: 120 }, false);
  expect(textsOf(lines)).toEqual(expected);
});

test("every lesson's sentence is whole and readable in a question on the smallest phone", async () => {
  for (const { id } of course.lessons) {
    const { sentence } = await course.loadLessonPack(id);
    const { size, lines } = fitEvenly(sentence, { width: 264, height: 150 }, true);
    expect(size).toBeGreaterThan(18);
    expect(textsOf(lines).join('/')).toMatch(new RegExp(`^${textsOf(sentence.tokens).join('/?')}$`));
  }
});
