import { isWord } from '../rules/words.js';
import { wrapTokens } from '../rules/wrapTokens.js';

const APPLES_A_BOUGH = 6.5;
const MARK = 0.5;
const LARGEST_APPLE = 92;
const BOUGH_PITCH = 1.28;

/** Hangs a round's characters above the `hem`: a sentence runs on from bough to bough, and words have one each. */
export function hangApples({ tokens, slip, sentence }, { width, hem }) {
  const rows = sentence
    ? wrapTokens(tokens, APPLES_A_BOUGH, (token) => (isWord(token) ? token.text.length : MARK))
    : tokens.map((token, place) => ({ tokens: [{ ...token, place, start: 0 }], w: token.text.length }));
  const pitch = Math.min((hem - 8) / rows.length, LARGEST_APPLE * BOUGH_PITCH);
  const size = Math.min(pitch / BOUGH_PITCH, ...rows.map(({ w }) => (width - 12) / w));
  const heights = rows.map((_, row) => hem / 2 + 6 + (row - (rows.length - 1) / 2) * pitch);
  const apples = rows.flatMap((row, line) =>
    row.tokens.flatMap((token) =>
      [...token.text].map((glyph, index) => ({
        glyph: token.place === slip.place && index === slip.index ? slip.glyph : glyph,
        mark: !isWord(token),
        place: token.place,
        index,
        at: {
          x: width / 2 + (token.start + index + (isWord(token) ? 1 : MARK) / 2 - row.w / 2) * size,
          y: heights[line],
        },
      })),
    ),
  );
  return { apples, size, boughs: heights.map((y) => y - size * 0.58) };
}
