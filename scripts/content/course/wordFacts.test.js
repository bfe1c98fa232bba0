import { bondsIn, openDictionary, slipsAt } from './wordFacts.js';

const dictionary = openDictionary([]);
const alike = (text) => text.split(' ').map((entry) => ({ glyph: entry[0], pinyin: entry.slice(1) }));

test.each([
  ['a word of its own', '池塘', 'chí táng', 0, '鱼yú 他tā', '他'],
  ['a homophone', '清早', 'qīng zǎo', 0, '青qīng 请qǐng', '请'],
  ['a doubled character', '蝴蝶', 'hú dié', 0, '蝶dié', ''],
  ['anything in a loose phrase', '三只', 'sān zhī', 0, '二èr 王wáng', ''],
  ['anything after 小', '小鸭', 'xiǎo yā', 1, '鹅é 鸽gē', ''],
])('%s is never planted as a slip', (name, text, pinyin, index, others, expected) => {
  expect(slipsAt({ text, pinyin }, index, alike(others), dictionary)).toBe(expected);
});

test('a slip makes no word with the token before it', () => {
  expect(slipsAt({ text: '池塘', pinyin: 'chí táng' }, 0, alike('他tā'), dictionary, ['其'])).toBe('');
});

test.each([
  ['池塘', [1]],
  ['小鸭子', [2]],
  ['跳进了', []],
])('the cuts that break %s are %j', (text, cuts) => {
  expect(bondsIn(text, dictionary)).toEqual(cuts);
});
