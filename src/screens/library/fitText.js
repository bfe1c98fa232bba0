import { pinyinSizeFor } from '../../components/RubyText';
import { coupletsOf, linesOf } from '../../learning/verse';

const SMALLEST = 17;
const LARGEST = 48;
const CHARACTERS_ACROSS = 8.5;
// Text and picture shrink together: the picture's side stays this many characters long.
const PICTURE_IN_CHARACTERS = 11;
const PINYIN_LETTER_WIDTH = 0.56;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

function widthOf({ text, pinyin }, { size, pitch, showPinyin }) {
  const syllables = pinyin.split(' ');
  const readingWidth = ({ length }) => (showPinyin ? length * PINYIN_LETTER_WIDTH * pinyinSizeFor(size) + 4 : 0);
  const marks = text.length - syllables.length;
  return marks * size + sum(syllables.map((syllable) => Math.max(size * pitch, readingWidth(syllable))));
}

/** The largest type that leaves the picture its room: `{ size, pitch, rows }`, each row a list of passages. */
export function fitText(page, { verse, showPinyin, width, height }) {
  const pitch = showPinyin ? (verse ? 1.5 : 1.25) : verse ? 1.2 : 1.05;
  const lines = verse ? linesOf(page) : [page];
  const arrangements = [lines.map((line) => [line]), coupletsOf(lines)];

  function heightOf(rows, size) {
    const widths = rows.map((row) => sum(row.map((line) => widthOf(line, { size, pitch, showPinyin }))));
    if (verse && Math.max(...widths) > width) return Infinity;
    const count = verse ? rows.length : Math.ceil(widths[0] / (width - size));
    return count * (size * 1.18 + (showPinyin ? pinyinSizeFor(size) * 1.35 : 0) + 4);
  }

  for (let size = Math.min(LARGEST, Math.floor(width / CHARACTERS_ACROSS)); size > SMALLEST; size--) {
    const room = height - Math.min(width, size * PICTURE_IN_CHARACTERS);
    const rows = arrangements.find((arrangement) => heightOf(arrangement, size) <= room);
    if (rows) return { size, pitch, rows };
  }
  const [single, paired] = arrangements;
  return { size: SMALLEST, pitch, rows: heightOf(paired, SMALLEST) < Infinity ? paired : single };
}
