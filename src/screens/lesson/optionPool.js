import { characters } from '../../course';
import { spareOf } from '../../games/rules/setUp';
import { FULL_OPTION_COUNT } from '../../learning/questions';
import { getReviewItems } from '../../stores/learner';
import { createRandom } from '../../utils/random';

/** Wrong options come from the cards in hand and from what the child has learned. */
export function optionPool(cards, seed, optionCount = FULL_OPTION_COUNT) {
  const reviewItems = getReviewItems();
  const learned = characters.filter(({ id }) => reviewItems[id]?.learnedOn && !cards.some((card) => card.id === id));
  return {
    known: cards,
    spare: [...new Set([...learned, ...spareOf(characters)])],
    optionCount,
    random: createRandom(seed),
  };
}
