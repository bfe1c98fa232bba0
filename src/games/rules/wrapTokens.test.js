import { wrapTokens } from './wrapTokens.js';

function wrap(sentence, most) {
  const tokens = sentence.split('/').map((text) => ({ text, pinyin: '，。'.includes(text) ? '' : 'a' }));
  return wrapTokens(tokens, most, ({ text }) => text.length).map((row) => row.tokens.map(({ text }) => text).join(''));
}

test('rows are as even as the words allow', () => {
  expect(wrap('小鸟/爱/吃/红红的/果子', 8)).toEqual(['小鸟爱吃', '红红的果子']);
});

test('a punctuation mark stays with the word before it', () => {
  expect(wrap('我们/到了/，/走/。', 4)).toEqual(['我们', '到了，', '走。']);
});
