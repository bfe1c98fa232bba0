import { openCourse } from '../../../scripts/content/openCourse.js';
import { CELL_WIDTH, fitEvenly } from './fitEvenly';

test('seven characters that need two lines are set as four and three', () => {
  const { size, width } = fitEvenly('月亮爬上了小山。', { width: 330, height: 120 }, false);
  expect(Math.floor(width / size / CELL_WIDTH)).toBe(4);
});

test("every lesson's sentence is readable in a question on the smallest phone", async () => {
  const course = openCourse();
  const room = { width: 264, height: 150 };
  for (const { id } of course.lessons) {
    const { size, width } = fitEvenly((await course.loadLessonPack(id)).sentence.text, room, true);
    expect(size).toBeGreaterThan(18);
    expect(width).toBeLessThan(room.width + 0.01);
  }
});
