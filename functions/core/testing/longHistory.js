import { createRandom, pick } from '../../../src/utils/random.js';
import { addDays } from '../days.js';
import { MAX_EVENTS_PER_UPLOAD } from '../record.js';
import { attempt, event, finish, review, usage } from './events.js';

const STEP_SKILLS = Object.entries({
  recognise: 'recognise',
  read: 'pronounce',
  write: 'write',
  practise: 'use',
  test: 'recognise',
});
const REVIEWED_AFTER_DAYS = [1, 4, 8, 15, 30];

/** A lesson a day up to `lastDay` with its reviews, one answer in ten wrong, and exactly `attempts` attempts. */
export function longHistory({ lessons, lastDay, attempts = 50_000 }) {
  const random = createRandom('long history');
  const dayAt = (index) => addDays(lastDay, index + 1 - lessons.length);
  const reviews = lessons.flatMap(({ characterIds }, index) =>
    REVIEWED_AFTER_DAYS.filter((days) => index + days < lessons.length).flatMap((days) =>
      characterIds.map((id) => review(dayAt(index + days), id, random() > 0.02)),
    ),
  );
  const answers = Array.from({ length: attempts - reviews.length }, (_, count) => {
    const index = count % lessons.length;
    const { id: lessonId, characterIds } = lessons[index];
    const [step, skill] = pick(STEP_SKILLS, random);
    const miss =
      step === 'write'
        ? { reason: 'backwards', strokeIndex: 0 }
        : { picked: pick(pick(lessons, random).characterIds, random) };
    const correct = random() > 0.1;
    return attempt(dayAt(index), pick(characterIds, random), correct, { lessonId, step, skill, ...(!correct && miss) });
  });
  const days = lessons.flatMap(({ id, mode, characterIds }, index) => [
    event('lessonStart', dayAt(index), { lessonId: id, mode }),
    finish(dayAt(index), id, characterIds),
    usage(dayAt(index), 'tablet', 900 + Math.floor(random() * 800)),
  ]);
  return [...reviews, ...answers, ...days].sort((a, b) => a.at - b.at);
}

export const inUploads = (events) =>
  Array.from({ length: Math.ceil(events.length / MAX_EVENTS_PER_UPLOAD) }, (_, index) =>
    events.slice(index * MAX_EVENTS_PER_UPLOAD, (index + 1) * MAX_EVENTS_PER_UPLOAD),
  );

/** Lessons of the course's size made of arbitrary characters, for tests that should not depend on the content. */
export const madeUpLessons = (count = 240, size = 6) =>
  Array.from({ length: count }, (_, index) => ({
    id: `c${index + 1}`,
    mode: 'curriculum',
    ordinal: index + 1,
    premium: index >= 10 && index % 10 !== 0,
    characterIds: Array.from({ length: size }, (_, place) => String.fromCodePoint(0x4e00 + index * size + place)),
  }));
