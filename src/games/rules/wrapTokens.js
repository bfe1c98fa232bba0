import { isWord } from './words.js';

function fill(tokens, limit) {
  const rows = [];
  let used = Infinity;
  tokens.forEach((token, place) => {
    const next = tokens.findIndex((other, index) => index > place && isWord(other));
    const withMarks = tokens.slice(place, next < 0 ? undefined : next).reduce((sum, { w }) => sum + w, 0);
    if (place === 0 || (isWord(token) && used + withMarks > limit)) {
      rows.push([]);
      used = 0;
    }
    rows.at(-1).push({ ...token, place, start: used });
    used += token.w;
  });
  return rows.map((row) => ({ tokens: row, w: row.at(-1).start + row.at(-1).w }));
}

/**
 * The fewest and most even rows no wider than `most`, breaking neither a word nor before a punctuation mark.
 * Each token gains its `place` in the text, its width `w` and its `start` along the row.
 */
export function wrapTokens(tokens, most, widthOf) {
  const sized = tokens.map((token, place) => ({ ...token, w: widthOf(token, place) }));
  const fewest = fill(sized, most).length;
  const tighter = [0.6, 0.7, 0.8, 0.9, 1].map((share) => fill(sized, most * share));
  return tighter.find((rows) => rows.length === fewest);
}
