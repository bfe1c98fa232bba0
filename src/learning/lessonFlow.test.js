import { itemsAt, openingPlace, outcomeOf, placeAfter, placeForRetest, RESULTS, stepScoresAt } from './lessonFlow.js';
import { course } from './testing/course.js';
import { placeAt } from './testing/places.js';

let pack;
beforeAll(async () => {
  pack = await course.loadLessonPack('1a-05');
});

const namesAt = (place) =>
  itemsAt(pack, place)
    .map(({ kind, card }) => kind + (card?.glyph ?? ''))
    .join(' ');

test('Recognise moves from character to word to sentence, and only refreshes what is known', () => {
  expect(namesAt(openingPlace(pack, { known: ['七'], seed: 1 }))).toBe(
    'teach六 refresh七 teach八 check六 check七 check八 teach九 teach十 check九 check十 words sentence',
  );
});

test('the five steps come in order, and every place on the way resumes as it was saved', () => {
  const steps = new Set();
  for (
    let place = openingPlace(pack, { known: [], seed: 1 });
    place.step !== RESULTS;
    place = placeAfter(pack, place)
  ) {
    steps.add(place.step);
    expect(openingPlace(pack, { saved: JSON.parse(JSON.stringify(place)), known: ['六'], seed: 2 })).toEqual(place);
  }
  expect([...steps]).toEqual(['recognise', 'read', 'write', 'practise', 'test']);
});

test('a place in a lesson whose characters have since changed starts again', () => {
  const saved = placeAt(pack, { step: 'write', item: 1 });
  const edited = { ...pack, cards: pack.cards.slice(1) };
  expect(openingPlace(edited, { saved, known: [], seed: 1 })).toMatchObject({ step: 'recognise', item: 0 });
});

test('a skipped Read is not assessed, and characters that were not heard do not lower its score', () => {
  const reading = placeAt(pack, { step: 'read' });
  const skipped = placeAfter(pack, reading, { skipStep: true });
  expect([skipped.step, stepScoresAt(skipped).read]).toEqual(['write', null]);
  expect(stepScoresAt(placeAfter(pack, placeAfter(pack, reading, { score: 60 }))).read).toBe(60);
});

test('each gap earns its share of an item', () => {
  const gaps = pack.cards.slice(0, 2).map((card) => ({ card }));
  expect(outcomeOf({ gaps }, [true, false])).toEqual({ score: 50, missed: ['七'] });
});

test('a failed test teaches the missed characters again, then starts afresh and keeps the other scores', () => {
  const failed = { ...placeAt(pack, { step: RESULTS, score: 40 }), missed: ['九', '六'] };
  const again = placeForRetest(failed);
  expect(namesAt(again)).toBe('reteach六 reteach九 test test test test test');
  expect(stepScoresAt(again)).toEqual({ ...stepScoresAt(failed), test: null });
  expect(again.seed).not.toBe(failed.seed);
});
