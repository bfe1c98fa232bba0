import { createRandom } from '../../utils/random.js';
import { chooseWords } from './words.js';

test('two characters whose only word is the same are both asked', () => {
  const cards = [...'身体'].map((glyph) => ({ glyph, words: [{ text: '身体' }] }));
  const context = { pack: { cards }, cards, revisit: [], random: createRandom(1) };
  expect(chooseWords(context, { least: 2 })).toHaveLength(1);
  expect(chooseWords(context, { least: 2, asksOneCharacter: true })).toHaveLength(2);
});
