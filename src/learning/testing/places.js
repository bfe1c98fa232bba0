import { openingPlace, placeAfter } from '../lessonFlow.js';

/** The place of a child who has reached an item, scoring `score` on everything before it. */
export function placeAt(pack, { step, item = 0, score = 100, known = [] }) {
  let place = openingPlace(pack, { known, seed: 1 });
  while (place.step !== step || place.item < item) {
    const { id, glyph, strokes } = pack.cards[place.item % pack.cards.length];
    place = placeAfter(pack, place, {
      score,
      sample: place.step === 'write' ? { glyph, score, ink: strokes.map(({ median }) => median) } : undefined,
      missed: place.step === 'test' && score < 100 ? [id] : [],
    });
  }
  return place;
}
