import { spokenClauses } from './syllables.js';

const chars = {
  长: 'zhǎng',
  大: 'dà',
  的: 'de',
  第: 'dì',
  课: 'kè',
  个: 'gè',
  两: 'liǎng',
  零: 'líng',
  一: 'yī',
  二: 'èr',
  三: 'sān',
  十: 'shí',
  百: 'bǎi',
  千: 'qiān',
};
const readings = { chars, phrases: { 长长的: 'cháng cháng de' } };
const heard = (text, pinyin) => spokenClauses({ text, pinyin }, readings).map((clause) => clause.join(' '));

test('a listed phrase keeps its own readings, and punctuation is a breath', () => {
  expect(heard('长大，长长的。')).toEqual(['zhǎng dà', 'cháng cháng de']);
});

test('a third tone rises before another, but not across a breath', () => {
  expect(heard('你好，小马。', 'nǐ hǎo xiǎo mǎ')).toEqual(['ní hǎo', 'xiáo mǎ']);
});

test.each([
  ['第 2 课', 'dì èr kè'],
  ['2 个', 'liǎng gè'],
  ['第 2 个', 'dì èr gè'],
  ['12 个', 'shí èr gè'],
  ['30', 'sān shí'],
  ['103', 'yī bǎi líng sān'],
  ['1010', 'yī qiān líng yī shí'],
  ['0', 'líng'],
])('%s is said as %s', (text, syllables) => {
  expect(heard(text)).toEqual([syllables]);
});
