import { isWord } from '../rules/words.js';
import { wrapTokens } from '../rules/wrapTokens.js';

export const PLANK = { w: 100, h: 54 };
const WIDEST_SPAN = 308;
const LETTER = 36;
const MARK = 22;
const HOST_ROOM = 44;

/** One span for each line of the text, above the `river`. Every gap is as wide, so its size gives nothing away. */
export function laySpans({ tokens, gaps }, { width, river }) {
  const rows = wrapTokens(tokens, WIDEST_SPAN, (token, place) => {
    if (gaps.some((gap) => gap.place === place)) return PLANK.w;
    return isWord(token) ? token.text.length * LETTER + 10 : MARK;
  });
  const pitch = Math.min(132, (river - 8) / rows.length);
  return rows.map((row, index) => {
    const left = (width - row.w) / 2;
    const y = (river + HOST_ROOM) / 2 - 8 + (index - (rows.length - 1) / 2) * pitch;
    const planks = row.tokens.map((token) => ({ ...token, x: left + token.start + token.w / 2, y, span: index }));
    return { left, right: left + row.w, deck: y - PLANK.h / 2, planks };
  });
}
