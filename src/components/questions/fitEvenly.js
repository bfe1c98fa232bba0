import { clustersOf } from '../../utils/clusters';

const LARGEST = 72;
const SMALLEST = 16;
/** Widths here are in character sizes. */
export const CELL_WIDTH = 1.35;
const NARROWEST_LINE = 5.3 * CELL_WIDTH;
// A long syllable's pinyin is a little wider than its cell.
const SLACK = 0.3;

/** Each word with its punctuation. `start` and `end` count characters. */
function wordsOf({ text, tokens }) {
  const marked = clustersOf(text).map(({ before, glyph, after }) => before + glyph + after);
  let end = 0;
  return tokens
    .filter(({ pinyin }) => pinyin)
    .map((word) => {
      const start = end;
      end += word.text.length;
      return { text: marked.slice(start, end).join(''), pinyin: word.pinyin, start, end };
    });
}

const widthOf = ({ text, start, end }) => text.length + (CELL_WIDTH - 1) * (end - start) + SLACK;

function gather([first, ...others], mayGrow) {
  const lines = [first];
  for (const word of others) {
    const line = lines.pop();
    const longer = { ...line, text: line.text + word.text, pinyin: `${line.pinyin} ${word.pinyin}`, end: word.end };
    lines.push(...(mayGrow(line, longer) ? [longer] : [line, word]));
  }
  return lines;
}

const wrap = (words, lineWidth) => gather(words, (_line, longer) => widthOf(longer) <= lineWidth);
const clausesOf = (words) => gather(words, ({ text }) => clustersOf(text).at(-1).after === '');

/** Breaks at the punctuation where that takes no more lines. */
function wrapEvenly(words, lineWidth) {
  const rows = wrap(words, lineWidth).length;
  const byClause = wrap(clausesOf(words), lineWidth);
  if (byClause.length === rows && byClause.every((line) => widthOf(line) <= lineWidth)) return byClause;
  let narrowed = lineWidth;
  while (narrowed > CELL_WIDTH && wrap(words, narrowed - SLACK).length === rows) narrowed -= SLACK;
  return wrap(words, narrowed);
}

/**
 * The largest `size` at which a sentence fits a room, and its even `lines`, each `{ text, pinyin, start }`.
 * No word is broken, and no character stands alone on a line.
 */
export function fitEvenly(sentence, { width, height }, withPinyin) {
  const words = wordsOf(sentence);
  for (let size = Math.min(LARGEST, Math.floor(width / NARROWEST_LINE)); size > SMALLEST; size--) {
    const lines = wrapEvenly(words, width / size);
    const rowHeight = size * 1.3 + (withPinyin ? Math.max(15, size * 0.55) : 0) + 4;
    const sitsWell = (line) => line.end - line.start > 1 && widthOf(line) * size <= width;
    if (lines.length * rowHeight <= height && lines.every(sitsWell)) return { size, lines };
  }
  return { size: SMALLEST, lines: wrapEvenly(words, width / SMALLEST) };
}
