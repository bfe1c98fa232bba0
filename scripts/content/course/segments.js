import { checkPlan } from '../../../src/games/checkPlan.js';
import { planSegments } from '../../../src/games/planSegments.js';

export function planGames(build) {
  const segments = planSegments(build.packs);
  for (const pack of build.packs) {
    pack.segments = segments.filter(({ lessonId }) => lessonId === pack.lesson.id);
    pack.lesson.segmentIds = pack.segments.map(({ id }) => id);
    if (pack.segments.length === 0) {
      build.report(build.at(pack.lesson), 'no three games can practise every character of this lesson');
    }
  }
  for (const { lesson, message } of checkPlan(build.packs)) {
    build.report(lesson ? build.at(lesson) : { file: 'src/games/kinds.js', line: 1 }, message);
  }
}
