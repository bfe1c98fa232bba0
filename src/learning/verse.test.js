import { coupletsOf, linesOf, RECITE_ROUNDS } from './verse.js';

test('a poem breaks at its punctuation, each line with its own pinyin', () => {
  expect(linesOf({ text: '鹅，鹅，鹅，曲项向天歌。', pinyin: 'é é é qū xiàng xiàng tiān gē' })).toEqual([
    { text: '鹅，鹅，鹅，', pinyin: 'é é é', start: 0 },
    { text: '曲项向天歌。', pinyin: 'qū xiàng xiàng tiān gē', start: 3 },
  ]);
});

test('a closing quotation mark stays on its line', () => {
  const lines = linesOf({ text: '问：“谁？”答：“我。”', pinyin: 'wèn shéi dá wǒ' });
  expect(lines.map(({ text }) => text)).toEqual(['问：“谁？”', '答：“我。”']);
});

test('couplets never cross the end of a sentence', () => {
  const lines = [
    '江南可采莲，',
    '莲叶何田田。',
    '鱼戏莲叶间。',
    '鱼戏莲叶东，',
    '鱼戏莲叶西，',
    '鱼戏莲叶南，',
    '鱼戏莲叶北。',
  ];
  expect(coupletsOf(lines.map((text) => ({ text }))).map(({ length }) => length)).toEqual([2, 1, 2, 2]);
});

test('each round of reciting shows less, down to nothing', () => {
  expect(RECITE_ROUNDS.map((shownOf) => shownOf(5))).toEqual([4, 2, 1, 0]);
  expect(RECITE_ROUNDS.map((shownOf) => shownOf(7))).toEqual([6, 4, 1, 0]);
});
