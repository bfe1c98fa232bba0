import { createRandom } from '../../utils/random.js';
import { spareOf } from '../distractors.js';
import { FULL_OPTION_COUNT } from '../questions.js';
import { course } from './course.js';

export const poolFor = (known, seed, spare = spareOf(course.characters)) => ({
  known,
  spare: spare.filter(({ id }) => !known.some((card) => card.id === id)),
  pictured: spareOf(course.characters),
  optionCount: FULL_OPTION_COUNT,
  random: createRandom(seed),
});
