import { CHARACTER_COUNT, LESSON_COUNTS, STAGES } from './plan.js';

export function checkCounts(build) {
  function expectCount(records, count, what) {
    if (records.length === count) return;
    const at = records.length > 0 ? build.at(records.at(-1)) : { file: 'content', line: 1 };
    build.report(at, `the course has ${records.length} ${what} and needs ${count}`);
  }
  const lessonsOf = (mode) => build.lessons.filter((lesson) => lesson.mode === mode);

  expectCount([...build.characters.values()], CHARACTER_COUNT, 'characters');
  expectCount(lessonsOf('curriculum'), LESSON_COUNTS.curriculum, 'curriculum lessons');
  for (const stage of STAGES) {
    const lessons = lessonsOf('themed').filter((lesson) => lesson.stage === stage);
    expectCount(lessons, LESSON_COUNTS.themed / STAGES.length, `themed lessons in the ${stage} stage`);
  }
}
