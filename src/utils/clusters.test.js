import { clustersOf } from './clusters.js';

test.each([
  ['他说：“好！”', '他 说： “好！”'],
  ['“……好吧。”', '“……好 吧。”'],
  ['——说：“……好”', '——说： “……好”'],
])('%s keeps every mark beside its character', (text, clusters) => {
  expect(clustersOf(text).map(({ before, glyph, after }) => before + glyph + after)).toEqual(clusters.split(' '));
});
