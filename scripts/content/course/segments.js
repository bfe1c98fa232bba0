import { planSegments } from '../../../src/games/planSegments.js';

const SEGMENTS_A_LESSON = 3;

export function planGames(build) {
  const segments = planSegments(build.packs);
  for (const pack of build.packs) {
    pack.segments = segments.filter(({ lessonId }) => lessonId === pack.lesson.id);
    pack.lesson.segmentIds = pack.segments.map(({ id }) => id);
    if (pack.segments.length !== SEGMENTS_A_LESSON) {
      build.report(
        build.at(pack.lesson),
        `${pack.segments.length} games suit this lesson and it needs ${SEGMENTS_A_LESSON}`,
      );
    }
  }
}
