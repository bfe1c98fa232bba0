import { openCourse } from '../../scripts/content/openCourse.js';
import { createRandom } from '../utils/random.js';
import { soundAlike } from './distractors.js';
import { createPlacement, PLACEMENT_LENGTH, placementOptions } from './placement.js';

const course = openCourse();
const rankOf = new Map(course.characters.map(({ id }, rank) => [id, rank]));
const freeLessons = course.lessonsOf('curriculum').filter(({ premium }) => !premium);
const rightEntry = (known) => freeLessons.findLastIndex(({ characterIds }) => rankOf.get(characterIds[0]) <= known);
const placementsByAge = new Map([3, 4, 5, 6, 7, 8].map((age) => [age, createPlacement(course, age)]));
const share = (list, counts) => list.filter(counts).length / list.length;

/** A child who knows the first `known` characters, slips on one in ten of them and guesses the others. */
function takeTest({ known, age, random }) {
  const placement = placementsByAge.get(age);
  const answers = [];
  while (answers.length < PLACEMENT_LENGTH) {
    const { id } = placement.nextCharacter(answers, random);
    answers.push({ characterId: id, correct: random() < (rankOf.get(id) < known ? 0.9 : 0.25) });
  }
  const start = placement.startLessonIds(answers);
  return { answers, start, off: freeLessons.findIndex(({ id }) => id === start.curriculum) - rightEntry(known) };
}

test.each([
  ['anywhere in the course', 1440],
  ['in the first volume', 280],
  ['in the first ten lessons', 60],
])('children %s land on the right entry or beside it, and seldom too high', (name, most) => {
  const random = createRandom(name);
  const results = Array.from({ length: 300 }, (_, child) =>
    takeTest({ known: Math.round(random() * most), age: 3 + (child % 6), random }),
  );
  expect(share(results, ({ off }) => Math.abs(off) <= 1)).toBeGreaterThanOrEqual(0.85);
  expect(share(results, ({ off }) => off > 0)).toBeLessThanOrEqual(0.1);
  for (const { answers, start } of results) {
    expect(new Set(answers.map(({ characterId }) => characterId)).size).toBe(PLACEMENT_LENGTH);
    expect(course.getLesson(start.themed)).toMatchObject({ mode: 'themed', premium: false });
  }
});

test('three-year-olds who only guess start at the first lesson of both modes', () => {
  const random = createRandom('guessers');
  const results = Array.from({ length: 200 }, () => takeTest({ known: 0, age: 3, random }));
  const atFirstLessons = ({ start }) => Object.values(start).every((id) => course.getLesson(id).ordinal === 1);
  expect(share(results, atFirstLessons)).toBeGreaterThanOrEqual(0.9);
});

test('a skipped test starts at the first lessons, whatever the age', () => {
  const start = createPlacement(course, 8).startLessonIds([]);
  expect(Object.values(start).map((id) => course.getLesson(id).ordinal)).toEqual([1, 1]);
});

test('every character gets four options, of which only its own fits', async () => {
  const random = createRandom('options');
  for (const card of await course.loadCards(course.characters.map(({ id }) => id))) {
    const wrong = placementOptions(card, course.characters, random).filter((option) => option !== card);
    expect(wrong).toHaveLength(3);
    expect(
      wrong.filter((option) => soundAlike(option, card) || (card.picture && option.picture === card.picture)),
    ).toEqual([]);
  }
});
