import { createRandom } from '../utils/random.js';
import { pickDistractors, spokenForm } from './distractors.js';

const character = (glyph, pinyin, more) => ({ glyph, pinyin, ...more });
const picked = (options) =>
  pickDistractors({ count: 9, random: createRandom(1), ...options })
    .map(({ glyph }) => glyph)
    .sort();

test('a listening question has no homophone, even by a second reading', () => {
  const known = [character('肠', 'cháng'), character('长', 'zhǎng', { readings: ['cháng'] }), character('唱', 'chàng')];
  expect(picked({ target: character('常', 'cháng'), known, by: 'sound' })).toEqual(['唱']);
});

test('a neutral tone is heard in its word, whose other characters are no options', () => {
  const target = character('吗', 'ma', { words: [{ text: '好吗', pinyin: 'hǎo ma' }] });
  const known = [character('好', 'hǎo'), character('妈', 'mā'), character('山', 'shān')];
  expect(spokenForm(target)).toEqual({ text: '好吗', pinyin: 'hǎo ma' });
  expect(picked({ target, known, by: 'sound' })).toEqual(['山']);
});

test('a picture question offers only other pictures', () => {
  const target = character('木', 'mù', { picture: 'wood', words: [{ text: '树木', pinyin: 'shù mù' }] });
  const known = [
    character('柴', 'chái', { picture: 'wood' }),
    character('树', 'shù', { picture: 'tree' }),
    character('的', 'de'),
    character('目', 'mù', { picture: 'eye' }),
  ];
  expect(picked({ target, known, by: 'picture' })).toEqual(['目']);
  expect(picked({ target, known, by: ['picture', 'sound'] })).toEqual([]);
});

test('look-alikes come first, and spare characters only when the known ones run out', () => {
  const target = character('大', 'dà', { alike: [character('太', 'tài')] });
  const options = { target, known: [target, character('山', 'shān')], spare: [character('水', 'shuǐ')], by: 'shape' };
  expect(picked({ ...options, count: 1 })).toEqual(['太']);
  expect(picked({ ...options, count: 2 })).toEqual(['太', '山']);
  expect(picked(options)).toEqual(['太', '山', '水']);
});
