import { readFileSync } from 'node:fs';

export const mediansOf = (glyph) =>
  JSON.parse(readFileSync(`node_modules/hanzi-writer-data/${glyph}.json`, 'utf8')).medians.map((median) =>
    median.map(([x, y]) => [x, 900 - y]),
  );
