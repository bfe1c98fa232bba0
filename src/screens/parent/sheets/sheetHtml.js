import escapeHtml from 'escape-html';
import { GRID } from '../../../learning/polyline.js';
import { colors, fonts } from '../../../theme/index.js';

// That makes them 15 mm, as in a school exercise book, and fits ten rows on a page.
const SQUARES_A_ROW = 12;
const TRACED_SQUARES = 5;
const STEPS_A_ROW = 22;
const STEP_SCALE = 0.48;
const HEADING = 0.55 * GRID;
const WIDTH = SQUARES_A_ROW * GRID;

const STYLE = `
@page { size: A4; margin: 14mm }
body { margin: 0; font-family: ${fonts.text}, 'Kaiti SC', KaiTi, STKaiti, sans-serif; color: ${colors.ink} }
header { display: flex; justify-content: space-between; align-items: baseline; gap: 8mm; font-size: 11pt }
h1 { flex: 1; margin: 0; font-size: 17pt; font-weight: normal }
svg { display: block; width: 100%; margin-top: 1.8mm; overflow: visible; break-inside: avoid; page-break-inside: avoid }`;

const times = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('');
const placed = (x, y, scale, drawing) => `<g transform="translate(${x} ${y}) scale(${scale})">${drawing}</g>`;
const inked = (strokes, colorOf) =>
  strokes.map(({ path }, index) => `<path d="${path}" fill="${colorOf(index)}"/>`).join('');

const SQUARE = `<g fill="none" stroke="${colors.coral}"><rect width="${GRID}" height="${GRID}" stroke-width="14"/>
<path d="M${GRID / 2} 0V${GRID}M0 ${GRID / 2}H${GRID}" stroke-width="6" stroke-dasharray="36 28"/></g>`;

/** The character grows a stroke at a time, the newest in colour and darker, so that it shows in black and white too. */
function strokeOrder(strokes) {
  const scale = STEP_SCALE * Math.min(1, STEPS_A_ROW / strokes.length);
  return times(strokes.length, (step) => {
    const soFar = inked(strokes.slice(0, step + 1), (index) => (index === step ? colors.danger : colors.wood));
    return placed((1.3 + step * scale) * GRID, 0.03 * GRID, scale, `<g class="step">${soFar}</g>`);
  });
}

/** A model, some to trace, and the rest empty. */
function squares(strokes) {
  return times(SQUARES_A_ROW, (column) => {
    const glyph = column <= TRACED_SQUARES ? inked(strokes, () => (column === 0 ? colors.ink : colors.faint)) : '';
    return placed(column * GRID, HEADING, 1, SQUARE + placed(0.07 * GRID, 0.07 * GRID, 0.86, glyph));
  });
}

const row = ({ glyph, pinyin, strokes }) => `
<svg role="img" aria-label="${glyph}" viewBox="-10 0 ${WIDTH + 20} ${HEADING + GRID + 10}">
<text x="${GRID / 2}" y="${0.38 * GRID}" font-size="270" font-family="${fonts.pinyin}, sans-serif" text-anchor="middle">${pinyin}</text>
${strokeOrder(strokes)}${squares(strokes)}</svg>`;

/** A4 pages of 田字格, a row for each card. Characters are drawn from their strokes, so no font is needed. */
export const sheetHtml = ({ title, dateLine, cards }) => `<!doctype html>
<html lang="zh-CN"><head><meta charset="utf-8"><title>${escapeHtml(title)}</title><style>${STYLE}</style></head>
<body><header><h1>${escapeHtml(title)}</h1>${escapeHtml(dateLine)}</header>${cards.map(row).join('')}</body></html>`;
