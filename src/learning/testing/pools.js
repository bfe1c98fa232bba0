import { spareOf } from '../../games/rules/setUp.js';
import { course } from '../../games/testing/players.js';
import { createRandom } from '../../utils/random.js';
import { FULL_OPTION_COUNT } from '../questions.js';

export const poolFor = (known, seed, spare = spareOf(course.characters)) => ({
  known,
  spare: spare.filter(({ id }) => !known.some((card) => card.id === id)),
  pictured: spareOf(course.characters),
  optionCount: FULL_OPTION_COUNT,
  random: createRandom(seed),
});
