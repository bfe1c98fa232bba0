import { characters } from '../../course';
import { spareOf } from '../../learning/distractors';
import { FULL_OPTION_COUNT } from '../../learning/questions';
import { getReviewItems } from '../../stores/learner';
import { createRandom, sample } from '../../utils/random';

/** Each is checked for fairness against every answer, so a few dozen keep a question quick to make. */
const ENOUGH_LEARNED = 60;

const YOUNG_OPTION_COUNT = 3;

/** For quick checks and review. The test is the same for all. */
export const optionCountFor = (band) => (band === 'young' ? YOUNG_OPTION_COUNT : FULL_OPTION_COUNT);

/** Wrong options come from the cards in hand and from what the child has learned. */
export function optionPool(cards, seed, optionCount = FULL_OPTION_COUNT) {
  const reviewItems = getReviewItems();
  const learned = characters.filter(({ id }) => reviewItems[id]?.learnedOn);
  const spare =
    learned.length < ENOUGH_LEARNED
      ? [...new Set([...learned, ...spareOf(characters)])]
      : sample(learned, ENOUGH_LEARNED, createRandom(seed));
  return {
    known: cards,
    spare: spare.filter(({ id }) => !cards.some((card) => card.id === id)),
    // Their pictures are downloaded with every lesson.
    pictured: spareOf(characters),
    optionCount,
    random: createRandom(seed),
  };
}
